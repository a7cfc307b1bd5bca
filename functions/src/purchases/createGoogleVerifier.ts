import { z } from 'zod';

import {
  APPLICATION_ID,
  type GoogleProof,
  PRO_PRODUCT_ID,
  type PurchaseVerifier,
  STORE_TIMEOUT_MS,
} from './purchaseProof';

const PRODUCT_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases/products/${PRO_PRODUCT_ID}`;
const INVALID_TOKEN_STATUSES = [400, 404, 410];
const PURCHASED_STATE = 0;

const purchaseSchema = z.object({
  purchaseState: z.int(),
  // Google may omit the product id, since the request path names it.
  productId: z.string().default(PRO_PRODUCT_ID),
});

interface GoogleVerifierOptions {
  origin: string;
  getAuthorizationHeaders(): Promise<Headers>;
}

/** Confirms purchases with the Google Play Developer API. */
export function createGoogleVerifier(
  options: GoogleVerifierOptions,
): PurchaseVerifier<GoogleProof> {
  return {
    async verifyProof({ purchaseToken }) {
      const url = `${options.origin}${PRODUCT_PATH}/tokens/${encodeURIComponent(purchaseToken)}`;
      const response = await fetch(url, {
        headers: await options.getAuthorizationHeaders(),
        signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
      });
      if (INVALID_TOKEN_STATUSES.includes(response.status)) return null;
      if (!response.ok) throw new Error(`Google Play returned status ${response.status}`);

      const { purchaseState, productId } = purchaseSchema.parse(await response.json());
      // The token identifies the purchase: one made with a promo code has no order id.
      return purchaseState === PURCHASED_STATE && productId === PRO_PRODUCT_ID
        ? purchaseToken
        : null;
    },
  };
}
