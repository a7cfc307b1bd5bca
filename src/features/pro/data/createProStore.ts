import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  getDeviceSettings,
  updateDeviceSettings,
} from '@/features/settings/data/deviceSettingsStore';
import type { AppServices } from '@/infrastructure/services/appServices';
import { subscribeToForeground } from '@/infrastructure/services/subscribeToForeground';
import type { Database } from '@/infrastructure/storage/openDatabase';

import { requestOwnership, requestPrice, requestPurchase, requestRestore } from './billingRequests';
import {
  isPersistentNotice,
  type PurchaseNotice,
  type PurchaseOutcome,
  type StorePrice,
} from '../domain/purchaseState';

const BILLING_REQUESTS = { purchase: requestPurchase, restore: requestRestore };
type RequestType = keyof typeof BILLING_REQUESTS;

interface ProState {
  /** The action that waits for the purchase. The purchase sheet is open while it is set. */
  deferredAction: (() => void) | null;
  price: StorePrice;
  activeRequest: RequestType | null;
  notice: PurchaseNotice | null;
  /** Runs `action` at once with Pro, and otherwise defers it until Pro is unlocked. */
  runProAction(action: () => void): void;
  discardDeferredAction(): void;
  loadPrice(): Promise<void>;
  /** Resolves with null, and sends nothing, while another request is active. */
  sendRequest(requestType: RequestType): Promise<PurchaseOutcome | null>;
  /** Checks now, on foreground and on store updates. Returns the function that stops it. */
  startOwnershipChecks(): () => void;
}

export type ProStore = StoreApi<ProState>;

async function saveOwnership(database: Database, proOwned: boolean): Promise<'saved' | 'notSaved'> {
  try {
    await updateDeviceSettings(database, { proOwned });
    return 'saved';
  } catch {
    return 'notSaved';
  }
}

/** Ownership itself is the `proOwned` device setting. Only this store writes it. */
export function createProStore({ appLifecycle, billing, database }: AppServices): ProStore {
  let confirmationCount = 0;

  async function unlockPro(): Promise<PurchaseOutcome> {
    confirmationCount += 1;
    const { proOwned } = getDeviceSettings(database);
    if (!proOwned && (await saveOwnership(database, true)) === 'notSaved') {
      store.setState({ notice: 'notSaved' });
      return 'notSaved';
    }
    const { deferredAction } = store.getState();
    store.setState({ deferredAction: null, notice: null });
    deferredAction?.();
    return 'unlocked';
  }

  /** After a failed write, the next ownership check repeats the revocation. */
  async function revokePro(): Promise<void> {
    if (!getDeviceSettings(database).proOwned) return;
    if ((await saveOwnership(database, false)) === 'saved') store.setState({ notice: 'refunded' });
  }

  async function checkOwnership(): Promise<void> {
    const initialConfirmationCount = confirmationCount;
    const ownership = await requestOwnership(billing);
    // The payment dialog triggers a foreground check, whose answer can predate the purchase.
    const isStale = confirmationCount !== initialConfirmationCount;
    if (ownership === 'owned') await unlockPro();
    if (ownership === 'notOwned' && !isStale) await revokePro();
  }

  async function loadPrice(): Promise<void> {
    if (store.getState().price.kind === 'unavailable')
      store.setState({ price: { kind: 'loading' } });
    store.setState({ price: await requestPrice(billing) });
  }

  const store = createStore<ProState>((setState, getState) => ({
    deferredAction: null,
    price: { kind: 'loading' },
    activeRequest: null,
    notice: null,
    loadPrice,
    discardDeferredAction: () => setState({ deferredAction: null }),

    runProAction(action) {
      if (getDeviceSettings(database).proOwned) return action();
      const { notice } = getState();
      setState({ deferredAction: action, notice: isPersistentNotice(notice) ? notice : null });
      void loadPrice();
    },

    async sendRequest(requestType) {
      if (getState().activeRequest) return null;
      setState({ activeRequest: requestType, notice: null });
      const outcome = await BILLING_REQUESTS[requestType](billing);
      setState({ activeRequest: null });
      if (outcome === 'unlocked') return unlockPro();
      setState({ notice: outcome });
      return outcome;
    },

    startOwnershipChecks() {
      const requestCheck = (): void => void checkOwnership();
      const unsubscribeFromStore = billing.subscribeToPurchaseUpdates(requestCheck);
      const unsubscribeFromForeground = subscribeToForeground(appLifecycle, requestCheck);
      requestCheck();
      return () => {
        unsubscribeFromStore();
        unsubscribeFromForeground();
      };
    },
  }));
  return store;
}
