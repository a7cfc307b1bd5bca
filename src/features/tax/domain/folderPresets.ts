import type { IconName } from '@/core/iconName';
import type { Area, Direction } from '@/core/records/fields';
import type { Folder } from '@/core/records/folder';
import type { Jurisdiction } from '@/core/records/taxSetting';
import type { TranslationKey } from '@/infrastructure/localization/translations';

import { getTaxScheme, type TaxScheme } from './taxScheme';

interface PresetDefinition {
  area: Area;
  icon: IconName;
  defaultDirection?: Direction;
}

const BUSINESS_INCOME = { area: 'business', defaultDirection: 'income' } as const;
const BUSINESS_EXPENSE = { area: 'business', defaultDirection: 'expense' } as const;

/** Folders store these ids, so an id is never renamed or removed. */
const PRESET_DEFINITIONS = {
  deIncome: { ...BUSINESS_INCOME, icon: 'cash-plus' },
  deExpenses: { ...BUSINESS_EXPENSE, icon: 'briefcase-outline' },
  deAppStore: { ...BUSINESS_INCOME, icon: 'cellphone-arrow-down' },
  deHouseholdServices: { area: 'private', icon: 'hammer-wrench' },
  deInsuranceDonations: { area: 'private', icon: 'hand-heart-outline' },
  deProperty: { area: 'rental', icon: 'home-city-outline' },

  esIssuedInvoices: { ...BUSINESS_INCOME, icon: 'cash-plus' },
  esReceivedInvoices: { ...BUSINESS_EXPENSE, icon: 'briefcase-outline' },
  esCapitalGoods: { ...BUSINESS_EXPENSE, icon: 'monitor' },
  esDonations: { area: 'private', icon: 'hand-heart-outline' },
  esProperty: { area: 'rental', icon: 'home-city-outline' },

  usIncome: { ...BUSINESS_INCOME, icon: 'cash-plus' },
  usExpenses: { ...BUSINESS_EXPENSE, icon: 'briefcase-outline' },
  usEquipment: { ...BUSINESS_EXPENSE, icon: 'monitor' },
  usMedical: { area: 'private', icon: 'heart-pulse' },
  usDonations: { area: 'private', icon: 'hand-heart-outline' },
  usProperty: { area: 'rental', icon: 'home-city-outline' },

  ruUsnIncome: { ...BUSINESS_INCOME, icon: 'cash-plus' },
  ruUsnExpenses: { ...BUSINESS_EXPENSE, icon: 'briefcase-outline' },
  ruTaxes: { ...BUSINESS_EXPENSE, icon: 'bank-outline' },
  ruNpdIndividuals: { ...BUSINESS_INCOME, icon: 'account-outline' },
  ruNpdBusinesses: { ...BUSINESS_INCOME, icon: 'domain' },
  ruNpdExpenses: { ...BUSINESS_EXPENSE, icon: 'briefcase-outline' },
  ruHousehold: { area: 'private', icon: 'basket-outline' },
  ruDeductions: { area: 'private', icon: 'cash-refund' },
  ruProperty: { area: 'rental', icon: 'home-city-outline' },
  ruApartment: { area: 'rental', icon: 'home-city-outline' },

  household: { area: 'private', icon: 'basket-outline' },
  health: { area: 'private', icon: 'heart-pulse' },
  warranties: { area: 'private', icon: 'shield-check-outline' },
} satisfies Record<string, PresetDefinition>;

export type FolderPresetId = keyof typeof PRESET_DEFINITIONS;

export interface FolderPreset extends Pick<Folder, 'area' | 'defaultDirection'> {
  id: FolderPresetId;
  icon: IconName;
  nameKey: TranslationKey;
}

const RUSSIAN_PRIVATE_PRESET_IDS: FolderPresetId[] = ['ruHousehold', 'ruDeductions', 'warranties'];

const PRESET_IDS: Record<TaxScheme, FolderPresetId[]> = {
  DE: [
    'deIncome',
    'deExpenses',
    'deAppStore',
    'household',
    'deHouseholdServices',
    'health',
    'deInsuranceDonations',
    'warranties',
    'deProperty',
  ],
  ES: [
    'esIssuedInvoices',
    'esReceivedInvoices',
    'esCapitalGoods',
    'household',
    'health',
    'esDonations',
    'warranties',
    'esProperty',
  ],
  US: [
    'usIncome',
    'usExpenses',
    'usEquipment',
    'household',
    'usMedical',
    'usDonations',
    'warranties',
    'usProperty',
  ],
  'RU-usn': [
    'ruUsnIncome',
    'ruUsnExpenses',
    'ruTaxes',
    ...RUSSIAN_PRIVATE_PRESET_IDS,
    'ruProperty',
  ],
  'RU-npd': [
    'ruNpdIndividuals',
    'ruNpdBusinesses',
    'ruNpdExpenses',
    ...RUSSIAN_PRIVATE_PRESET_IDS,
    'ruApartment',
  ],
  'RU-private': [...RUSSIAN_PRIVATE_PRESET_IDS, 'ruApartment'],
};

function getFolderPreset(id: FolderPresetId): FolderPreset {
  return {
    id,
    nameKey: `tax.folderPresets.${id}`,
    defaultDirection: null,
    ...PRESET_DEFINITIONS[id],
  };
}

function isFolderPresetId(id: string | null): id is FolderPresetId {
  return id !== null && Object.hasOwn(PRESET_DEFINITIONS, id);
}

/** Returns the default folders in display order. */
export function listFolderPresets(jurisdiction: Jurisdiction): FolderPreset[] {
  return PRESET_IDS[getTaxScheme(jurisdiction)].map(getFolderPreset);
}

/** Resolves a stored id of any country. Returns null for an id that this version does not know. */
export function findFolderPreset(id: string | null): FolderPreset | null {
  return isFolderPresetId(id) ? getFolderPreset(id) : null;
}

export function getFolderIcon(folder: Pick<Folder, 'taxPreset' | 'area'>): IconName {
  const defaultIcon = folder.area === 'rental' ? 'home-city-outline' : 'folder-outline';
  return findFolderPreset(folder.taxPreset)?.icon ?? defaultIcon;
}
