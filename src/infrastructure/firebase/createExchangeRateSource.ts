import { type Functions, httpsCallable } from 'firebase/functions';

import { fxRateSchema } from '@/core/records/fxRate';

import type { ExchangeRateSource } from '../services/exchangeRateSource';

const RATE_TIMEOUT_MS = 8000;

const responseSchema = fxRateSchema.pick({ date: true, currency: true, rate: true }).nullable();

export function createExchangeRateSource(getRateClient: () => Functions): ExchangeRateSource {
  return {
    async fetchRate({ date, currency, baseCurrency }) {
      const callFxRate = httpsCallable(getRateClient(), 'fxRate', { timeout: RATE_TIMEOUT_MS });
      const response = await callFxRate({ date, currency, baseCurrency });
      return responseSchema.parse(response.data);
    },
  };
}
