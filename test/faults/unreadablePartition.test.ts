import { importFiles } from '@/features/capture/data/importFiles';

import { corruptReceiptPartition } from './corruptStorage';
import { createIncomingFile } from '../factories/createIncomingFile';
import { openTestServices } from '../support/openTestServices';

it('imports a shared file whose id belongs to an unreadable partition', async () => {
  const intactServices = await openTestServices();
  const file = await createIncomingFile(intactServices);
  const services = await corruptReceiptPartition(intactServices, file.id);

  await importFiles(services, [file], { source: 'share' });

  expect(services.database.receipts.getRecords()).toMatchObject([{ source: 'share' }]);
});
