import { createFolder } from '@test/factories/records';

import { groupFoldersByArea, listFolderSections, listTargetAreas } from './folderSections';

const folders = [
  createFolder({ name: 'Lindenweg 12', area: 'rental' }),
  createFolder({ name: 'Expenses', sortIndex: 1 }),
  createFolder({ name: 'Income', sortIndex: 0 }),
  createFolder({ name: 'Deleted', deletedAt: 1 }),
  createFolder({ name: 'Household', area: 'private' }),
];

describe('groupFoldersByArea', () => {
  it('lists the active folders by area and sort index', () => {
    const names = groupFoldersByArea(folders).map((section) =>
      section.folders.map(({ name }) => name),
    );

    expect(names).toEqual([['Income', 'Expenses'], ['Household'], ['Lindenweg 12']]);
  });
});

describe('listFolderSections', () => {
  it('omits an area without folders', () => {
    const sections = listFolderSections([createFolder({ area: 'rental' })], ['private', 'rental']);

    expect(sections.map(({ area }) => area)).toEqual(['rental']);
  });
});

describe('listTargetAreas', () => {
  it.each([
    [null, ['business', 'private', 'rental']],
    ['business', ['business', 'private', 'rental']],
    ['private', ['business', 'private']],
  ] as const)('offers from %s the areas %j', (sourceArea, expectedAreas) => {
    expect(listTargetAreas(sourceArea)).toEqual(expectedAreas);
  });
});
