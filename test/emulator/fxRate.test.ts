import { httpsCallable } from 'firebase/functions';

import { createDevice, createSignedInDevice, shutDownDevices } from './support/testDevices';

const RATE_REQUEST = { date: '2025-01-14', currency: 'USD', baseCurrency: 'EUR' };

async function callFxRate(data: unknown): Promise<unknown> {
  const response = await httpsCallable(createDevice().getClients().functions, 'fxRate')(data);
  return response.data;
}

// The emulator's cold start can exceed the 8 s timeout of fetchRate.
beforeAll(() => callFxRate(RATE_REQUEST));
afterEach(() => jest.restoreAllMocks());
afterAll(shutDownDevices);

it.each([
  ['an ECB rate', {}, { date: '2025-01-14', currency: 'USD', rate: '1.12' }],
  [
    "Friday's rate for a Sunday",
    { date: '2025-01-12' },
    { date: '2025-01-10', currency: 'USD', rate: '1.12' },
  ],
  [
    'a Bank of Russia rate',
    { currency: 'RUB' },
    { date: '2025-01-14', currency: 'RUB', rate: '95' },
  ],
  ['null for a currency without a rate', { currency: 'VES' }, null],
  ['null for a future date', { date: '2999-01-01' }, null],
])('returns %s without a sign-in', async (_, overrides, expectedQuote) => {
  const { exchangeRateSource } = createDevice();

  expect(await exchangeRateSource.fetchRate({ ...RATE_REQUEST, ...overrides })).toEqual(
    expectedQuote,
  );
});

it('defaults baseCurrency to EUR', async () => {
  expect(await callFxRate({ date: '2025-01-14', currency: 'GBP' })).toMatchObject({ rate: '0.85' });
});

it('receives only the date and the currency codes from a signed-in device', async () => {
  const { exchangeRateSource } = await createSignedInDevice();
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  await exchangeRateSource.fetchRate(RATE_REQUEST);

  expect(fetchSpy).toHaveBeenCalledWith(
    expect.stringMatching(/\/fxRate$/),
    expect.objectContaining({
      headers: { 'Content-Type': 'application/json' },
      body: '{"data":{"date":"2025-01-14","currency":"USD","baseCurrency":"EUR"}}',
    }),
  );
});

it.each([
  ['no data', null],
  ['a date that does not exist', { ...RATE_REQUEST, date: '2025-02-30' }],
  ['a date in another format', { ...RATE_REQUEST, date: '14.01.2025' }],
  ['a malformed currency', { ...RATE_REQUEST, currency: 'US$' }],
  ['a malformed baseCurrency', { ...RATE_REQUEST, baseCurrency: 'EUR/USD' }],
  ['an additional field', { ...RATE_REQUEST, grossAmount: 2380 }],
])('refuses %s', async (_, data) => {
  await expect(callFxRate(data)).rejects.toMatchObject({ code: 'functions/invalid-argument' });
});
