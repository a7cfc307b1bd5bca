import type { TaxCountry } from '@/core/records/fields';

import type { CategoryId } from './categories';

const COMMON_CATEGORY_IDS: CategoryId[] = [
  'salary',
  'otherIncome',
  'groceries',
  'dining',
  'household',
  'housing',
  'utilities',
  'phoneInternet',
  'transport',
  'vehicle',
  'clothing',
  'electronics',
  'health',
  'sports',
  'leisure',
  'training',
  'childcare',
  'pets',
  'gifts',
  'insurance',
  'pensionPlans',
  'donations',
  'tradespeople',
];

export const PRIVATE_CATEGORY_IDS: Record<TaxCountry, CategoryId[]> = {
  DE: [
    ...COMMON_CATEGORY_IDS,
    'householdServices',
    'householdEmployee',
    'employmentExpenses',
    'specialExpenses',
    'otherExpense',
  ],
  ES: [...COMMON_CATEGORY_IDS, 'otherExpense'],
  US: [...COMMON_CATEGORY_IDS, 'mortgageInterest', 'propertyTax', 'otherExpense'],
  RU: [...COMMON_CATEGORY_IDS, 'mortgageInterest', 'otherExpense'],
};
