import { getDeviceSettings } from '@/features/settings/data/deviceSettingsStore';
import { flushPromises } from '@test/support/flushPromises';
import {
  openTestServices,
  reopenTestServices,
  type TestServices,
} from '@test/support/openTestServices';

import { createProStore, type ProStore } from './createProStore';

async function openProStore(
  proOwned: boolean,
): Promise<{ services: TestServices; store: ProStore }> {
  const services = await openTestServices({ deviceSettings: { proOwned } });
  return { services, store: createProStore(services) };
}

async function startOwnershipChecks(store: ProStore): Promise<void> {
  store.getState().startOwnershipChecks();
  await flushPromises();
}

function isProOwned({ database }: TestServices): boolean {
  return getDeviceSettings(database).proOwned;
}

describe('runProAction', () => {
  it.each([
    [true, 1],
    [false, 0],
  ])('with proOwned %s, calls the action %i times', async (proOwned, expectedCallCount) => {
    const { store } = await openProStore(proOwned);
    const action = jest.fn();

    store.getState().runProAction(action);

    expect(action).toHaveBeenCalledTimes(expectedCallCount);
  });

  it.each(['purchase', 'restore'] as const)(
    'runs the deferred action after a %s is stored',
    async (requestType) => {
      const { services, store } = await openProStore(false);
      services.billing.storeState = 'owned';
      const action = jest.fn(() => isProOwned(services));
      store.getState().runProAction(action);

      await store.getState().sendRequest(requestType);

      expect(action).toHaveReturnedWith(true);
    },
  );

  it('runs the deferred action once when a pending payment is reported twice', async () => {
    const { services, store } = await openProStore(false);
    services.billing.purchaseResult = 'pending';
    await startOwnershipChecks(store);
    const action = jest.fn();
    store.getState().runProAction(action);
    await store.getState().sendRequest('purchase');

    services.billing.reportStoreState('owned');
    services.appLifecycle.changeState('active');
    await flushPromises();

    expect(action).toHaveBeenCalledTimes(1);
  });

  it('does not run a discarded action', async () => {
    const { store } = await openProStore(false);
    const action = jest.fn();
    store.getState().runProAction(action);
    store.getState().discardDeferredAction();

    await store.getState().sendRequest('purchase');

    expect(action).not.toHaveBeenCalled();
  });

  it.each([
    ['pending', 'pending'],
    ['cancelled', null],
  ] as const)(
    'after a %s purchase, reopens with notice %s',
    async (purchaseResult, expectedNotice) => {
      const { services, store } = await openProStore(false);
      services.billing.purchaseResult = purchaseResult;
      await store.getState().sendRequest('purchase');

      store.getState().runProAction(jest.fn());

      expect(store.getState().notice).toBe(expectedNotice);
    },
  );
});

describe('sendRequest', () => {
  it('keeps a purchase after a restart', async () => {
    const { services, store } = await openProStore(false);

    await store.getState().sendRequest('purchase');

    expect(isProOwned(await reopenTestServices(services))).toBe(true);
  });

  it.each(['pending', 'cancelled', 'error'] as const)(
    'leaves Pro locked after purchase result %s',
    async (purchaseResult) => {
      const { services, store } = await openProStore(false);
      services.billing.purchaseResult = purchaseResult;

      await store.getState().sendRequest('purchase');

      expect(isProOwned(services)).toBe(false);
    },
  );

  it.each([
    ['owned', 'unlocked'],
    ['notOwned', 'nothingToRestore'],
    ['error', 'restoreFailed'],
  ] as const)(
    'resolves a restore in store state %s with %s',
    async (storeState, expectedOutcome) => {
      const { services, store } = await openProStore(false);
      services.billing.storeState = storeState;

      expect(await store.getState().sendRequest('restore')).toBe(expectedOutcome);
    },
  );

  it('ignores a request while another is active', async () => {
    const { store } = await openProStore(false);
    const { sendRequest } = store.getState();

    const outcomes = await Promise.all([sendRequest('purchase'), sendRequest('purchase')]);

    expect(outcomes).toEqual(['unlocked', null]);
  });

  it('reports a purchase that a full disk cannot store', async () => {
    const { services, store } = await openProStore(false);
    services.keyValueStorage.capacityByteCount = 0;

    expect(await store.getState().sendRequest('purchase')).toBe('notSaved');
  });
});

describe('startOwnershipChecks', () => {
  it.each([
    [false, 'owned', true],
    [true, 'notOwned', false],
    [true, 'error', true],
    [false, 'error', false],
  ] as const)(
    'with proOwned %s and store state %s, results in %s',
    async (proOwned, storeState, expectedOwnership) => {
      const { services, store } = await openProStore(proOwned);
      services.billing.storeState = storeState;

      await startOwnershipChecks(store);

      expect(isProOwned(services)).toBe(expectedOwnership);
    },
  );

  it('detects a refund on foreground', async () => {
    const { services, store } = await openProStore(true);
    await startOwnershipChecks(store);
    services.billing.storeState = 'notOwned';

    services.appLifecycle.changeState('active');
    await flushPromises();

    expect(store.getState().notice).toBe('refunded');
  });

  it('ignores an answer that was requested before the purchase', async () => {
    const { services, store } = await openProStore(false);
    jest.spyOn(services.billing, 'isOwned').mockImplementation(async () => {
      await store.getState().sendRequest('purchase');
      return false;
    });

    await startOwnershipChecks(store);

    expect(isProOwned(services)).toBe(true);
  });
});
