import { createFirebaseServices } from './createFirebaseServices';

it('creates no Firebase client before the first request', () => {
  const createClient = jest.fn();

  createFirebaseServices({
    createSyncClients: createClient,
    createRateClient: createClient,
  }).connectCloud();

  expect(createClient).not.toHaveBeenCalled();
});

describe('without Firebase options', () => {
  const { exchangeRateSource, connectCloud } = createFirebaseServices(null);
  const rateRequest = { date: '2026-08-16', currency: 'USD', baseCurrency: 'EUR' };

  it.each([
    ['fetchRate', () => exchangeRateSource.fetchRate(rateRequest)],
    ['signIn', () => connectCloud().signIn()],
    ['redeemRecoveryCode', () => connectCloud().redeemRecoveryCode('0000')],
    ['downloadChanges', () => connectCloud().target.downloadChanges(null)],
  ])('%s rejects with notConfigured', async (_, sendRequest) => {
    await expect(sendRequest()).rejects.toMatchObject({ failureCause: 'notConfigured' });
  });
});
