import Big from 'big.js';

import { setUpMockApi } from '@test/support/setUpMockApi';

import { createBankOfRussiaFeed } from './createBankOfRussiaFeed';
import { createEcbFeed } from './createEcbFeed';
import { fetchExchangeRate, type RateFeeds } from './fetchExchangeRate';
import type { RateFeed } from './rateFeed';

const NOW = Date.parse('2026-08-20T12:00:00Z');
const REQUEST = { date: '2026-08-16', currency: 'USD', baseCurrency: 'EUR' };

function createFeed({ date = '2026-08-14', amount = '1.08', baseAmount = '1' } = {}): RateFeed {
  return {
    fetchQuote: async () => ({ date, amount: new Big(amount), baseAmount: new Big(baseAmount) }),
  };
}

function createFeeds(feed = createFeed()): RateFeeds {
  return { ecb: feed, bankOfRussia: feed };
}

it('returns the rate with the date of its quote', async () => {
  expect(await fetchExchangeRate(createFeeds(), REQUEST, NOW)).toEqual({
    date: '2026-08-14',
    currency: 'USD',
    rate: '1.08',
  });
});

it.each([
  ['USD', 'EUR', 'the ECB', '2'],
  ['GBP', 'USD', 'the ECB', '2'],
  ['RUB', 'EUR', 'the Bank of Russia', '3'],
  ['USD', 'RUB', 'the Bank of Russia', '3'],
])('takes %s per %s from %s', async (currency, baseCurrency, _, expectedRate) => {
  const feeds = { ecb: createFeed({ amount: '2' }), bankOfRussia: createFeed({ amount: '3' }) };

  const result = await fetchExchangeRate(feeds, { ...REQUEST, currency, baseCurrency }, NOW);

  expect(result?.rate).toBe(expectedRate);
});

it('returns 1 for the base currency itself', async () => {
  const result = await fetchExchangeRate(createFeeds(), { ...REQUEST, currency: 'EUR' }, NOW);

  expect(result?.rate).toBe('1');
});

describe('dates', () => {
  it('accepts a quote that is 14 days old', async () => {
    const feeds = createFeeds(createFeed({ date: '2026-08-02' }));

    expect(await fetchExchangeRate(feeds, REQUEST, NOW)).toMatchObject({ date: '2026-08-02' });
  });

  it.each([
    ['15 days old', '2026-08-01'],
    ['later than the requested date', '2026-08-17'],
  ])('ignores a quote that is %s', async (_, date) => {
    expect(await fetchExchangeRate(createFeeds(createFeed({ date })), REQUEST, NOW)).toBeNull();
  });

  it('accepts a date that has begun only east of UTC', async () => {
    const result = await fetchExchangeRate(createFeeds(), { ...REQUEST, date: '2026-08-21' }, NOW);

    expect(result?.rate).toBe('1.08');
  });

  it('returns null for a date that has begun nowhere', async () => {
    const result = await fetchExchangeRate(createFeeds(), { ...REQUEST, date: '2026-08-22' }, NOW);

    expect(result).toBeNull();
  });
});

describe('rate', () => {
  it.each([
    ['is rounded down to 20 decimals', '2', '3', '0.66666666666666666666'],
    ['has no exponent', '1', '20000000', '0.00000005'],
  ])('%s', async (_, amount, baseAmount, expectedRate) => {
    const feeds = createFeeds(createFeed({ amount, baseAmount }));

    expect(await fetchExchangeRate(feeds, REQUEST, NOW)).toMatchObject({ rate: expectedRate });
  });

  it.each(['0', '-1', '1000000000000'])('may not be %s', async (amount) => {
    const feeds = createFeeds(createFeed({ amount }));

    await expect(fetchExchangeRate(feeds, REQUEST, NOW)).rejects.toThrow(RangeError);
  });
});

describe('a feed that does not respond', () => {
  const api = setUpMockApi();

  afterEach(() => jest.restoreAllMocks());

  it.each(['USD', 'RUB'])('is aborted after 6 s for %s', async (currency) => {
    // Fake timers do not control AbortSignal.timeout.
    const shortSignal = AbortSignal.timeout(1);
    const timeoutSpy = jest.spyOn(AbortSignal, 'timeout').mockReturnValue(shortSignal);
    const feeds = {
      ecb: createEcbFeed(api.origin),
      bankOfRussia: createBankOfRussiaFeed(api.origin),
    };

    const result = fetchExchangeRate(feeds, { ...REQUEST, currency }, NOW);

    await expect(result).rejects.toMatchObject({ name: 'TimeoutError' });
    expect(timeoutSpy).toHaveBeenCalledWith(6000);
  });
});
