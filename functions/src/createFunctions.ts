import { initializeApp } from 'firebase-admin/app';
import { onInit, setGlobalOptions } from 'firebase-functions';
import type { CallableOptions, HttpsFunction } from 'firebase-functions/https';
import { z } from 'zod';

import { deleteAccount } from './accounts/deleteAccount';
import { grantEntitlement } from './accounts/entitlements';
import { createCustomTokenForCode, replaceRecoveryCode } from './accounts/recoveryCodes';
import { getCallerSession } from './accounts/sessions';
import { defineCallable } from './defineCallable';
import {
  findPurchaseId,
  purchaseProofSchema,
  type PurchaseVerifiers,
} from './purchases/purchaseProof';
import { fetchExchangeRate, type RateFeeds } from './rates/fetchExchangeRate';
import { rateRequestSchema } from './rates/rateFeed';

const redemptionRequestSchema = z.strictObject({ recoveryCode: z.string() });

interface FunctionDependencies {
  rateFeeds: RateFeeds;
  purchaseVerifiers: PurchaseVerifiers;
  /** The secrets that `purchaseVerifiers` read. */
  verifierSecrets: CallableOptions['secrets'];
}

type FunctionName =
  'fxRate' | 'verifyPurchase' | 'createRecoveryCode' | 'redeemRecoveryCode' | 'deleteCloudData';

export function createFunctions({
  rateFeeds,
  purchaseVerifiers,
  verifierSecrets,
}: FunctionDependencies): Record<FunctionName, HttpsFunction> {
  // maxInstances bounds the cost of the functions that need no sign-in.
  setGlobalOptions({ region: 'europe-west1', maxInstances: 10 });
  // The CLI also loads this module, without credentials, to discover the functions.
  onInit(() => initializeApp());

  return {
    fxRate: defineCallable({ schema: rateRequestSchema }, ({ data }) =>
      fetchExchangeRate(rateFeeds, data, Date.now()),
    ),

    verifyPurchase: defineCallable(
      { schema: purchaseProofSchema, secrets: verifierSecrets },
      async (request) => {
        const session = getCallerSession(request);
        const purchaseId = await findPurchaseId(purchaseVerifiers, request.data);
        if (purchaseId === null) return { isVerified: false };
        await grantEntitlement(session, purchaseId);
        return { isVerified: true };
      },
    ),

    createRecoveryCode: defineCallable({ schema: z.null() }, async (request) => ({
      recoveryCode: await replaceRecoveryCode(getCallerSession(request)),
    })),

    redeemRecoveryCode: defineCallable({ schema: redemptionRequestSchema }, async ({ data }) => ({
      customToken: await createCustomTokenForCode(data.recoveryCode),
    })),

    deleteCloudData: defineCallable({ schema: z.null(), timeoutSeconds: 300 }, (request) =>
      deleteAccount(getCallerSession(request)),
    ),
  };
}
