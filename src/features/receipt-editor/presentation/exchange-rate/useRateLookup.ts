import { useEffect, useMemo, useState } from 'react';

import type { DecimalString } from '@/core/money';
import type { Receipt } from '@/core/records/receipt';
import { resolveRate } from '@/features/receipts/data/rates/resolveRate';
import { useTaxSettings } from '@/features/settings/presentation/useTaxSettings';
import type { AppServices } from '@/infrastructure/services/appServices';
import type { ExchangeRateRequest } from '@/infrastructure/services/exchangeRateSource';
import { useServices } from '@/infrastructure/services/useServices';

import { useEditor } from '../form/useEditor';
import { useFieldValue } from '../form/useFieldValue';

export type RateMissingReason = 'dateMissing' | 'notFound' | 'unreachable' | 'writeFailed';

type RateLookup =
  | { kind: 'loading' }
  | { kind: 'found'; rate: DecimalString }
  | { kind: 'missing'; reason: RateMissingReason };

function findStoredRate(receipt: Receipt, request: ExchangeRateRequest): DecimalString | null {
  const isSameRequest =
    receipt.date === request.date &&
    receipt.currency === request.currency &&
    receipt.baseCurrency === request.baseCurrency;
  return isSameRequest && receipt.fxRateSource !== 'manual' ? receipt.fxRateToBase : null;
}

async function fetchRate(
  services: AppServices,
  request: ExchangeRateRequest,
  receiptId: string,
): Promise<RateLookup> {
  try {
    const result = await resolveRate(services, request, [receiptId]);
    if (result.kind === 'found') return { kind: 'found', rate: result.quote.rate };
    return { kind: 'missing', reason: result.kind };
  } catch {
    return { kind: 'missing', reason: 'writeFailed' };
  }
}

/** Looks up the rate for the form's date and currency. `rateLookup` is null in the base currency. */
export function useRateLookup(): { rateLookup: RateLookup | null; retryLookup: () => void } {
  const services = useServices();
  const { receipt } = useEditor();
  const { baseCurrency } = useTaxSettings();
  const currency = useFieldValue('currency');
  const date = useFieldValue('date');
  const [response, setResponse] = useState<{ request: object; lookup: RateLookup } | null>(null);

  const request = useMemo(
    () => (date === null || currency === baseCurrency ? null : { date, currency, baseCurrency }),
    [date, currency, baseCurrency],
  );
  const storedRate = request && findStoredRate(receipt, request);
  const fetchedLookup = response?.request === request ? response.lookup : null;
  const isResolved = storedRate !== null || fetchedLookup !== null;

  useEffect(() => {
    if (!request || isResolved) return;
    let isCurrent = true;
    void fetchRate(services, request, receipt.id).then((lookup) => {
      if (isCurrent) setResponse({ request, lookup });
    });
    return () => {
      isCurrent = false;
    };
  }, [services, request, receipt.id, isResolved]);

  function getLookup(): RateLookup | null {
    if (currency === baseCurrency) return null;
    if (date === null) return { kind: 'missing', reason: 'dateMissing' };
    if (storedRate !== null) return { kind: 'found', rate: storedRate };
    return fetchedLookup ?? { kind: 'loading' };
  }

  return { rateLookup: getLookup(), retryLookup: () => setResponse(null) };
}
