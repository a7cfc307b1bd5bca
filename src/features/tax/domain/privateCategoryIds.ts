import type { TaxCountry } from '@/core/records/fields';

import type { CategoryId } from './categories';

const EVERYDAY_CATEGORY_IDS: CategoryId[] = [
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
    ...EVERYDAY_CATEGORY_IDS,
    'householdServices',
    'householdEmployee',
    'employmentExpenses',
    'specialExpenses',
    'otherExpense',
  ],
  ES: [...EVERYDAY_CATEGORY_IDS, 'otherExpense'],
  US: [...EVERYDAY_CATEGORY_IDS, 'mortgageInterest', 'propertyTax', 'otherExpense'],
  RU: [...EVERYDAY_CATEGORY_IDS, 'mortgageInterest', 'otherExpense'],
};
