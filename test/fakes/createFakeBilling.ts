import { createEmitter } from '@/core/createEmitter';
import type { Billing, PurchaseResult } from '@/infrastructure/services/billing';

type StoreState = 'owned' | 'notOwned' | 'error';

export interface FakeBilling extends Billing {
  storeState: StoreState;
  purchaseResult: PurchaseResult | 'error';
  /** Changes the state outside the app, as an approved payment or a refund does. */
  reportStoreState(storeState: StoreState): void;
}

export function createFakeBilling(): FakeBilling {
  const updates = createEmitter();

  function assertStoreAvailable(): void {
    if (billing.storeState === 'error') throw new Error('The store is unavailable');
  }

  const billing: FakeBilling = {
    storeState: 'notOwned',
    purchaseResult: 'purchased',
    subscribeToPurchaseUpdates: updates.addListener,
    restore: () => billing.isOwned(),

    reportStoreState(storeState) {
      billing.storeState = storeState;
      updates.emitEvent();
    },

    async purchasePro() {
      assertStoreAvailable();
      if (billing.purchaseResult === 'error') throw new Error('The store declined the payment');
      if (billing.purchaseResult === 'purchased') billing.storeState = 'owned';
      return billing.purchaseResult;
    },

    async isOwned() {
      assertStoreAvailable();
      return billing.storeState === 'owned';
    },

    async getFormattedPrice() {
      assertStoreAvailable();
      return '€24.99';
    },

    async getPurchaseProof() {
      return (await billing.isOwned()) ? { store: 'google', purchaseToken: 'test-token' } : null;
    },
  };
  return billing;
}
