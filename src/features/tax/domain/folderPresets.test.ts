import { createLocalizer } from '@/infrastructure/localization/createLocalizer';

import { findFolderPreset, getFolderIcon, listFolderPresets } from './folderPresets';

describe('listFolderPresets', () => {
  it('returns the German folders in display order', () => {
    const { translate } = createLocalizer('de', 'DE');

    const presets = listFolderPresets({ taxCountry: 'DE', ruRegime: null });

    expect(presets.map((preset) => translate(preset.nameKey))).toEqual([
      'Betriebseinnahmen (EÜR)',
      'Betriebsausgaben (EÜR)',
      'App-Store-Erlöse',
      'Haushalt',
      'Handwerker & Dienstleistungen (§ 35a)',
      'Gesundheit',
      'Versicherungen & Spenden',
      'Garantie',
      'Mietobjekt 1 (Anlage V)',
    ]);
  });

  it('gives a Russian private person no business folder', () => {
    const presets = listFolderPresets({ taxCountry: 'RU', ruRegime: 'private' });

    expect(presets.map(({ area }) => area)).toEqual(['private', 'private', 'private', 'rental']);
  });
});

describe('findFolderPreset', () => {
  it('resolves an id without knowing the country', () => {
    expect(findFolderPreset('esIssuedInvoices')?.defaultDirection).toBe('income');
  });

  it.each([null, 'unknown', 'constructor'])('returns null for %p', (id) => {
    expect(findFolderPreset(id)).toBeNull();
  });
});

describe('getFolderIcon', () => {
  it.each([
    ['health', 'private', 'heart-pulse'],
    [null, 'private', 'folder-outline'],
    [null, 'rental', 'home-city-outline'],
  ] as const)('gives preset %p in area %s the icon %s', (taxPreset, area, expectedIcon) => {
    expect(getFolderIcon({ taxPreset, area })).toBe(expectedIcon);
  });
});
