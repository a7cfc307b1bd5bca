import type { CurrencyCode } from '@/core/currencies';
import { convertToMajorUnits, type MinorUnits } from '@/core/money';
import type { Localizer } from '@/infrastructure/localization/createLocalizer';

const UNITS = [
  { name: 'billions', size: 1e9 },
  { name: 'millions', size: 1e6 },
  { name: 'thousands', size: 1e3 },
] as const;

/** Returns `250`, `2.5k` or `1M`. Hermes does not implement compact notation on every platform. */
export function formatTick(
  amount: MinorUnits,
  currency: CurrencyCode,
  { translate, formatNumber }: Localizer,
): string {
  const value = Number(convertToMajorUnits(amount, currency));
  const unit = UNITS.find(({ size }) => Math.abs(value) >= size);
  if (!unit) return formatNumber(value);
  return translate(`dashboard.chart.${unit.name}`, { value: formatNumber(value / unit.size) });
}
