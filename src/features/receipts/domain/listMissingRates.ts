import type { CurrencyCode } from '@/core/currencies';
import { getOrCreate } from '@/core/getOrCreate';
import type { Receipt } from '@/core/records/receipt';
import { isActiveRecord } from '@/core/records/syncedRecord';
import { getRateId, isPastPublicationDeadline } from '@/features/exchange-rates/domain/rateRules';
import type { ExchangeRateRequest } from '@/infrastructure/services/exchangeRateSource';

import { isRateMissing } from './conversion';

export interface MissingRate {
  rateId: string;
  request: ExchangeRateRequest;
  receiptIds: string[];
}

/** A lookup never replaces a manual rate, which applies again if its base currency returns. */
export function needsRateLookup(
  receipt: Receipt,
  baseCurrency: CurrencyCode,
  now: number,
): boolean {
  if (receipt.currency === baseCurrency || !isActiveRecord(receipt)) return false;
  if (receipt.date === null || receipt.fxRateSource === 'manual') return false;
  if (isRateMissing(receipt, baseCurrency)) return true;
  return receipt.fxRateSource === 'provisional' && isPastPublicationDeadline(receipt.date, now);
}

/** Returns one entry per date and currency that an active receipt needs a rate for. */
export function listMissingRates(
  receipts: readonly Receipt[],
  baseCurrency: CurrencyCode,
  now: number,
): MissingRate[] {
  const dueReceipts = receipts.filter((receipt) => needsRateLookup(receipt, baseCurrency, now));
  const missingRates = new Map<string, MissingRate>();
  for (const { id, date, currency } of dueReceipts) {
    if (date === null) continue;

    const request = { date, currency, baseCurrency };
    const rateId = getRateId(request);
    const missingRate = getOrCreate(missingRates, rateId, () => ({
      rateId,
      request,
      receiptIds: [],
    }));
    missingRate.receiptIds.push(id);
  }
  return [...missingRates.values()];
}
