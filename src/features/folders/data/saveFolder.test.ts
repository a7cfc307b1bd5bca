import { createFolder } from '@test/factories/records';
import { openTestServices } from '@test/support/openTestServices';

import { addFolder, renameFolder } from './saveFolder';

const folder = createFolder({ name: 'Travel', sortIndex: 4 });

describe('addFolder', () => {
  it('stores the trimmed name after the existing folders', async () => {
    const services = await openTestServices({ folders: [folder] });

    await addFolder(services, { name: '  Trade   fairs ', area: 'business' });

    expect(services.database.folders.getRecords()[1]).toMatchObject({
      name: 'Trade fairs',
      sortIndex: 5,
    });
  });

  it.each([
    ['empty', '   '],
    ['tooLong', 'x'.repeat(61)],
    ['duplicate', 'travel '],
  ])('refuses a name that is %s', async (error, name) => {
    const services = await openTestServices({ folders: [folder] });

    expect(await addFolder(services, { name, area: 'business' })).toEqual({
      kind: 'invalidName',
      error,
    });
  });

  it('accepts a name that exists in another area', async () => {
    const services = await openTestServices({ folders: [folder] });

    expect((await addFolder(services, { name: 'Travel', area: 'private' })).kind).toBe('saved');
  });
});

describe('renameFolder', () => {
  it('accepts a change of case only', async () => {
    const services = await openTestServices({ folders: [folder] });

    await renameFolder(services, folder.id, 'TRAVEL');

    expect(services.database.folders.getRecord(folder.id)?.name).toBe('TRAVEL');
  });

  it('reports a deleted folder', async () => {
    const services = await openTestServices({ folders: [{ ...folder, deletedAt: 1 }] });

    expect(await renameFolder(services, folder.id, 'Trips')).toEqual({ kind: 'folderMissing' });
  });
});
