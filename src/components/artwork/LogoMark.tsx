import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

const ASPECT_RATIO = 476 / 600;

/** The app icon's letter, for a gradient background. */
export function LogoMark({ height }: { height: number }): ReactElement {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={height * ASPECT_RATIO} height={height} viewBox="288 212 476 600">
      <Path
        fillRule="evenodd"
        fill={colors.accent}
        d="M288 500h320a156 156 0 0 1 0 312H288l42-52-42-52 42-52-42-52 42-52zM452 622a34 34 0 0 0 0 68h152a34 34 0 0 0 0-68z"
      />
      <Path
        fillRule="evenodd"
        fill={colors.onGradient}
        d="M288 212h286a144 144 0 0 1 0 288H288l42-48-42-48 42-48-42-48 42-48zM452 322a34 34 0 0 0 0 68h112a34 34 0 0 0 0-68z"
      />
    </Svg>
  );
}
