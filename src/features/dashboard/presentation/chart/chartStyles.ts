import type { Direction } from '@/core/records/fields';
import type { ColorName } from '@/infrastructure/theme/colors';

export const SERIES_COLORS: Record<Direction, ColorName> = {
  income: 'accent',
  expense: 'onGradient',
};

/** Axis labels have fixed positions and cannot grow. The legend repeats them in scalable text. */
export const AXIS_TEXT_PROPS = { variant: 'tabLabel', numberOfLines: 1 } as const;

export interface ChartLayout {
  plotHeight: number;
  barWidth: number;
  monthFormat: 'narrow' | 'short';
}

export const PHONE_CHART_LAYOUT: ChartLayout = {
  plotHeight: 76,
  barWidth: 8,
  monthFormat: 'narrow',
};
export const TABLET_CHART_LAYOUT: ChartLayout = {
  plotHeight: 136,
  barWidth: 12,
  monthFormat: 'short',
};
