import { screen } from '@testing-library/react-native';

import { type LockStatus, LockStatusContext } from '@/components/overlays/useLockStatus';
import { openTestServices, type TestServices } from '@test/support/openTestServices';
import { pressControl } from '@test/support/screens/pressControl';
import { renderComponent } from '@test/support/screens/renderComponent';

import { ProProvider } from './ProProvider';
import { ProRow } from './ProRow';
import { PurchaseSheet } from './PurchaseSheet';

const PURCHASE_LABEL = 'Unlock for €24.99';

async function pressLockedRow(services: TestServices, isAppLocked = false): Promise<jest.Mock> {
  const onPress = jest.fn();
  const lockStatus: LockStatus = {
    isContentHidden: () => isAppLocked,
    runWhenUnlocked: isAppLocked ? jest.fn() : (action) => action(),
  };
  await renderComponent(
    <LockStatusContext value={lockStatus}>
      <ProProvider>
        <ProRow title="Export" onPress={onPress} />
        <PurchaseSheet />
      </ProProvider>
    </LockStatusContext>,
    { services },
  );
  await pressControl('button', 'Export');
  return onPress;
}

it('continues the locked action after the purchase', async () => {
  const onPress = await pressLockedRow(await openTestServices());

  await pressControl('button', PURCHASE_LABEL);

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('does not continue the action while the app lock is engaged', async () => {
  const onPress = await pressLockedRow(await openTestServices(), true);

  await pressControl('button', PURCHASE_LABEL);

  expect(onPress).not.toHaveBeenCalled();
});

it.each([
  ['pending', /Payment pending/],
  ['cancelled', /Purchase canceled/],
  ['error', /The purchase didn’t go through/],
] as const)('explains purchase result %s', async (purchaseResult, expectedText) => {
  const services = await openTestServices();
  services.billing.purchaseResult = purchaseResult;
  await pressLockedRow(services);

  await pressControl('button', PURCHASE_LABEL);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('loads the price on Retry after the store was unavailable', async () => {
  const services = await openTestServices();
  services.billing.storeState = 'error';
  await pressLockedRow(services);
  services.billing.storeState = 'notOwned';

  await pressControl('button', 'Retry');

  expect(await screen.findByRole('button', { name: PURCHASE_LABEL })).toBeEnabled();
});
