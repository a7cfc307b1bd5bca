import type { PlatformOSType } from 'react-native';

import type {
  StoreBillingModule,
  StorePurchase,
} from '../../../modules/store-billing/storeBillingModule';
import type { Billing, PurchaseProof } from '../services/billing';
import type { Services } from '../services/services';
import { subscribeToForeground } from '../services/subscribeToForeground';

const PRO_PRODUCT_ID = 'bonfolio_pro';

function createAppleProof({ id, appAccountToken }: StorePurchase): PurchaseProof {
  if (!appAccountToken) throw new Error(`Transaction ${id} has no appAccountToken`);
  return { store: 'apple', transactionId: id, appAccountToken: appAccountToken.toLowerCase() };
}

export function createStoreBilling(
  { appLifecycle, crypto }: Pick<Services, 'appLifecycle' | 'crypto'>,
  nativeModule: StoreBillingModule,
  platform: PlatformOSType,
): Billing {
  /** Also acknowledges the purchase, because Google refunds it otherwise after three days. */
  async function findProPurchase(): Promise<StorePurchase | null> {
    const purchases = await nativeModule.listPurchases();
    const purchase = purchases.find(
      ({ productId, isPending }) => productId === PRO_PRODUCT_ID && !isPending,
    );
    if (purchase && !purchase.isAcknowledged) {
      // The user has paid even if this fails; the next ownership check repeats it.
      await Promise.allSettled([nativeModule.acknowledgePurchase(purchase.id)]);
    }
    return purchase ?? null;
  }

  async function isOwned(): Promise<boolean> {
    return (await findProPurchase()) !== null;
  }

  return {
    isOwned,
    getFormattedPrice: () => nativeModule.getFormattedPrice(PRO_PRODUCT_ID),

    async purchasePro() {
      const result = await nativeModule.requestPurchase(PRO_PRODUCT_ID, crypto.createUuid());
      if (result === 'alreadyOrdered') return (await isOwned()) ? 'purchased' : 'pending';
      // A failed acknowledgement must not turn a completed payment into an error.
      if (result === 'purchased') await Promise.allSettled([findProPurchase()]);
      return result;
    },

    async restore() {
      if (platform === 'ios') await nativeModule.syncPurchases();
      return isOwned();
    },

    async getPurchaseProof() {
      const purchase = await findProPurchase();
      if (!purchase) return null;
      if (platform === 'ios') return createAppleProof(purchase);
      return { store: 'google', purchaseToken: purchase.id };
    },

    subscribeToPurchaseUpdates(listener) {
      const subscription = nativeModule.addListener('onPurchasesChanged', listener);
      // Google sends no event for a purchase that completes while the app is in the background.
      const unsubscribeFromForeground = subscribeToForeground(appLifecycle, listener);
      return () => {
        subscription.remove();
        unsubscribeFromForeground();
      };
    },
  };
}
