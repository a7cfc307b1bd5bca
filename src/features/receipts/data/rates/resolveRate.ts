import { stampAutomaticChange } from '@/core/records/syncedRecord';
import { lookUpRate, type RateResult } from '@/features/exchange-rates/data/lookUpRate';
import { getTaxSettings } from '@/features/settings/data/taxSettingsStore';
import type { AppServices } from '@/infrastructure/services/appServices';
import type { ExchangeRateRequest } from '@/infrastructure/services/exchangeRateSource';

import { applyRate } from '../../domain/conversion';
import { needsRateLookup } from '../../domain/listMissingRates';
import { getReceipts } from '../getReceipts';

/** Looks up a rate, and converts those of `receiptIds` that still need exactly that rate. */
export async function resolveRate(
  services: AppServices,
  request: ExchangeRateRequest,
  receiptIds: readonly string[],
): Promise<RateResult> {
  const { clock, database } = services;
  const result = await lookUpRate(services, request);
  if (result.kind !== 'found') return result;

  const { date, currency, baseCurrency } = request;
  const { rate } = result.quote;
  const source = result.isProvisional ? 'provisional' : 'service';
  await database.saveChanges(() => {
    if (getTaxSettings(database).baseCurrency !== baseCurrency) return {};

    const receipts = getReceipts(database, receiptIds)
      .filter((receipt) => needsRateLookup(receipt, baseCurrency, clock.getTimestamp()))
      .filter((receipt) => receipt.date === date && receipt.currency === currency)
      .map((receipt) => applyRate(receipt, { baseCurrency, rate, source }));
    return { receipts: receipts.map(stampAutomaticChange) };
  });
  return result;
}
