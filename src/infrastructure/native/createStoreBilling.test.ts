import { createFakeAppLifecycle, type FakeAppLifecycle } from '@test/fakes/createFakeAppLifecycle';
import { nodeCrypto } from '@test/fakes/nodeCrypto';

import { createStoreBilling } from './createStoreBilling';
import type {
  StoreBillingModule,
  StorePurchase,
} from '../../../modules/store-billing/storeBillingModule';
import type { Billing } from '../services/billing';

interface TestContext {
  billing: Billing;
  nativeModule: jest.Mocked<StoreBillingModule>;
  appLifecycle: FakeAppLifecycle;
}

function createPurchase(overrides: Partial<StorePurchase> = {}): StorePurchase {
  return {
    id: '2001',
    productId: 'bonfolio_pro',
    isPending: false,
    isAcknowledged: true,
    ...overrides,
  };
}

function createTestContext(
  platform: 'ios' | 'android',
  purchases: StorePurchase[] = [],
): TestContext {
  const appLifecycle = createFakeAppLifecycle();
  const nativeModule = {
    getFormattedPrice: jest.fn(),
    requestPurchase: jest.fn().mockResolvedValue('purchased'),
    listPurchases: jest.fn().mockResolvedValue(purchases),
    acknowledgePurchase: jest.fn(),
    syncPurchases: jest.fn(),
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
  };
  const billing = createStoreBilling({ appLifecycle, crypto: nodeCrypto }, nativeModule, platform);
  return { billing, nativeModule, appLifecycle };
}

describe('isOwned', () => {
  it.each([
    [true, 'a completed purchase', {}],
    [false, 'a pending purchase', { isPending: true }],
    [false, 'another product', { productId: 'other' }],
  ])('is %s for %s', async (expected, _, overrides) => {
    const { billing } = createTestContext('android', [createPurchase(overrides)]);

    expect(await billing.isOwned()).toBe(expected);
  });

  it('rejects if the store is unavailable', async () => {
    const { billing, nativeModule } = createTestContext('android');
    nativeModule.listPurchases.mockRejectedValue(new Error('responseCode 3'));

    await expect(billing.isOwned()).rejects.toThrow('responseCode 3');
  });
});

describe('acknowledgement', () => {
  const newPurchase = createPurchase({ isAcknowledged: false });

  it.each(['purchasePro', 'isOwned', 'restore'] as const)('is sent by %s', async (method) => {
    const { billing, nativeModule } = createTestContext('android', [newPurchase]);

    await billing[method]();

    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['2001']]);
  });

  it.each([{ isPending: true }, { isAcknowledged: true }])('is not sent for %j', async (state) => {
    const { billing, nativeModule } = createTestContext('android', [{ ...newPurchase, ...state }]);

    await billing.isOwned();

    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('does not affect ownership when it fails', async () => {
    const { billing, nativeModule } = createTestContext('android', [newPurchase]);
    nativeModule.acknowledgePurchase.mockRejectedValue(new Error('responseCode 12'));

    expect(await billing.isOwned()).toBe(true);
  });
});

describe('purchasePro', () => {
  it('reports a payment even if the store is unavailable afterwards', async () => {
    const { billing, nativeModule } = createTestContext('android');
    nativeModule.listPurchases.mockRejectedValue(new Error('responseCode 12'));

    expect(await billing.purchasePro()).toBe('purchased');
  });

  it.each([
    ['pending', true],
    ['purchased', false],
  ])('reports an existing order as %s if isPending is %s', async (expectedResult, isPending) => {
    const { billing, nativeModule } = createTestContext('android', [createPurchase({ isPending })]);
    nativeModule.requestPurchase.mockResolvedValue('alreadyOrdered');

    expect(await billing.purchasePro()).toBe(expectedResult);
  });
});

describe('restore', () => {
  it('finds a purchase that the App Store delivers on request', async () => {
    const { billing, nativeModule } = createTestContext('ios');
    nativeModule.syncPurchases.mockImplementation(async () => {
      nativeModule.listPurchases.mockResolvedValue([createPurchase()]);
    });

    expect(await billing.restore()).toBe(true);
  });
});

describe('getPurchaseProof', () => {
  it.each([
    ['ios', { store: 'apple', transactionId: '2001', appAccountToken: '7f3a-09c2' }],
    ['android', { store: 'google', purchaseToken: '2001' }],
  ] as const)('has the format of the store on %s', async (platform, expectedProof) => {
    const { billing } = createTestContext(platform, [
      createPurchase({ appAccountToken: '7F3A-09C2' }),
    ]);

    expect(await billing.getPurchaseProof()).toEqual(expectedProof);
  });

  it('is null without a purchase', async () => {
    expect(await createTestContext('ios').billing.getPurchaseProof()).toBeNull();
  });

  it('rejects for an Apple transaction without an account token', async () => {
    const { billing } = createTestContext('ios', [createPurchase()]);

    await expect(billing.getPurchaseProof()).rejects.toThrow('has no appAccountToken');
  });
});

describe('subscribeToPurchaseUpdates', () => {
  it('calls the listener when the app returns to the foreground', () => {
    const { billing, appLifecycle } = createTestContext('android');
    const listener = jest.fn();
    billing.subscribeToPurchaseUpdates(listener);

    appLifecycle.changeState('active');

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
