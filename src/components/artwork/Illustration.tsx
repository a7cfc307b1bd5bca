import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { CameraDrawing } from './drawings/CameraDrawing';
import { FolderDrawing } from './drawings/FolderDrawing';
import { InboxDrawing } from './drawings/InboxDrawing';
import { ReceiptsDrawing } from './drawings/ReceiptsDrawing';
import { SearchDrawing } from './drawings/SearchDrawing';
import { TripsDrawing } from './drawings/TripsDrawing';
import { getIllustrationColors } from './illustrationColors';

const DRAWINGS = {
  camera: CameraDrawing,
  folder: FolderDrawing,
  inbox: InboxDrawing,
  receipts: ReceiptsDrawing,
  search: SearchDrawing,
  trips: TripsDrawing,
};

export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({ name }: { name: IllustrationName }): ReactElement {
  const theme = useTheme();
  const colors = getIllustrationColors(theme);
  const Drawing = DRAWINGS[name];

  return (
    <Svg aria-hidden width={240} height={184} viewBox="0 0 240 184">
      <G fill="none" strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
        <Circle cx={120} cy={92} r={80} fill={theme.colors.accentTint} />
        <Circle cx={28} cy={56} r={4} fill={colors.softAccent} />
        <Circle cx={214} cy={128} r={3} fill={colors.accent} />
        <Path d="M208 36v10M203 41h10" stroke={colors.softAccent} />
        <Drawing {...colors} />
      </G>
    </Svg>
  );
}
