import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import type { IllustrationColors } from '../illustrationColors';

export function CameraDrawing({
  accent,
  outline,
  softAccent,
  surface,
}: IllustrationColors): ReactElement {
  return (
    <>
      <Path
        d="M74 60h20l7-11a6 6 0 0 1 5-3h28a6 6 0 0 1 5 3l7 11h20a12 12 0 0 1 12 12v52a12 12 0 0 1-12 12H74a12 12 0 0 1-12-12V72a12 12 0 0 1 12-12z"
        fill={surface}
        stroke={outline}
      />
      <Circle cx={120} cy={97} r={25} fill={accent} stroke={outline} />
      <Circle cx={120} cy={97} r={13} fill={surface} stroke={outline} />
      <Path d="M75 75h9" stroke={softAccent} strokeWidth={4} />
      <Circle cx={174} cy={132} r={21} fill={outline} />
      <Rect x={165} y={129} width={18} height={14} rx={3} fill={surface} />
      <Path d="M169 129v-3a5 5 0 0 1 10 0v3" stroke={surface} />
    </>
  );
}
