import { screen } from '@testing-library/react-native';

import { createReceipt } from '@test/factories/records';
import { fillField } from '@test/fillField';
import { openTestServices } from '@test/openTestServices';
import { pressControl } from '@test/pressControl';
import { renderApp } from '@test/renderApp';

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
