import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import type { IllustrationColors } from '../illustrationColors';

export function TripsDrawing({ accent, outline, surface }: IllustrationColors): ReactElement {
  return (
    <>
      <Path
        d="M74 142h78a16 16 0 0 0 0-32H94a15 15 0 0 1 0-30h58"
        stroke={outline}
        strokeWidth={21}
      />
      <Path
        d="M74 142h78a16 16 0 0 0 0-32H94a15 15 0 0 1 0-30h58"
        stroke={surface}
        strokeWidth={16}
      />
      <Path
        d="M88 142h64a16 16 0 0 0 0-32H94a15 15 0 0 1 0-30h48"
        stroke={accent}
        strokeDasharray="5 8"
      />
      <Circle cx={75} cy={142} r={4} fill={outline} />
      <Path
        d="M151 81c-12-14-21-23-21-35a21 21 0 0 1 42 0c0 12-9 21-21 35z"
        fill={accent}
        stroke={outline}
      />
      <Circle cx={151} cy={46} r={7.5} fill={surface} stroke={outline} />
    </>
  );
}
