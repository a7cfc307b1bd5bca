import { importFiles } from '@/features/capture/data/importFiles';
import { saveReceipt } from '@/features/receipts/data/saveReceipt';

import { createPickedPhotos } from '../factories/createPickedPhotos';
import { createReceipt } from '../factories/records';
import {
  openTestServices,
  reopenTestServices,
  type TestServices,
} from '../support/openTestServices';

describe('with a full disk', () => {
  it.each([
    ['original', ({ fileSystem }: TestServices) => (fileSystem.freeByteCount = 0)],
    ['record', ({ keyValueStorage }: TestServices) => (keyValueStorage.capacityByteCount = 0)],
  ])('an import names the file whose %s cannot be written', async (_description, fillDisk) => {
    const services = await openTestServices();
    const files = await createPickedPhotos(services, ['Summe 23,80']);
    fillDisk(services);

    expect(await importFiles(services, files, { source: 'camera' })).toMatchObject({
      receipts: [],
      failures: [{ reason: 'diskFull', file: { name: 'photo-0.jpg' } }],
    });
  });

  it('a save rejects and keeps the stored receipt', async () => {
    const openedReceipt = createReceipt();
    const services = await openTestServices({ receipts: [openedReceipt] });
    services.keyValueStorage.capacityByteCount = 0;

    const save = saveReceipt(services, { openedReceipt, values: { note: 'Workshop' } });

    await expect(save).rejects.toThrow('SQLITE_FULL');
    const { database } = await reopenTestServices(services);
    expect(database.receipts.getRecords()).toEqual([openedReceipt]);
  });
});
