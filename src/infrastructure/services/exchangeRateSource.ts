import type { FxRate } from '@/core/records/fxRate';

export type ExchangeRateRequest = Pick<FxRate, 'date' | 'currency' | 'baseCurrency'>;
export type ExchangeRateQuote = Pick<FxRate, 'date' | 'currency' | 'rate'>;

export interface ExchangeRateSource {
  /** Resolves with null if the source has no rate. Rejects if it is unreachable. */
  fetchRate(request: ExchangeRateRequest): Promise<ExchangeRateQuote | null>;
}
