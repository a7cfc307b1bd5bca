import { setUpMockApi } from '@test/support/setUpMockApi';

import { createGoogleVerifier } from './createGoogleVerifier';
import { APPLICATION_ID, PRO_PRODUCT_ID } from './purchaseProof';

const api = setUpMockApi();

function servePurchase(purchase: object): void {
  api.response = { status: 200, body: JSON.stringify(purchase) };
}

function verifyProof(purchaseToken = 'purchase-token'): Promise<string | null> {
  const verifier = createGoogleVerifier({
    origin: api.origin,
    getAuthorizationHeaders: async () => new Headers({ Authorization: 'Bearer access-token' }),
  });
  return verifier.verifyProof({ store: 'google', purchaseToken });
}

beforeEach(() => servePurchase({ purchaseState: 0 }));

it('confirms a completed purchase', async () => {
  expect(await verifyProof()).toBe('purchase-token');
});

it('requests the purchase as the service account', async () => {
  await verifyProof();

  expect(api.requests[0]).toMatchObject({
    url: `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases/products/${PRO_PRODUCT_ID}/tokens/purchase-token`,
    headers: { authorization: 'Bearer access-token' },
  });
});

it('keeps the token within one path segment', async () => {
  await verifyProof('../a?b');

  expect(api.requests[0]?.url).toMatch(/\/tokens\/\.\.%2Fa%3Fb$/);
});

it.each([
  ['a cancelled purchase', { purchaseState: 1 }],
  ['a pending purchase', { purchaseState: 2 }],
  ['a purchase of another product', { purchaseState: 0, productId: 'other_product' }],
])('does not confirm %s', async (_, purchase) => {
  servePurchase(purchase);

  expect(await verifyProof()).toBeNull();
});

it.each([400, 404, 410])('does not confirm a token that gets status %i', async (status) => {
  api.response = { status };

  expect(await verifyProof()).toBeNull();
});

it.each([401, 403, 409, 503])(
  'rejects status %i, which says nothing about the proof',
  async (status) => {
    api.response = { status };

    await expect(verifyProof()).rejects.toThrow(`Google Play returned status ${status}`);
  },
);
