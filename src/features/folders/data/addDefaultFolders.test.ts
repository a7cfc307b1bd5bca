import { createLocalizer } from '@/infrastructure/localization/createLocalizer';
import { createFolder } from '@test/factories/records';
import { openTestServices } from '@test/support/openTestServices';

import { addDefaultFolders } from './addDefaultFolders';
import { createDefaultFolders, listMissingDefaultFolders } from '../domain/defaultFolders';

const GERMANY = { taxCountry: 'DE', ruRegime: null } as const;
const SPAIN = { taxCountry: 'ES', ruRegime: null } as const;
const { translate } = createLocalizer('en', 'DE');
const germanFolders = createDefaultFolders(GERMANY, translate);

describe('default folders', () => {
  it('have the same ids and zero timestamps in every language', () => {
    const folders = createDefaultFolders(GERMANY, createLocalizer('ru', 'DE').translate);

    expect(folders).toMatchObject(
      germanFolders.map(({ id }) => ({ id, createdAt: 0, updatedAt: 0 })),
    );
  });

  it('are missing after a country change unless both countries have them', () => {
    const folders = listMissingDefaultFolders(germanFolders, SPAIN, translate);

    expect(folders.map((folder) => folder.taxPreset)).toEqual([
      'esIssuedInvoices',
      'esReceivedInvoices',
      'esCapitalGoods',
      'esDonations',
      'esProperty',
    ]);
  });

  it('are not missing if a folder of the area already has their name', () => {
    const existingFolder = createFolder({ name: 'property 1', area: 'rental' });

    const folders = listMissingDefaultFolders([existingFolder], SPAIN, translate);

    expect(folders.filter((folder) => folder.area === 'rental')).toEqual([]);
  });

  it('keep the names that the user gave them when they are added again', async () => {
    const folders = germanFolders.map((folder) => ({ ...folder, name: 'Renamed' }));
    const services = await openTestServices({ folders });

    await addDefaultFolders(services, GERMANY, translate);

    expect(services.database.folders.getRecords()).toEqual(folders);
  });

  it('supersede their deletion when they are added again', async () => {
    const folders = germanFolders.map((folder) => ({
      ...folder,
      deletedAt: 9e12,
      updatedAt: 9e12,
    }));
    const services = await openTestServices({ folders });

    await addDefaultFolders(services, GERMANY, translate);

    expect(services.database.folders.getRecords()[0]).toMatchObject({
      deletedAt: null,
      updatedAt: 9_000_000_001_000,
    });
  });
});
