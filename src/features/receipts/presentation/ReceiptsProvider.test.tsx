import { waitFor } from '@testing-library/react-native';

import { createFiledReceipt, createFolder } from '@test/factories/records';
import { openTestServices } from '@test/support/openTestServices';
import { renderComponent } from '@test/support/screens/renderComponent';

import { ReceiptsProvider } from './ReceiptsProvider';

it('returns the receipt of a deleted folder to the Inbox on launch', async () => {
  const folder = createFolder({ deletedAt: 1 });
  const services = await openTestServices({
    folders: [folder],
    receipts: [createFiledReceipt(folder)],
  });

  await renderComponent(<ReceiptsProvider>{null}</ReceiptsProvider>, { services });

  await waitFor(() =>
    expect(services.database.receipts.getRecords()).toMatchObject([{ status: 'inbox' }]),
  );
});
