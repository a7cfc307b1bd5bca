import type { ThemeName } from '@/core/records/deviceSettings';

import { type Colors, type ColorScheme, createColors } from './colors';
import type { FontFamily } from './typography';

interface ThemeOptions {
  themeName: ThemeName;
  colorScheme: ColorScheme;
  fontFamily: FontFamily;
}

export interface Theme extends ThemeOptions {
  colors: Colors;
}

export function createTheme(options: ThemeOptions): Theme {
  return { ...options, colors: createColors(options.themeName, options.colorScheme) };
}
