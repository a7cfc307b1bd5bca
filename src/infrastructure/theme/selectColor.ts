import type { ColorName } from './colors';
import type { Theme } from './createTheme';

/** Returns an interpolation for styled templates: `color: ${selectColor('text')};`. */
export function selectColor(colorName: ColorName): (props: { theme: Theme }) => string {
  return ({ theme }) => theme.colors[colorName];
}
