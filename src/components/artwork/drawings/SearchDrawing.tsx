import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import type { IllustrationColors } from '../illustrationColors';

export function SearchDrawing({
  accent,
  outline,
  softAccent,
  surface,
}: IllustrationColors): ReactElement {
  return (
    <>
      <Path
        d="M78 36h60a6 6 0 0 1 6 6v98l-6 -5l-6 5l-6 -5l-6 5l-6 -5l-6 5l-6 -5l-6 5l-6 -5l-6 5l-6 -5l-6 5V42a6 6 0 0 1 6-6z"
        fill={surface}
        stroke={outline}
      />
      <Path d="M86 55h28" stroke={outline} strokeWidth={4} />
      <Path d="M86 70h42M86 84h20M86 98h16M86 112h18" stroke={softAccent} strokeWidth={4} />
      <Path d="M163 127l19 19" stroke={outline} strokeWidth={10} />
      <Circle cx={142} cy={106} r={29} fill={accent} stroke={outline} />
      <Circle cx={142} cy={106} r={20} fill={surface} stroke={outline} />
      <Path d="M134 106h16" stroke={outline} strokeWidth={4} />
    </>
  );
}
