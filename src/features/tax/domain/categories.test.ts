import uniq from 'lodash/uniq';

import { AREAS, LANGUAGES } from '@/core/records/fields';
import type { Jurisdiction } from '@/core/records/taxSetting';
import { createLocalizer } from '@/infrastructure/localization/createLocalizer';

import { findCategory } from './categories';
import { listCategories } from './listCategories';

describe('findCategory', () => {
  it('resolves an id without knowing the country', () => {
    expect(findCategory('salesTaxPayment')?.treatment).toBe('vatSettlement');
  });

  it.each([null, 'unknown', 'constructor'])('returns null for %p', (id) => {
    expect(findCategory(id)).toBeNull();
  });
});

it.each(['DE', 'ES', 'US'] as const)(
  'offers a %s business an income tax category outside the result',
  (taxCountry) => {
    expect(listCategories({ taxCountry, ruRegime: null }, 'business')).toContainEqual(
      expect.objectContaining({ id: 'incomeTaxPayment', treatment: 'outsideResult' }),
    );
  },
);

describe.each<Jurisdiction>([
  { taxCountry: 'DE', ruRegime: null },
  { taxCountry: 'ES', ruRegime: null },
  { taxCountry: 'US', ruRegime: null },
  { taxCountry: 'RU', ruRegime: 'usn' },
  { taxCountry: 'RU', ruRegime: 'npd' },
  { taxCountry: 'RU', ruRegime: 'private' },
])('listCategories for %j', (jurisdiction) => {
  it.each(AREAS)('offers income and expenses in the %s area', (area) => {
    const directions = listCategories(jurisdiction, area).map((category) => category.direction);

    expect(uniq(directions)).toEqual(['income', 'expense']);
  });

  it.each(LANGUAGES)('repeats no %s name within an area', (language) => {
    const { translate } = createLocalizer(language, jurisdiction.taxCountry);

    const names = AREAS.flatMap((area) =>
      listCategories(jurisdiction, area).map(({ nameKey }) => `${area}: ${translate(nameKey)}`),
    );

    expect(names).toEqual(uniq(names));
  });
});
