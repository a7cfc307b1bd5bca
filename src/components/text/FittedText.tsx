import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { TEXT_VARIANTS } from '@/infrastructure/theme/typography';

import { AppText, type AppTextProps } from './AppText';

/**
 * If rounding leaves the frame slightly shorter than the line height, no font size fits and iOS
 * draws the text at 4 points. The tolerance prevents that and takes no space in the layout.
 */
const HEIGHT_TOLERANCE = 1;

/** One line of text, whose font shrinks to fit the available width. */
export function FittedText({ variant = 'body', style, ...textProps }: AppTextProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { lineHeight, maxScale } = TEXT_VARIANTS[variant];
  const minHeight = lineHeight * Math.min(fontScale, maxScale) + HEIGHT_TOLERANCE;

  return (
    <AppText
      variant={variant}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[{ minHeight, marginBottom: -HEIGHT_TOLERANCE }, style]}
      {...textProps}
    />
  );
}
