import range from 'lodash/range';

import type { MinorUnits } from '@/core/money';

const TICK_INTERVAL_COUNT = 2;
const TICK_STEP_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];
const MIN_TICK_STEP: MinorUnits = 100;

/** In points. Keeps a small amount visible beside a large one. */
const MIN_BAR_HEIGHT = 3;

export interface ChartScale {
  /** Negative if refunds exceed the purchases or sales of a month, and otherwise 0. */
  minAmount: MinorUnits;
  maxAmount: MinorUnits;
  /** The amounts that have a grid line, in ascending order. Always includes 0. */
  ticks: MinorUnits[];
}

function roundUpTickStep(minStep: number): MinorUnits {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return magnitude * (TICK_STEP_FACTORS.find((factor) => factor * magnitude >= minStep) ?? 10);
}

export function createChartScale(amounts: readonly MinorUnits[]): ChartScale {
  const smallestAmount = Math.min(0, ...amounts);
  const largestAmount = Math.max(0, ...amounts);
  if (smallestAmount === largestAmount)
    return { minAmount: 0, maxAmount: MIN_TICK_STEP, ticks: [0] };

  const step = roundUpTickStep(
    Math.max((largestAmount - smallestAmount) / TICK_INTERVAL_COUNT, MIN_TICK_STEP),
  );
  const maxAmount = Math.ceil(largestAmount / step) * step;
  // A refund below half a step gets no tick, so that it takes little of the plot.
  const minTick = 0 - Math.round(Math.abs(smallestAmount) / step) * step;
  return {
    minAmount: Math.min(smallestAmount, minTick),
    maxAmount,
    ticks: range(minTick, maxAmount + 1, step),
  };
}

/** Returns the distance of `amount` from the bottom of the plot, in points. */
export function getPlotOffset(amount: MinorUnits, scale: ChartScale, plotHeight: number): number {
  return ((amount - scale.minAmount) / (scale.maxAmount - scale.minAmount)) * plotHeight;
}

/** Returns a negative height for a bar that extends below the zero line. */
export function getBarHeight(amount: MinorUnits, scale: ChartScale, plotHeight: number): number {
  const height = (Math.abs(amount) / (scale.maxAmount - scale.minAmount)) * plotHeight;
  return Math.sign(amount) * Math.max(height, MIN_BAR_HEIGHT);
}
