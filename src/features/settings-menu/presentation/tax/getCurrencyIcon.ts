import type { CurrencyCode } from '@/core/currencies';
import type { IconName } from '@/core/iconName';

const CURRENCY_ICONS: Partial<Record<CurrencyCode, IconName>> = {
  EUR: 'currency-eur',
  GBP: 'currency-gbp',
  RUB: 'currency-rub',
  USD: 'currency-usd',
};

export function getCurrencyIcon(currency: CurrencyCode): IconName {
  return CURRENCY_ICONS[currency] ?? 'cash-multiple';
}
