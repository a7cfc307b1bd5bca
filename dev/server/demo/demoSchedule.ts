import type { Direction } from '@/core/records/fields';
import type { CategoryId } from '@/features/tax/domain/categories';
import type { FolderPresetId } from '@/features/tax/domain/folderPresets';

import type { BusinessTypeName } from '../samples/businessTypes';

/** Each list holds alternatives, of which a jurisdiction uses the first that it has. */
export interface DemoSeries {
  direction: Direction;
  presetIds: FolderPresetId[];
  categoryIds: CategoryId[];
  yearlyCount: number;
  hasFixedPrice?: boolean;
}

type Filing = Pick<DemoSeries, 'direction' | 'presetIds'>;

const INCOME: Filing = {
  direction: 'income',
  presetIds: ['deIncome', 'esIssuedInvoices', 'usIncome', 'ruUsnIncome', 'ruNpdBusinesses'],
};
const APP_STORE: Filing = { direction: 'income', presetIds: ['deAppStore', ...INCOME.presetIds] };
const EXPENSES: Filing = {
  direction: 'expense',
  presetIds: ['deExpenses', 'esReceivedInvoices', 'usExpenses', 'ruUsnExpenses', 'ruNpdExpenses'],
};
const HOUSEHOLD: Filing = { direction: 'expense', presetIds: ['household', 'ruHousehold'] };
const HEALTH: Filing = { direction: 'expense', presetIds: ['health', 'usMedical', 'ruDeductions'] };
const PROPERTY: Filing = {
  direction: 'expense',
  presetIds: ['deProperty', 'esProperty', 'usProperty', 'ruProperty', 'ruApartment'],
};
const SALES: CategoryId[] = ['sales', 'incomeFromBusinesses'];
const MONTHLY_FEE = { yearlyCount: 12, hasFixedPrice: true };

export const DEMO_SERIES: Record<BusinessTypeName, DemoSeries> = {
  tenant: { ...PROPERTY, ...MONTHLY_FEE, direction: 'income', categoryIds: ['rent'] },
  coworking: { ...EXPENSES, ...MONTHLY_FEE, categoryIds: ['workspace'] },
  phone: { ...EXPENSES, ...MONTHLY_FEE, categoryIds: ['phoneInternet'] },
  appStore: { ...APP_STORE, yearlyCount: 12, categoryIds: ['appStoreProceeds', ...SALES] },
  secondClient: { ...INCOME, yearlyCount: 12, categoryIds: SALES },
  hosting: { ...EXPENSES, ...MONTHLY_FEE, categoryIds: ['software'] },
  groceries: { ...HOUSEHOLD, yearlyCount: 40, categoryIds: ['groceries'] },
  stationery: { ...EXPENSES, yearlyCount: 10, categoryIds: ['officeSupplies', 'supplies'] },
  mainClient: { ...INCOME, yearlyCount: 12, categoryIds: SALES },
  rail: { ...EXPENSES, yearlyCount: 14, categoryIds: ['transport', 'travel'] },
  taxi: { ...EXPENSES, yearlyCount: 8, categoryIds: ['transport', 'travel'] },
  restaurant: { ...EXPENSES, yearlyCount: 10, categoryIds: ['meals', 'otherExpense'] },
  electronics: { ...EXPENSES, yearlyCount: 3, categoryIds: ['equipment', 'fixedAssets'] },
  hardware: { ...HOUSEHOLD, yearlyCount: 8, categoryIds: ['household'] },
  pharmacy: { ...HEALTH, yearlyCount: 8, categoryIds: ['health'] },
  hotel: { ...EXPENSES, yearlyCount: 1, hasFixedPrice: true, categoryIds: ['travel', 'transport'] },
  roofer: { ...PROPERTY, yearlyCount: 2, categoryIds: ['repairs'] },
  energy: { ...PROPERTY, ...MONTHLY_FEE, categoryIds: ['utilities', 'operatingCosts'] },
};

export const DEMO_INBOX: [businessType: BusinessTypeName, ageInDays: number][] = [
  ['stationery', 2],
  ['hardware', 3],
  ['roofer', 6],
  ['energy', 8],
  ['taxi', 10],
];
