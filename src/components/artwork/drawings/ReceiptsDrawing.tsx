import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { IllustrationColors } from '../illustrationColors';

export function ReceiptsDrawing({
  accent,
  outline,
  softAccent,
  surface,
}: IllustrationColors): ReactElement {
  return (
    <>
      <Path
        d="M90 42h60a6 6 0 0 1 6 6v96l-6 -5l-6 5l-6 -5l-6 5l-6 -5l-6 5l-6 -5l-6 5l-6 -5l-6 5l-6 -5l-6 5V48a6 6 0 0 1 6-6z"
        fill={surface}
        stroke={outline}
      />
      <Path d="M98 61h28" stroke={outline} strokeWidth={4} />
      <Path d="M98 75h44M98 108h30" stroke={softAccent} strokeWidth={4} />
      <Path d="M98 122h12M128 122h14" stroke={outline} strokeWidth={4} />
      <Path
        d="M64 50V38a10 10 0 0 1 10-10h12M176 50V38a10 10 0 0 0-10-10h-12M64 134v12a10 10 0 0 0 10 10h12M176 134v12a10 10 0 0 1-10 10h-12M66 92h108"
        stroke={accent}
        strokeWidth={4}
      />
    </>
  );
}
