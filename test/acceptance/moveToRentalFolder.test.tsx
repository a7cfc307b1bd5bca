import { screen } from '@testing-library/react-native';

import { createFolder, createReceipt } from '@test/factories/records';
import { openTestServices, reopenTestServices } from '@test/support/openTestServices';
import { pressControl } from '@test/support/screens/pressControl';
import { renderApp } from '@test/support/screens/renderApp';

const MERCHANTS = ['Baumarkt Eichhorn', 'Dachbau Wendt', 'Lumenta Energie'];

it('files three selected inbox receipts in the rental area and empties the Inbox', async () => {
  const folder = createFolder({ name: 'Lindenweg 12', area: 'rental' });
  const receipts = MERCHANTS.map((merchant) => createReceipt({ merchant }));
  const services = await openTestServices({ folders: [folder], receipts });
  await renderApp(services);

  await pressControl('tab', /Inbox/);
  await pressControl('button', 'Select');
  for (const merchant of MERCHANTS) await pressControl('checkbox', new RegExp(merchant));
  await pressControl('button', 'Move to folder');
  await pressControl('radio', 'Lindenweg 12');
  await pressControl('button', 'Move 3 receipts');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  const { database } = await reopenTestServices(services);
  const filedFields = { area: 'rental', status: 'filed', folderId: folder.id };
  expect(database.receipts.getRecords()).toMatchObject([filedFields, filedFields, filedFields]);
});
