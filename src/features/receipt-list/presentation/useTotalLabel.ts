import type { Receipt } from '@/core/records/receipt';
import { sumReceipts } from '@/features/receipts/domain/signedAmounts';
import { useTaxSettings } from '@/features/settings/presentation/useTaxSettings';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

/** Returns the sum of `receipts` as text, which names how many have no amount or rate. */
export function useTotalLabel(receipts: readonly Receipt[]): string {
  const { translate, formatSignedMoney } = useLocalizer();
  const { baseCurrency } = useTaxSettings();
  const { total, excludedCount } = sumReceipts(receipts, baseCurrency);

  return translate(excludedCount > 0 ? 'receiptList.partialTotal' : 'receiptList.total', {
    total: formatSignedMoney(total, baseCurrency),
    count: excludedCount,
  });
}
