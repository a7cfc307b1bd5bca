import { screen } from '@testing-library/react-native';

import { createFiledReceipt, createFolder } from '@test/factories/records';
import { openTestServices } from '@test/support/openTestServices';
import { pressControl } from '@test/support/screens/pressControl';
import { renderApp } from '@test/support/screens/renderApp';

it('lists no rental folder in "Move to" from a private folder', async () => {
  const privateFolder = createFolder({ name: 'Household', area: 'private' });
  const folders = [
    privateFolder,
    createFolder({ name: 'Operating expenses', area: 'business' }),
    createFolder({ name: 'Lindenweg 12', area: 'rental' }),
  ];
  await renderApp(
    await openTestServices({ folders, receipts: [createFiledReceipt(privateFolder)] }),
  );

  await pressControl('tab', /Folders/);
  await pressControl('button', /Household/);
  await pressControl('button', 'Select');
  await pressControl('button', 'Select all');
  await pressControl('button', 'Move to folder');

  expect(await screen.findByRole('radio', { name: 'Operating expenses' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Lindenweg 12' })).not.toBeOnTheScreen();
});
