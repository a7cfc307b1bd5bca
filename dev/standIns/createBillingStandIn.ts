import type { Billing } from '@/infrastructure/services/billing';
import { createFakeBilling } from '@test/fakes/createFakeBilling';

import type { StandInContext } from './standInContext';
import type { StandInState } from '../switches';

/** Changing the `store` switch acts as an approved payment or a refund. */
export function createBillingStandIn({ store, saveState }: StandInContext): Billing {
  const billing = createFakeBilling();

  function applySwitches(state: StandInState): void {
    const storeState = state.network === 'offline' ? 'error' : state.store;
    billing.purchaseResult = state.purchase;
    if (storeState !== billing.storeState) billing.reportStoreState(storeState);
  }

  applySwitches(store.getState());
  store.subscribe(applySwitches);

  return {
    ...billing,
    async purchasePro() {
      const result = await billing.purchasePro();
      if (result === 'purchased') await saveState({ store: 'owned' });
      return result;
    },
  };
}
