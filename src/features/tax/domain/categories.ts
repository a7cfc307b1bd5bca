import type { IconName } from '@/core/iconName';
import type { Direction } from '@/core/records/fields';
import type { TranslationKey } from '@/infrastructure/localization/translations';

/**
 * `outsideResult` is neither income nor an expense, such as a deposit. `vatSettlement` is a payment
 * to or from the tax office, which counts only in the figures that include VAT.
 */
type CategoryTreatment = 'counted' | 'outsideResult' | 'vatSettlement';

interface CategoryDefinition {
  direction: Direction;
  icon: IconName;
  /** The default is `counted`. */
  treatment?: CategoryTreatment;
}

/** Receipts store these ids, so an id is never renamed or removed. All countries share them. */
const CATEGORY_DEFINITIONS = {
  sales: { direction: 'income', icon: 'cash-plus' },
  appStoreProceeds: { direction: 'income', icon: 'cellphone-arrow-down' },
  incomeFromIndividuals: { direction: 'income', icon: 'account-outline' },
  incomeFromBusinesses: { direction: 'income', icon: 'domain' },
  salary: { direction: 'income', icon: 'wallet-outline' },
  rent: { direction: 'income', icon: 'key-outline' },
  serviceCharges: { direction: 'income', icon: 'water-pump' },
  royalties: { direction: 'income', icon: 'copyright' },
  otherIncome: { direction: 'income', icon: 'cash-multiple' },
  vatRefund: { direction: 'income', icon: 'bank-transfer-out', treatment: 'vatSettlement' },
  depositReceived: { direction: 'income', icon: 'safe', treatment: 'outsideResult' },
  loanReceived: { direction: 'income', icon: 'bank-plus', treatment: 'outsideResult' },

  goods: { direction: 'expense', icon: 'package-variant-closed' },
  supplies: { direction: 'expense', icon: 'toolbox-outline' },
  subcontractors: { direction: 'expense', icon: 'account-hard-hat-outline' },
  wages: { direction: 'expense', icon: 'account-group-outline' },
  employeeBenefits: { direction: 'expense', icon: 'account-heart-outline' },
  pensionPlans: { direction: 'expense', icon: 'piggy-bank-outline' },
  socialContributions: { direction: 'expense', icon: 'shield-account-outline' },
  equipment: { direction: 'expense', icon: 'monitor' },
  fixedAssets: { direction: 'expense', icon: 'factory' },
  depreciation: { direction: 'expense', icon: 'chart-line-variant' },
  workspace: { direction: 'expense', icon: 'desk' },
  homeOffice: { direction: 'expense', icon: 'home-account' },
  utilities: { direction: 'expense', icon: 'lightning-bolt-outline' },
  phoneInternet: { direction: 'expense', icon: 'wifi' },
  software: { direction: 'expense', icon: 'cloud-outline' },
  officeSupplies: { direction: 'expense', icon: 'paperclip' },
  postage: { direction: 'expense', icon: 'email-outline' },
  advertising: { direction: 'expense', icon: 'bullhorn-outline' },
  commissions: { direction: 'expense', icon: 'handshake-outline' },
  travel: { direction: 'expense', icon: 'bed-outline' },
  transport: { direction: 'expense', icon: 'train' },
  vehicle: { direction: 'expense', icon: 'car-outline' },
  meals: { direction: 'expense', icon: 'silverware-fork-knife' },
  perDiem: { direction: 'expense', icon: 'food-takeout-box-outline' },
  gifts: { direction: 'expense', icon: 'gift-outline' },
  training: { direction: 'expense', icon: 'school-outline' },
  professionalServices: { direction: 'expense', icon: 'scale-balance' },
  insurance: { direction: 'expense', icon: 'shield-check-outline' },
  dues: { direction: 'expense', icon: 'card-account-details-outline' },
  taxesAndLicenses: { direction: 'expense', icon: 'file-certificate-outline' },
  loanInterest: { direction: 'expense', icon: 'percent-outline' },
  bankFees: { direction: 'expense', icon: 'bank-outline' },

  repairs: { direction: 'expense', icon: 'wrench-outline' },
  cleaning: { direction: 'expense', icon: 'broom' },
  mortgageInterest: { direction: 'expense', icon: 'home-percent-outline' },
  loanFees: { direction: 'expense', icon: 'file-sign' },
  propertyTax: { direction: 'expense', icon: 'home-city-outline' },
  operatingCosts: { direction: 'expense', icon: 'office-building-cog-outline' },
  management: { direction: 'expense', icon: 'account-tie-outline' },
  legalCosts: { direction: 'expense', icon: 'gavel' },
  badDebts: { direction: 'expense', icon: 'cash-remove' },

  groceries: { direction: 'expense', icon: 'basket-outline' },
  dining: { direction: 'expense', icon: 'coffee-outline' },
  household: { direction: 'expense', icon: 'sofa-outline' },
  housing: { direction: 'expense', icon: 'home-outline' },
  clothing: { direction: 'expense', icon: 'tshirt-crew-outline' },
  electronics: { direction: 'expense', icon: 'cellphone' },
  health: { direction: 'expense', icon: 'heart-pulse' },
  sports: { direction: 'expense', icon: 'dumbbell' },
  leisure: { direction: 'expense', icon: 'beach' },
  childcare: { direction: 'expense', icon: 'baby-carriage' },
  pets: { direction: 'expense', icon: 'paw-outline' },
  donations: { direction: 'expense', icon: 'hand-heart-outline' },
  tradespeople: { direction: 'expense', icon: 'hammer-wrench' },
  householdServices: { direction: 'expense', icon: 'spray-bottle' },
  householdEmployee: { direction: 'expense', icon: 'account-clock-outline' },
  employmentExpenses: { direction: 'expense', icon: 'briefcase-outline' },
  specialExpenses: { direction: 'expense', icon: 'file-star-outline' },

  otherExpense: { direction: 'expense', icon: 'dots-horizontal' },
  vatPayment: { direction: 'expense', icon: 'bank-transfer-in', treatment: 'vatSettlement' },
  salesTaxPayment: { direction: 'expense', icon: 'bank-transfer-in', treatment: 'vatSettlement' },
  incomeTaxPayment: { direction: 'expense', icon: 'bank-transfer-in', treatment: 'outsideResult' },
  depositReturned: { direction: 'expense', icon: 'safe', treatment: 'outsideResult' },
  loanPrincipal: { direction: 'expense', icon: 'bank-minus', treatment: 'outsideResult' },
  maintenanceReserve: {
    direction: 'expense',
    icon: 'piggy-bank-outline',
    treatment: 'outsideResult',
  },
} satisfies Record<string, CategoryDefinition>;

export type CategoryId = keyof typeof CATEGORY_DEFINITIONS;

export interface Category extends Required<CategoryDefinition> {
  id: CategoryId;
  nameKey: TranslationKey;
}

export function getCategory(id: CategoryId): Category {
  return { id, nameKey: `tax.categories.${id}`, treatment: 'counted', ...CATEGORY_DEFINITIONS[id] };
}

const CATEGORY_IDS = Object.keys(CATEGORY_DEFINITIONS) as CategoryId[];
const CATEGORIES_BY_ID = new Map<string | null, Category>(
  CATEGORY_IDS.map((id) => [id, getCategory(id)]),
);

/** Resolves a stored id of any country. Returns null for an id that this version does not know. */
export function findCategory(id: string | null): Category | null {
  return CATEGORIES_BY_ID.get(id) ?? null;
}
