import Big from 'big.js';

import { setUpMockApi } from '@test/support/setUpMockApi';

import { createEcbFeed } from './createEcbFeed';
import type { FeedQuote } from './rateFeed';

const CSV_HEADER = 'KEY,FREQ,CURRENCY,CURRENCY_DENOM,EXR_TYPE,EXR_SUFFIX,TIME_PERIOD,OBS_VALUE';

const api = setUpMockApi();

function serveObservations(
  ...observations: [currency: string, date: string, value: string][]
): void {
  const rows = observations.map(
    ([currency, date, value]) =>
      `EXR.D.${currency}.EUR.SP00.A,D,${currency},EUR,SP00,A,${date},${value}`,
  );
  api.response = { status: 200, body: [CSV_HEADER, ...rows, ''].join('\r\n') };
}

function fetchQuote(currency: string, baseCurrency: string): Promise<FeedQuote | null> {
  const query = { date: '2026-08-16', earliestDate: '2026-08-02', currency, baseCurrency };
  return createEcbFeed(api.origin).fetchQuote(query, new AbortController().signal);
}

it.each([
  ['USD', 'EUR', 'USD'],
  ['EUR', 'USD', 'USD'],
  ['GBP', 'USD', 'GBP+USD'],
])('requests %s per %s as the series %s', async (currency, baseCurrency, expectedSeries) => {
  serveObservations();

  await fetchQuote(currency, baseCurrency);

  expect(api.requests[0]?.url).toBe(
    `/service/data/EXR/D.${expectedSeries}.EUR.SP00.A?startPeriod=2026-08-02&endPeriod=2026-08-16&format=csvdata&detail=dataonly`,
  );
});

it('returns the newest observation', async () => {
  serveObservations(['USD', '2026-08-13', '1.07'], ['USD', '2026-08-14', '1.08']);

  expect(await fetchQuote('USD', 'EUR')).toEqual({
    date: '2026-08-14',
    amount: new Big('1.08'),
    baseAmount: new Big('1'),
  });
});

it('inverts the quote for euros in another base currency', async () => {
  serveObservations(['USD', '2026-08-14', '1.08']);

  expect(await fetchQuote('EUR', 'USD')).toEqual({
    date: '2026-08-14',
    amount: new Big('1'),
    baseAmount: new Big('1.08'),
  });
});

it('takes a cross rate from the newest day that has both currencies', async () => {
  serveObservations(
    ['GBP', '2026-08-13', '0.85'],
    ['USD', '2026-08-13', '1.07'],
    ['USD', '2026-08-14', '1.08'],
  );

  expect(await fetchQuote('GBP', 'USD')).toEqual({
    date: '2026-08-13',
    amount: new Big('0.85'),
    baseAmount: new Big('1.07'),
  });
});

it('skips a day with an empty value', async () => {
  serveObservations(['USD', '2026-08-13', '1.07'], ['USD', '2026-08-14', '']);

  expect(await fetchQuote('USD', 'EUR')).toMatchObject({ date: '2026-08-13' });
});

it.each([
  ['a period without data', { status: 200, body: '' }],
  ['an unknown currency', { status: 404, body: '{"title":"Not Found"}' }],
])('returns null for %s', async (_, response) => {
  api.response = response;

  expect(await fetchQuote('USD', 'EUR')).toBeNull();
});

it('rejects a server error', async () => {
  api.response = { status: 503 };

  await expect(fetchQuote('USD', 'EUR')).rejects.toThrow('The ECB returned status 503');
});

it('rejects a page that is not the CSV', async () => {
  api.response = { status: 200, body: '<html>\n<p>Maintenance</p>\n</html>' };

  await expect(fetchQuote('USD', 'EUR')).rejects.toThrow('TIME_PERIOD');
});
