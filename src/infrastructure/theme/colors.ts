import type { ThemeName } from '@/core/records/deviceSettings';

import { PALETTES } from './palettes';

export type ColorScheme = 'light' | 'dark';

const SHARED_COLORS = {
  transparent: 'transparent',
  onAccent: '#0D1630',
  onGradient: '#FFFFFF',
  onGradientSecondary: '#CFD8E8',
  onGradientMuted: '#FFFFFF24',
  onGradientSuccess: '#5FDB82',
  onGradientError: '#FF8A82',
  previewBackground: '#2A3349',
  cameraBackground: '#0B0F1A',
  paper: '#FDFCF7',
  recognizedOutline: '#0F63AE',
  exactOutline: '#1E8E4A',
  lowConfidenceOutline: '#C26F00',
  scrim: '#0A0F1E80',
};

const LIGHT_COLORS = {
  background: '#F8F9FA',
  surface: '#FFFFFF',
  surfaceMuted: '#EEF1F5',
  surfaceRaised: '#FFFFFF',
  border: '#E3E7ED',
  borderStrong: '#848D9E',
  text: '#151D33',
  textSecondary: '#5A6478',
  onPrimary: '#FFFFFF',
  neutralText: '#5A6478',
  neutralTint: '#EEF1F5',
  success: '#34C759',
  successText: '#15703A',
  successTint: '#E4F6EA',
  warning: '#FF9500',
  warningText: '#8F5000',
  warningTint: '#FFF4E0',
  error: '#FF3B30',
  errorText: '#C0241B',
  errorTint: '#FFECEA',
  businessText: '#0F63AE',
  businessTint: '#E6F3FE',
  privateText: '#6A40CF',
  privateTint: '#F0EBFE',
  rentalText: '#0A6E6A',
  rentalTint: '#DFF5F2',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#121212',
  surface: '#1E1E1E',
  surfaceMuted: '#2C2C2E',
  surfaceRaised: '#48484C',
  border: '#333333',
  borderStrong: '#7C7F86',
  text: '#F0F0F0',
  textSecondary: '#AAAAAA',
  onPrimary: '#0D1630',
  neutralText: '#AAAAAA',
  neutralTint: '#2C2C2E',
  success: '#32D74B',
  successText: '#5FDB82',
  successTint: '#1B3323',
  warning: '#FF9F0A',
  warningText: '#FFBB54',
  warningTint: '#372B17',
  error: '#FF453A',
  errorText: '#FF8A82',
  errorTint: '#3E2120',
  businessText: '#74BFFA',
  businessTint: '#1B3044',
  privateText: '#BDA4FF',
  privateTint: '#2F2846',
  rentalText: '#5AD6CB',
  rentalTint: '#173432',
};

export type ColorName =
  | keyof typeof SHARED_COLORS
  | keyof typeof LIGHT_COLORS
  | 'primary'
  | 'gradientStart'
  | 'gradientEnd'
  | 'accent'
  | 'accentText'
  | 'accentTint';

export type Colors = Record<ColorName, string>;

/** Every tone has the colors `${tone}Text` and `${tone}Tint`. An `Area` is a valid tone. */
export type Tone =
  'accent' | 'neutral' | 'success' | 'warning' | 'error' | 'business' | 'private' | 'rental';

export function createColors(themeName: ThemeName, colorScheme: ColorScheme): Colors {
  const { darkAccentTint, ...palette } = PALETTES[themeName];
  const baseColors = { ...SHARED_COLORS, ...palette, gradientStart: palette.primary };

  if (colorScheme === 'light') return { ...baseColors, ...LIGHT_COLORS };
  return {
    ...baseColors,
    ...DARK_COLORS,
    primary: palette.accent,
    accentText: palette.darkAccentText,
    accentTint: darkAccentTint,
  };
}
