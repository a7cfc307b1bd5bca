import { createFolder } from '@test/factories/records';

import { splitFolderName } from './splitFolderName';

describe('splitFolderName', () => {
  it('separates the tax reference of a default folder', () => {
    const folder = createFolder({ name: 'Property 1 (Anlage V)', taxPreset: 'deProperty' });

    expect(splitFolderName(folder)).toEqual({ title: 'Property 1', taxReference: 'Anlage V' });
  });

  it.each([
    ['Household', 'household'],
    ['Apartment (upstairs)', null],
  ])('keeps the name %s of a folder with the preset %s', (name, taxPreset) => {
    const folder = createFolder({ name, taxPreset });

    expect(splitFolderName(folder)).toEqual({ title: name, taxReference: null });
  });
});
