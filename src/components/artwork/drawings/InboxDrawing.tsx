import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import type { IllustrationColors } from '../illustrationColors';

export function InboxDrawing({
  accent,
  highlight,
  outline,
  softAccent,
  surface,
}: IllustrationColors): ReactElement {
  return (
    <>
      <Path
        d="M62 108l17-34a8 8 0 0 1 7-4h68a8 8 0 0 1 7 4l17 34v20H62z"
        fill={softAccent}
        stroke={outline}
      />
      <Path
        d="M62 108h32l6 11a6 6 0 0 0 5 3h30a6 6 0 0 0 5-3l6-11h32v28a10 10 0 0 1-10 10H72a10 10 0 0 1-10-10z"
        fill={surface}
        stroke={outline}
      />
      <Circle cx={120} cy={62} r={28} fill={accent} stroke={outline} />
      <Path d="M108 62l9 9 16-17" stroke={highlight} strokeWidth={5} />
    </>
  );
}
