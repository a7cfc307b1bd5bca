import { decodeJwt, SignJWT } from 'jose';
import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

import {
  type AppleProof,
  APPLICATION_ID,
  PRO_PRODUCT_ID,
  type PurchaseVerifier,
  STORE_TIMEOUT_MS,
} from './purchaseProof';

/** Production returns 404 for a sandbox purchase, and 401 until the app's first release. */
const SANDBOX_RETRY_STATUSES = [401, 404];
const INVALID_TRANSACTION_STATUSES = [400, 404];

const responseSchema = z.object({ signedTransactionInfo: z.string() });
const transactionSchema = z.object({
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  type: z.string(),
  appAccountToken: z.string().toLowerCase().optional(),
  revocationDate: z.number().optional(),
});
type Transaction = z.infer<typeof transactionSchema>;

interface AppStoreApiKey {
  issuerId: string;
  keyId: string;
  /** The content of the .p8 file. */
  privateKey: string;
}

interface AppleVerifierOptions {
  productionOrigin: string;
  sandboxOrigin: string;
  getApiKey(): AppStoreApiKey;
}

/** Confirms purchases with the App Store Server API. */
export function createAppleVerifier(options: AppleVerifierOptions): PurchaseVerifier<AppleProof> {
  return {
    async verifyProof(proof) {
      const response = await requestTransaction(options, proof.transactionId);
      if (INVALID_TRANSACTION_STATUSES.includes(response.status)) return null;
      if (!response.ok) throw new Error(`The App Store returned status ${response.status}`);

      // The response comes from Apple over TLS, so its signature needs no separate verification.
      const { signedTransactionInfo } = responseSchema.parse(await response.json());
      const transaction = transactionSchema.parse(decodeJwt(signedTransactionInfo));
      return isProPurchase(transaction, proof) ? transaction.originalTransactionId : null;
    },
  };
}

async function requestTransaction(
  options: AppleVerifierOptions,
  transactionId: string,
): Promise<Response> {
  const path = `/inApps/v1/transactions/${transactionId}`;
  const requestOptions = {
    headers: { Authorization: `Bearer ${await signApiToken(options.getApiKey())}` },
    signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
  };
  const response = await fetch(options.productionOrigin + path, requestOptions);
  if (!SANDBOX_RETRY_STATUSES.includes(response.status)) return response;
  return fetch(options.sandboxOrigin + path, requestOptions);
}

function signApiToken({ issuerId, keyId, privateKey }: AppStoreApiKey): Promise<string> {
  return new SignJWT({ bid: APPLICATION_ID })
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuer(issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(createPrivateKey(privateKey));
}

function isProPurchase(transaction: Transaction, proof: AppleProof): boolean {
  return (
    transaction.bundleId === APPLICATION_ID &&
    transaction.productId === PRO_PRODUCT_ID &&
    transaction.type === 'Non-Consumable' &&
    transaction.revocationDate === undefined &&
    // A transaction id is guessable; only the buyer's devices have this random token.
    transaction.appAccountToken === proof.appAccountToken.toLowerCase()
  );
}
