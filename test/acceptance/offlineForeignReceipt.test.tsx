import { screen } from '@testing-library/react-native';

import { createFiledReceipt, createFolder } from '@test/factories/records';
import { openTestServices } from '@test/support/openTestServices';
import { fillField } from '@test/support/screens/fillField';
import { pressControl } from '@test/support/screens/pressControl';
import { renderApp } from '@test/support/screens/renderApp';

it('marks a USD receipt that is saved offline as "rate missing" and leaves it out of totals', async () => {
  const folder = createFolder();
  const receipts = [createFiledReceipt(folder, { grossAmount: 2380 })];
  await renderApp(await openTestServices({ folders: [folder], receipts }));

  await pressControl('button', 'Add receipt');
  await pressControl('button', /^Enter manually/);
  await fillField('Total', '49');
  await pressControl('button', 'Currency, EUR');
  await pressControl('radio', /USD/);
  await pressControl('button', /^Folder/);
  await pressControl('radio', folder.name);
  await pressControl('button', 'Save');

  expect(await screen.findByText('1 rate missing')).toBeOnTheScreen();
  expect(screen.getByText('Rate missing')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Expenses: €23.80' })).toBeOnTheScreen();
});
