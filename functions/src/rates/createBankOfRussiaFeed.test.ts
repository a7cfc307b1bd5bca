import { setUpMockApi } from '@test/support/setUpMockApi';

import { createBankOfRussiaFeed } from './createBankOfRussiaFeed';
import type { FeedQuote } from './rateFeed';

/** The escapes are the windows-1251 bytes of "Евро". */
const PRICE_LIST_XML = `<?xml version="1.0" encoding="windows-1251"?>
<ValCurs Date="15.08.2026" name="Foreign Currency Market">
  <Valute ID="R1"><CharCode>EUR</CharCode><Nominal>1</Nominal><Name>\xC5\xE2\xF0\xEE</Name><Value>80,0000</Value></Valute>
  <Valute ID="R2"><CharCode>JPY</CharCode><Nominal>100</Nominal><Value>62,5000</Value></Valute>
</ValCurs>`;

const api = setUpMockApi();

beforeEach(() => {
  api.response = { status: 200, body: Buffer.from(PRICE_LIST_XML, 'latin1') };
});

function fetchQuote(currency: string, baseCurrency: string): Promise<FeedQuote | null> {
  const query = { date: '2026-08-16', earliestDate: '2026-08-02', currency, baseCurrency };
  return createBankOfRussiaFeed(api.origin).fetchQuote(query, new AbortController().signal);
}

it('requests the rates of the date', async () => {
  await fetchQuote('EUR', 'RUB');

  expect(api.requests[0]?.url).toBe('/scripts/XML_daily.asp?date_req=16.08.2026');
});

it('returns the date on which the rate took effect', async () => {
  expect(await fetchQuote('EUR', 'RUB')).toMatchObject({ date: '2026-08-15' });
});

it.each([
  ['EUR', 'RUB', '0.0125'],
  ['RUB', 'EUR', '80'],
  ['JPY', 'RUB', '1.6'],
  ['RUB', 'JPY', '0.625'],
])('quotes %s per %s as %s', async (currency, baseCurrency, expectedRate) => {
  const quote = await fetchQuote(currency, baseCurrency);

  expect(quote?.amount.div(quote.baseAmount).toFixed()).toBe(expectedRate);
});

it('returns null for a currency that is not listed', async () => {
  expect(await fetchQuote('VES', 'RUB')).toBeNull();
});

it('returns null for a date without rates', async () => {
  api.response = { status: 200, body: '<ValCurs Date="16.08.2026"/>' };

  expect(await fetchQuote('EUR', 'RUB')).toBeNull();
});

it('rejects an error document', async () => {
  api.response = { status: 200, body: '<ValCurs>Error in parameters</ValCurs>' };

  await expect(fetchQuote('EUR', 'RUB')).rejects.toThrow('expected object');
});

it('rejects a server error', async () => {
  api.response = { status: 503 };

  await expect(fetchQuote('EUR', 'RUB')).rejects.toThrow('returned status 503');
});
