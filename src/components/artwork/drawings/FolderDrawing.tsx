import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { IllustrationColors } from '../illustrationColors';

export function FolderDrawing({
  accent,
  outline,
  softAccent,
  surface,
}: IllustrationColors): ReactElement {
  return (
    <>
      <Path
        d="M66 58a8 8 0 0 1 8-8h28l12 12h52a8 8 0 0 1 8 8v62H66z"
        fill={accent}
        stroke={outline}
      />
      <Path
        d="M59 87a8 8 0 0 1 8-9h106a8 8 0 0 1 8 9l-6 46a10 10 0 0 1-10 9H75a10 10 0 0 1-10-9z"
        fill={surface}
        stroke={outline}
      />
      <Path d="M82 124h30" stroke={softAccent} strokeWidth={4} />
    </>
  );
}
