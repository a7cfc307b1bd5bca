import get from 'lodash/get';
import uniq from 'lodash/uniq';

import { TRANSLATIONS } from './translations';

function listKeys(tree: object, prefix = ''): string[] {
  return Object.entries(tree).flatMap(([name, value]) => {
    const isText = typeof value === 'string' || ('one' in value && 'other' in value);
    return isText ? [prefix + name] : listKeys(value, `${prefix}${name}.`);
  });
}

/** Omits `count`, which a plural form may express in words. */
function listPlaceholders(tree: object, key: string): string {
  const placeholders = JSON.stringify(get(tree, key)).match(/%\{(?!count\})\w+\}/g);
  return uniq(placeholders).sort().join();
}

describe.each(['de', 'es', 'ru'] as const)('the %s translation', (language) => {
  const englishKeys = listKeys(TRANSLATIONS.en).sort();

  it('has the same keys as English', () => {
    expect(listKeys(TRANSLATIONS[language]).sort()).toEqual(englishKeys);
  });

  it('has the same placeholders as English', () => {
    const differingKeys = englishKeys.filter(
      (key) =>
        listPlaceholders(TRANSLATIONS[language], key) !== listPlaceholders(TRANSLATIONS.en, key),
    );

    expect(differingKeys).toEqual([]);
  });
});
