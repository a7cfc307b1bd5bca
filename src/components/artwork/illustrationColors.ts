import type { Theme } from '@/infrastructure/theme/createTheme';

/** The hexadecimal alpha that gives the accent 35% opacity. */
const SOFT_ACCENT_ALPHA = '59';

export type IllustrationColors = Record<
  'outline' | 'surface' | 'accent' | 'softAccent' | 'highlight',
  string
>;

export function getIllustrationColors({ colors, colorScheme }: Theme): IllustrationColors {
  return {
    outline: colorScheme === 'dark' ? colors.onGradientSecondary : colors.primary,
    surface: colors.surface,
    accent: colors.accent,
    softAccent: colors.accent + SOFT_ACCENT_ALPHA,
    highlight: colors.onGradient,
  };
}
