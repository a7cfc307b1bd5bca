import { defineSecret, defineString } from 'firebase-functions/params';
import { GoogleAuth } from 'google-auth-library';

import { createFunctions } from './createFunctions';
import { createAppleVerifier } from './purchases/createAppleVerifier';
import { createGoogleVerifier } from './purchases/createGoogleVerifier';
import { createBankOfRussiaFeed } from './rates/createBankOfRussiaFeed';
import { createEcbFeed } from './rates/createEcbFeed';

const appStoreIssuerId = defineString('APP_STORE_ISSUER_ID');
const appStoreKeyId = defineString('APP_STORE_KEY_ID');
const appStorePrivateKey = defineSecret('APP_STORE_PRIVATE_KEY');

const googleAuth = new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' });

export const { fxRate, verifyPurchase, createRecoveryCode, redeemRecoveryCode, deleteCloudData } =
  createFunctions({
    rateFeeds: {
      ecb: createEcbFeed('https://data-api.ecb.europa.eu'),
      bankOfRussia: createBankOfRussiaFeed('https://www.cbr.ru'),
    },
    purchaseVerifiers: {
      apple: createAppleVerifier({
        productionOrigin: 'https://api.storekit.apple.com',
        sandboxOrigin: 'https://api.storekit-sandbox.apple.com',
        getApiKey: () => ({
          issuerId: appStoreIssuerId.value(),
          keyId: appStoreKeyId.value(),
          privateKey: appStorePrivateKey.value(),
        }),
      }),
      google: createGoogleVerifier({
        origin: 'https://androidpublisher.googleapis.com',
        getAuthorizationHeaders: () => googleAuth.getRequestHeaders(),
      }),
    },
    verifierSecrets: [appStorePrivateKey],
  });
