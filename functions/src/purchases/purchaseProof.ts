import { z } from 'zod';

import { calculateSha256 } from '../calculateSha256';

/** The iOS bundle identifier and the Android package name. */
export const APPLICATION_ID = 'com.bonfolio.app';
export const PRO_PRODUCT_ID = 'bonfolio_pro';
export const STORE_TIMEOUT_MS = 10_000;

const appleProofSchema = z.strictObject({
  store: z.literal('apple'),
  transactionId: z.string().regex(/^\d{1,30}$/),
  appAccountToken: z.guid(),
});
export type AppleProof = z.infer<typeof appleProofSchema>;

const googleProofSchema = z.strictObject({
  store: z.literal('google'),
  // The token becomes a URL path segment; the minimum length excludes `.` and `..`.
  purchaseToken: z.string().regex(/^[!-~]{3,4096}$/),
});
export type GoogleProof = z.infer<typeof googleProofSchema>;

export const purchaseProofSchema = z.discriminatedUnion('store', [
  appleProofSchema,
  googleProofSchema,
]);

export interface PurchaseVerifier<TProof> {
  /**
   * Resolves with the store's permanent id of the Pro purchase, or null if the store does not
   * confirm `proof`. Rejects if the store is unavailable.
   */
  verifyProof(proof: TProof): Promise<string | null>;
}

export interface PurchaseVerifiers {
  apple: PurchaseVerifier<AppleProof>;
  google: PurchaseVerifier<GoogleProof>;
}

/** Resolves with an id that identifies the confirmed purchase but is no proof of it, or null. */
export async function findPurchaseId(
  verifiers: PurchaseVerifiers,
  proof: AppleProof | GoogleProof,
): Promise<string | null> {
  const storePurchaseId =
    proof.store === 'apple'
      ? await verifiers.apple.verifyProof(proof)
      : await verifiers.google.verifyProof(proof);
  return storePurchaseId === null ? null : calculateSha256(`${proof.store}/${storePurchaseId}`);
}
