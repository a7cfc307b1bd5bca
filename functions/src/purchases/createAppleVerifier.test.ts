import { jwtVerify, UnsecuredJWT } from 'jose';
import { generateKeyPairSync } from 'node:crypto';

import { setUpMockApi } from '@test/support/setUpMockApi';

import { createAppleVerifier } from './createAppleVerifier';
import { APPLICATION_ID, PRO_PRODUCT_ID } from './purchaseProof';

const ACCOUNT_TOKEN = '7b1c9e52-3fa4-4d60-8c17-a5e2d90b64f3';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const productionApi = setUpMockApi();
const sandboxApi = setUpMockApi();

function createTransactionResponse(overrides = {}): { status: number; body: string } {
  const signedTransactionInfo = new UnsecuredJWT({
    transactionId: '2000000002',
    originalTransactionId: '2000000001',
    bundleId: APPLICATION_ID,
    productId: PRO_PRODUCT_ID,
    type: 'Non-Consumable',
    appAccountToken: ACCOUNT_TOKEN,
    ...overrides,
  }).encode();
  return { status: 200, body: JSON.stringify({ signedTransactionInfo }) };
}

function verifyProof(appAccountToken = ACCOUNT_TOKEN): Promise<string | null> {
  const verifier = createAppleVerifier({
    productionOrigin: productionApi.origin,
    sandboxOrigin: sandboxApi.origin,
    getApiKey: () => ({
      issuerId: 'issuer-id',
      keyId: 'key-id',
      privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    }),
  });
  return verifier.verifyProof({ store: 'apple', transactionId: '2000000002', appAccountToken });
}

beforeEach(() => {
  productionApi.response = createTransactionResponse();
  sandboxApi.response = { status: 404 };
});

it('returns the original transaction id of a Pro purchase', async () => {
  expect(await verifyProof()).toBe('2000000001');
});

it('accepts the upper-case token that Swift prints', async () => {
  expect(await verifyProof(ACCOUNT_TOKEN.toUpperCase())).toBe('2000000001');
});

it('requests the transaction by its id', async () => {
  await verifyProof();

  expect(productionApi.requests[0]?.url).toBe('/inApps/v1/transactions/2000000002');
});

it('signs the request with the API key', async () => {
  await verifyProof();

  const apiToken = productionApi.requests[0]?.headers.authorization?.replace('Bearer ', '') ?? '';
  expect(await jwtVerify(apiToken, publicKey, { requiredClaims: ['iat', 'exp'] })).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'key-id', typ: 'JWT' },
    payload: { iss: 'issuer-id', aud: 'appstoreconnect-v1', bid: APPLICATION_ID },
  });
});

it.each([
  ['of another app', { bundleId: 'com.example.other' }],
  ['of another product', { productId: 'other_product' }],
  ['of another type', { type: 'Consumable' }],
  ['that was refunded', { revocationDate: 1_780_000_000_000 }],
  ['with another account token', { appAccountToken: '00000000-0000-4000-8000-000000000000' }],
  ['without an account token', { appAccountToken: undefined }],
])('does not confirm a transaction %s', async (_, overrides) => {
  productionApi.response = createTransactionResponse(overrides);

  expect(await verifyProof()).toBeNull();
});

it.each([400, 404])('does not confirm a transaction id that gets status %i', async (status) => {
  productionApi.response = { status };

  expect(await verifyProof()).toBeNull();
});

it.each([401, 404])('retries in the sandbox after status %i', async (status) => {
  productionApi.response = { status };
  sandboxApi.response = createTransactionResponse();

  expect(await verifyProof()).toBe('2000000001');
});

it.each([401, 429, 500])(
  'rejects status %i, which says nothing about the proof',
  async (status) => {
    productionApi.response = { status };
    sandboxApi.response = { status };

    await expect(verifyProof()).rejects.toThrow(`The App Store returned status ${status}`);
  },
);
