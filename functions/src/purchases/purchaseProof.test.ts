import { findPurchaseId, purchaseProofSchema, type PurchaseVerifiers } from './purchaseProof';

const APPLE_PROOF = {
  store: 'apple',
  transactionId: '2000000001',
  appAccountToken: '7B1C9E52-3FA4-4D60-8C17-A5E2D90B64F3',
} as const;
const GOOGLE_PROOF = { store: 'google', purchaseToken: 'abcdef.AO-J1_x9' } as const;

describe('purchaseProofSchema', () => {
  it.each([APPLE_PROOF, GOOGLE_PROOF])('accepts a proof from $store', (proof) => {
    expect(purchaseProofSchema.safeParse(proof).success).toBe(true);
  });

  it.each([
    ['an unknown store', { ...GOOGLE_PROOF, store: 'other' }],
    ['a transaction id that is not a number', { ...APPLE_PROOF, transactionId: '../history' }],
    ['a transaction id without its token', { store: 'apple', transactionId: '2000000001' }],
    ['a token that is a relative path', { ...GOOGLE_PROOF, purchaseToken: '..' }],
    ['an oversized token', { ...GOOGLE_PROOF, purchaseToken: 'a'.repeat(4097) }],
  ])('refuses %s', (_, proof) => {
    expect(purchaseProofSchema.safeParse(proof).success).toBe(false);
  });
});

describe('findPurchaseId', () => {
  const verifiers: PurchaseVerifiers = {
    apple: { verifyProof: async () => null },
    google: { verifyProof: async ({ purchaseToken }) => purchaseToken },
  };

  it("returns a hash instead of the store's id", async () => {
    expect(await findPurchaseId(verifiers, GOOGLE_PROOF)).toMatch(/^[0-9a-f]{64}$/);
  });

  it("returns null if the proof's own store does not confirm it", async () => {
    expect(await findPurchaseId(verifiers, APPLE_PROOF)).toBeNull();
  });
});
