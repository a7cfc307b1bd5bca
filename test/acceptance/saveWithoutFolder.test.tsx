import { screen } from '@testing-library/react-native';

import { createReceipt } from '@test/factories/records';
import { openTestServices } from '@test/support/openTestServices';
import { fillField } from '@test/support/screens/fillField';
import { pressControl } from '@test/support/screens/pressControl';
import { renderApp } from '@test/support/screens/renderApp';

it('lists a receipt that is saved without a folder in the Inbox and counts it', async () => {
  await renderApp(await openTestServices({ receipts: [createReceipt()] }));
  expect(await screen.findByHintText('1 to review')).toBeOnTheScreen();

  await pressControl('button', 'Add receipt');
  await pressControl('button', /^Enter manually/);
  await fillField('Merchant', 'Taxi Nordstern');
  await fillField('Total', '27.40');
  await pressControl('button', 'Save');
  await pressControl('tab', /Inbox/);

  expect(await screen.findByText('Taxi Nordstern')).toBeOnTheScreen();
  expect(screen.getByHintText('2 to review')).toBeOnTheScreen();
});
