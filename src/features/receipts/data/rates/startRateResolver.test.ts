import { millisecondsInDay } from 'date-fns/constants';

import type { Receipt } from '@/core/records/receipt';
import { updateTaxSettings } from '@/features/settings/data/taxSettingsStore';
import { createReceipt } from '@test/factories/records';
import { flushPromises } from '@test/support/flushPromises';
import { openTestServices, type TestServices } from '@test/support/openTestServices';

import { startRateResolver } from './startRateResolver';
import { saveReceipt } from '../saveReceipt';

const usdReceipt = createReceipt({ currency: 'USD', grossAmount: 10800, updatedAt: 5000 });
const fetchRate = jest.fn();
const onError = jest.fn();
let services: TestServices;

async function storeReceipts(...receipts: Receipt[]): Promise<void> {
  await services.database.saveChanges(() => ({ receipts }));
  await flushPromises();
}

async function enterForeground(): Promise<void> {
  services.appLifecycle.changeState('active');
  await flushPromises();
}

async function startResolver(): Promise<() => void> {
  const stopResolver = startRateResolver(services, onError);
  await flushPromises();
  return stopResolver;
}

beforeEach(async () => {
  jest.resetAllMocks();
  fetchRate.mockImplementation(async ({ date, currency }) => ({ date, currency, rate: '1.08' }));
  services = await openTestServices(
    { receipts: [usdReceipt] },
    { exchangeRateSource: { fetchRate } },
  );
});

describe('startRateResolver', () => {
  it('converts a receipt at the start, as an automatic change', async () => {
    await startResolver();

    expect(services.database.receipts.getRecords()).toMatchObject([
      { baseAmount: 10000, fxRateSource: 'service', updatedAt: 5001 },
    ]);
  });

  it('converts a receipt that is saved later', async () => {
    const receipt = createReceipt({ currency: 'USD', grossAmount: 5400 });
    await startResolver();

    await storeReceipts(receipt);

    expect(services.database.receipts.getRecord(receipt.id)?.baseAmount).toBe(5000);
  });

  it('converts again after the base currency changes', async () => {
    await startResolver();

    await updateTaxSettings(services, { baseCurrency: 'CHF' });
    await flushPromises();

    expect(services.database.receipts.getRecords()).toMatchObject([{ baseCurrency: 'CHF' }]);
  });

  it('keeps a manual rate when the base currency changes and changes back', async () => {
    await saveReceipt(services, { openedReceipt: usdReceipt, values: { manualRate: '2' } });
    await startResolver();

    for (const baseCurrency of ['CHF', 'EUR']) {
      await updateTaxSettings(services, { baseCurrency });
      await flushPromises();
    }

    expect(services.database.receipts.getRecords()).toMatchObject([{ baseAmount: 5400 }]);
  });

  it('replaces a manual rate to a previous base currency once the receipt is saved', async () => {
    await saveReceipt(services, { openedReceipt: usdReceipt, values: { manualRate: '2' } });
    await updateTaxSettings(services, { baseCurrency: 'CHF' });
    await startResolver();

    await saveReceipt(services, { openedReceipt: usdReceipt, values: {} });
    await flushPromises();

    expect(services.database.receipts.getRecords()).toMatchObject([{ baseCurrency: 'CHF' }]);
  });

  it('retries an unreachable service on foreground', async () => {
    fetchRate.mockRejectedValueOnce(new Error('Offline'));
    await startResolver();

    await enterForeground();

    expect(services.database.receipts.getRecords()).toMatchObject([{ baseAmount: 10000 }]);
  });

  it('retries an unreachable service when another receipt needs the same rate', async () => {
    fetchRate.mockRejectedValueOnce(new Error('Offline'));
    await startResolver();

    await storeReceipts(createReceipt({ currency: 'USD' }));

    expect(services.database.receipts.getRecord(usdReceipt.id)?.baseAmount).toBe(10000);
  });

  it('stops after three requests to an offline service, whatever is saved next', async () => {
    fetchRate.mockRejectedValue(new Error('Offline'));
    await storeReceipts(
      ...['GBP', 'CHF', 'PLN', 'SEK'].map((currency) => createReceipt({ currency })),
    );
    await startResolver();

    await storeReceipts(createReceipt());

    expect(fetchRate).toHaveBeenCalledTimes(3);
  });

  it.each([
    [3_599_999, 1],
    [3_600_000, 2],
  ])('after %i ms has requested an unknown rate %i times', async (elapsedMs, expectedCount) => {
    fetchRate.mockResolvedValue(null);
    await startResolver();
    services.clock.advanceTime(elapsedMs);

    await enterForeground();

    expect(fetchRate).toHaveBeenCalledTimes(expectedCount);
  });

  it('keeps a manual rate that was entered during the request', async () => {
    fetchRate.mockImplementation(async ({ date, currency }) => {
      await saveReceipt(services, { openedReceipt: usdReceipt, values: { manualRate: '2' } });
      return { date, currency, rate: '1.08' };
    });

    await startResolver();

    expect(services.database.receipts.getRecords()).toMatchObject([{ baseAmount: 5400 }]);
  });

  it('reports a failing write once', async () => {
    services.keyValueStorage.capacityByteCount = 0;

    await startResolver();

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('sends no request after it is stopped', async () => {
    const stopResolver = await startResolver();
    stopResolver();

    await storeReceipts(createReceipt({ currency: 'GBP' }));

    expect(fetchRate).toHaveBeenCalledTimes(1);
  });
});

describe("startRateResolver before the day's rate is published", () => {
  beforeEach(async () => {
    fetchRate.mockResolvedValueOnce({ date: '2026-12-17', currency: 'USD', rate: '1.2' });
    await storeReceipts({ ...usdReceipt, date: '2026-12-18' });
    await startResolver();
  });

  it("converts at the previous day's rate", () => {
    expect(services.database.receipts.getRecords()).toMatchObject([{ baseAmount: 9000 }]);
  });

  it('sends no further request on the same day', async () => {
    await enterForeground();

    expect(fetchRate).toHaveBeenCalledTimes(1);
  });

  it('converts at the published rate on the next day', async () => {
    services.clock.advanceTime(millisecondsInDay);

    await enterForeground();

    expect(services.database.receipts.getRecords()).toMatchObject([{ baseAmount: 10000 }]);
  });

  it('keeps the provisional rate while the service is unreachable', async () => {
    services.clock.advanceTime(millisecondsInDay);
    fetchRate.mockRejectedValue(new Error('Offline'));

    await enterForeground();

    expect(services.database.receipts.getRecords()).toMatchObject([{ baseAmount: 9000 }]);
  });
});
