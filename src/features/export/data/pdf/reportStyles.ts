import round from 'lodash/round';
import { type RGB, rgb } from 'pdf-lib';

import { type ColorName, createColors } from '@/infrastructure/theme/colors';

export interface TextStyle {
  weight: 'regular' | 'semibold';
  size: number;
  lineHeight: number;
  color: RGB;
}

/** A report is printed on white paper, whatever the theme of the app. */
const THEME_COLORS = createColors('navy', 'light');

function getColor(name: ColorName): RGB {
  const readChannel = (offset: number): number =>
    round(parseInt(THEME_COLORS[name].slice(offset, offset + 2), 16) / 255, 3);
  return rgb(readChannel(1), readChannel(3), readChannel(5));
}

export const FILL_COLORS = {
  primary: getColor('primary'),
  accent: getColor('accentTint'),
  warning: getColor('warningTint'),
  muted: getColor('surfaceMuted'),
  divider: getColor('border'),
};

export const TEXT_STYLES = {
  title: { weight: 'semibold', size: 24, lineHeight: 32, color: getColor('primary') },
  figure: { weight: 'semibold', size: 20, lineHeight: 28, color: getColor('primary') },
  heading: { weight: 'semibold', size: 14, lineHeight: 20, color: getColor('primary') },
  subheading: { weight: 'semibold', size: 11, lineHeight: 16, color: getColor('text') },
  brand: { weight: 'semibold', size: 11, lineHeight: 16, color: getColor('accentText') },
  strong: { weight: 'semibold', size: 8.5, lineHeight: 11, color: getColor('text') },
  body: { weight: 'regular', size: 8.5, lineHeight: 11, color: getColor('text') },
  secondary: { weight: 'regular', size: 8.5, lineHeight: 13, color: getColor('textSecondary') },
  detail: { weight: 'regular', size: 7.5, lineHeight: 11, color: getColor('textSecondary') },
  warning: { weight: 'semibold', size: 7.5, lineHeight: 11, color: getColor('warningText') },
} satisfies Record<string, TextStyle>;
