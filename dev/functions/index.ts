import { createFunctions } from '../../functions/src/createFunctions';
import { createBankOfRussiaFeed } from '../../functions/src/rates/createBankOfRussiaFeed';
import { createEcbFeed } from '../../functions/src/rates/createEcbFeed';
import { RATE_FEED_PORT } from '../firebase/emulatorSettings';

const RATE_FEED_ORIGIN = `http://127.0.0.1:${RATE_FEED_PORT}`;

/** The stand-in billing's purchase token. Each suffix counts as a separate purchase. */
const TEST_TOKEN_PREFIX = 'test-token';

export const { fxRate, verifyPurchase, createRecoveryCode, redeemRecoveryCode, deleteCloudData } =
  createFunctions({
    rateFeeds: {
      ecb: createEcbFeed(RATE_FEED_ORIGIN),
      bankOfRussia: createBankOfRussiaFeed(RATE_FEED_ORIGIN),
    },
    purchaseVerifiers: {
      apple: { verifyProof: async () => null },
      google: {
        verifyProof: async ({ purchaseToken }) =>
          purchaseToken.startsWith(TEST_TOKEN_PREFIX) ? purchaseToken : null,
      },
    },
    verifierSecrets: [],
  });
