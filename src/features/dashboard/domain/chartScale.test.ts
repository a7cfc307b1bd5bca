import { type ChartScale, createChartScale, getBarHeight, getPlotOffset } from './chartScale';

const PLOT_HEIGHT = 100;
const SCALE: ChartScale = { minAmount: -25_000, maxAmount: 100_000, ticks: [0, 100_000] };

describe('createChartScale', () => {
  it.each([
    [864_000, [0, 500_000, 1_000_000]],
    [1_000_000, [0, 500_000, 1_000_000]],
    [1_900_000, [0, 1_000_000, 2_000_000]],
    [2380, [0, 1500, 3000]],
    [1, [0, 100]],
  ])('covers %i with round ticks', (amount, expectedTicks) => {
    expect(createChartScale([0, amount]).ticks).toEqual(expectedTicks);
  });

  it('has only the zero line for an empty year', () => {
    expect(createChartScale([0, 0])).toEqual({ minAmount: 0, maxAmount: 100, ticks: [0] });
  });

  it('extends below zero by exactly a small refund', () => {
    expect(createChartScale([90_000, -3570])).toEqual({
      minAmount: -3570,
      maxAmount: 100_000,
      ticks: [0, 50_000, 100_000],
    });
  });

  it('has a negative tick for a large refund', () => {
    expect(createChartScale([50_000, -45_000]).ticks).toEqual([-50_000, 0, 50_000]);
  });

  it('ends at zero if no amount is positive', () => {
    expect(createChartScale([0, -3570])).toEqual({
      minAmount: -4000,
      maxAmount: 0,
      ticks: [-4000, -2000, 0],
    });
  });
});

describe('getPlotOffset', () => {
  it('raises the zero line above the negative range', () => {
    expect(getPlotOffset(0, SCALE, PLOT_HEIGHT)).toBe(20);
  });
});

describe('getBarHeight', () => {
  it.each([
    [50_000, 40],
    [-25_000, -20],
    [0, 0],
  ])('is proportional to the amount %i', (amount, expectedHeight) => {
    expect(getBarHeight(amount, SCALE, PLOT_HEIGHT)).toBe(expectedHeight);
  });

  it('keeps the smallest amount visible', () => {
    expect(getBarHeight(1, SCALE, PLOT_HEIGHT)).toBe(3);
  });
});
