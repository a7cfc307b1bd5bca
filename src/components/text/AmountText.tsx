import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';

import { TEXT_VARIANTS } from '@/infrastructure/theme/typography';

import type { AppTextProps } from './AppText';
import { FittedText } from './FittedText';

const MIN_FONT_SCALE = 0.75;

export interface AmountTextProps extends AppTextProps {
  children: string;
  /** Gives every digit the same width, for table columns. */
  isTabular?: boolean;
  /** The character count that fits at full size. Longer text starts at a smaller size. */
  fullSizeLength?: number;
  /** Replaces the text's own character count, so that adjacent amounts get the same size. */
  sizingLength?: number;
}

export function AmountText({
  children,
  variant = 'body',
  isTabular = false,
  fullSizeLength = 14,
  sizingLength = children.length,
  style,
  ...textProps
}: AmountTextProps): ReactElement {
  const fontScale = clamp(fullSizeLength / sizingLength, MIN_FONT_SCALE, 1);

  return (
    <FittedText
      variant={variant}
      weight={600}
      style={[
        { fontSize: TEXT_VARIANTS[variant].fontSize * fontScale },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    >
      {children}
    </FittedText>
  );
}
