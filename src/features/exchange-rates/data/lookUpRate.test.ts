import {
  openTestServices,
  reopenTestServices,
  type TestServices,
} from '@test/support/openTestServices';

import { lookUpRate } from './lookUpRate';

const request = { date: '2026-08-16', currency: 'USD', baseCurrency: 'EUR' };

function openServicesWithQuote(date: string): Promise<TestServices> {
  const fetchRate = jest.fn().mockResolvedValue({ date, currency: 'USD', rate: '1.08' });
  return openTestServices({}, { exchangeRateSource: { fetchRate } });
}

afterEach(() => jest.useRealTimers());

describe('lookUpRate', () => {
  it('answers from the cache when offline after a restart', async () => {
    const services = await openServicesWithQuote('2026-08-14');
    await lookUpRate(services, request);
    jest.mocked(services.exchangeRateSource.fetchRate).mockRejectedValue(new Error('Offline'));

    const result = await lookUpRate(await reopenTestServices(services), request);

    expect(result).toMatchObject({ kind: 'found', quote: { date: '2026-08-14', rate: '1.08' } });
  });

  it.each([
    ['2026-08-02', 'found'],
    ['2026-08-01', 'notFound'],
    ['2026-08-17', 'notFound'],
  ])('treats a quote of %s for 2026-08-16 as %s', async (quoteDate, expectedKind) => {
    const services = await openServicesWithQuote(quoteDate);

    expect((await lookUpRate(services, request)).kind).toBe(expectedKind);
  });

  it("does not cache yesterday's rate as today's", async () => {
    const services = await openServicesWithQuote('2026-12-17');

    await lookUpRate(services, { ...request, date: '2026-12-18' });

    expect(services.database.fxRates.getRecords()).toEqual([]);
  });

  it('has no rate for a future date', async () => {
    const services = await openServicesWithQuote('2026-12-18');

    expect(await lookUpRate(services, { ...request, date: '2026-12-19' })).toEqual({
      kind: 'notFound',
    });
  });

  it('reports an offline service as unreachable', async () => {
    expect(await lookUpRate(await openTestServices(), request)).toEqual({ kind: 'unreachable' });
  });

  it('times out after 8 seconds', async () => {
    const services = await openTestServices();
    jest.spyOn(services.exchangeRateSource, 'fetchRate').mockReturnValue(new Promise(() => {}));
    jest.useFakeTimers();

    const result = lookUpRate(services, request);
    await jest.advanceTimersByTimeAsync(8000);

    expect(await result).toEqual({ kind: 'unreachable' });
  });
});
