import type { CurrencyCode } from '@/core/currencies';
import type { Receipt } from '@/core/records/receipt';
import { isActiveRecord } from '@/core/records/syncedRecord';
import { getRateId } from '@/features/exchange-rates/domain/rateRules';
import type { ExchangeRateRequest } from '@/infrastructure/services/exchangeRateSource';

import { isRateMissing } from './conversion';

export interface MissingRate {
  rateId: string;
  request: ExchangeRateRequest;
  receiptIds: string[];
}

/** Returns one entry per date and currency that an active receipt needs a rate for. */
export function listMissingRates(
  receipts: readonly Receipt[],
  baseCurrency: CurrencyCode,
): MissingRate[] {
  const unconvertedReceipts = receipts.filter(
    (receipt) => isRateMissing(receipt, baseCurrency) && isActiveRecord(receipt),
  );
  const missingRates = new Map<string, MissingRate>();
  for (const { id, date, currency } of unconvertedReceipts) {
    if (date === null) continue;

    const request = { date, currency, baseCurrency };
    const rateId = getRateId(request);
    const missingRate = missingRates.get(rateId) ?? { rateId, request, receiptIds: [] };
    missingRate.receiptIds.push(id);
    missingRates.set(rateId, missingRate);
  }
  return [...missingRates.values()];
}
