import type { Area } from '@/core/records/fields';
import type { Jurisdiction } from '@/core/records/taxSetting';

import { BUSINESS_CATEGORY_IDS } from './businessCategoryIds';
import { type Category, getCategory } from './categories';
import { PRIVATE_CATEGORY_IDS } from './privateCategoryIds';
import { RENTAL_CATEGORY_IDS } from './rentalCategoryIds';
import { getTaxScheme } from './taxScheme';

/** Returns the categories offered in `area`, in display order: income first, then expenses. */
export function listCategories(jurisdiction: Jurisdiction, area: Area): Category[] {
  const idsByArea = {
    business: BUSINESS_CATEGORY_IDS[getTaxScheme(jurisdiction)],
    private: PRIVATE_CATEGORY_IDS[jurisdiction.taxCountry],
    rental: RENTAL_CATEGORY_IDS[jurisdiction.taxCountry],
  };
  return idsByArea[area].map(getCategory);
}
