import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { ColorName } from '@/infrastructure/theme/colors';
import {
  type FontWeight,
  getTextStyle,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/infrastructure/theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, fontFamily } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      style={[
        getTextStyle(fontFamily, variant, weight),
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}
