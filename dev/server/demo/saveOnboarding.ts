import { type CalendarDate, getYear } from '@/core/calendarDate';
import type { Language } from '@/core/records/fields';
import { isActiveRecord } from '@/core/records/syncedRecord';
import type { Jurisdiction } from '@/core/records/taxSetting';
import { listMissingDefaultFolders } from '@/features/folders/domain/defaultFolders';
import { getDeviceSettings } from '@/features/settings/data/deviceSettingsStore';
import { getTaxSettings } from '@/features/settings/data/taxSettingsStore';
import {
  createTaxSettingRecords,
  isChargingVat,
  isOnboarded,
} from '@/features/settings/domain/taxSettings';
import { COUNTRY_PROFILES } from '@/features/tax/domain/countryProfiles';
import { createLocalizer } from '@/infrastructure/localization/createLocalizer';
import type { Database } from '@/infrastructure/storage/openDatabase';

import type { DemoContext } from './createDemoReceipts';

/** The onboarding settings. A device that is already onboarded keeps its own. */
export interface SeedOptions {
  today: CalendarDate;
  deviceLanguage: Language;
  jurisdiction?: Jurisdiction;
  chargesVat?: boolean;
}

function saveTaxSettings(database: Database, options: SeedOptions): Promise<void> {
  const { jurisdiction = getTaxSettings(database).jurisdiction } = options;
  const { currency, hasVatQuestion } = COUNTRY_PROFILES[jurisdiction.taxCountry];
  const { chargesVat = hasVatQuestion } = options;
  return database.saveChanges(() => ({
    taxSettings: createTaxSettingRecords({
      jurisdiction,
      baseCurrency: currency,
      vatPeriods: [{ startYear: getYear(options.today), chargesVat }],
      mileageRates: [],
    }),
  }));
}

export async function saveOnboarding(
  database: Database,
  options: SeedOptions,
): Promise<DemoContext> {
  if (!isOnboarded(database.taxSettings.getRecords())) await saveTaxSettings(database, options);

  const { jurisdiction, vatPeriods } = getTaxSettings(database);
  const language = getDeviceSettings(database).language ?? options.deviceLanguage;
  const { translate } = createLocalizer(language, jurisdiction.taxCountry);
  await database.saveChanges(() => ({
    folders: listMissingDefaultFolders(database.folders.getRecords(), jurisdiction, translate),
  }));

  return {
    jurisdiction,
    chargesVat: isChargingVat(vatPeriods, getYear(options.today)),
    folders: database.folders.getRecords().filter(isActiveRecord),
    today: options.today,
  };
}
