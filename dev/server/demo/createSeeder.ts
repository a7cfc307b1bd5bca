import { type CalendarDate, getMonthIndex, getYear } from '@/core/calendarDate';
import type { DeviceSettings } from '@/core/records/deviceSettings';
import type { Folder } from '@/core/records/folder';
import type { Receipt } from '@/core/records/receipt';
import type { ReceiptText } from '@/core/records/receiptText';
import type { Trip } from '@/core/records/trip';
import { updateDeviceSettings } from '@/features/settings/data/deviceSettingsStore';
import type { Services } from '@/infrastructure/services/services';
import { createDeviceMediaStore } from '@/infrastructure/storage/createDeviceMediaStore';
import { type DatabaseChanges, openDatabase } from '@/infrastructure/storage/openDatabase';
import { nodeCrypto } from '@test/fakes/nodeCrypto';

import { attachSampleFile } from './attachSampleFile';
import { createDemoReceipts, type DemoContext } from './createDemoReceipts';
import { createDemoTrips } from './createDemoTrips';
import { saveOnboarding, type SeedOptions } from './saveOnboarding';
import { COUNTRY_SAMPLES } from '../samples/countrySamples';
import type { createSampleFile } from '../samples/createSampleFile';

export interface StoredRecords {
  folders: readonly Folder[];
  receipts: readonly Receipt[];
  trips: readonly Trip[];
}

/** Changes a device's stored data. A running app sees the changes after its next launch. */
export interface Seeder {
  completeOnboarding(options: SeedOptions): Promise<void>;
  /** Completes onboarding and adds the demo records to the existing ones. */
  loadDemoYear(options: SeedOptions): Promise<void>;
  readRecords(): Promise<StoredRecords>;
  saveRecords(changes: DatabaseChanges, deviceSettings: Partial<DeviceSettings>): Promise<void>;
}

/** In the first quarter the demo ends with the previous year, so that Home opens on a full one. */
function getDemoEndDate(today: CalendarDate): CalendarDate {
  return getMonthIndex(today) < 3 ? `${getYear(today) - 1}-12-31` : today;
}

function renameDefaultRentalFolders({ folders, jurisdiction }: DemoContext): Folder[] {
  const { propertyName } = COUNTRY_SAMPLES[jurisdiction.taxCountry];
  return folders
    .filter((folder) => folder.area === 'rental' && folder.updatedAt === 0)
    .map((folder) => ({ ...folder, name: propertyName, updatedAt: 1 }));
}

export function createSeeder(
  { keyValueStorage, fileSystem }: Pick<Services, 'keyValueStorage' | 'fileSystem'>,
  getSampleFile: typeof createSampleFile,
): Seeder {
  const mediaStore = createDeviceMediaStore({ fileSystem, crypto: nodeCrypto });

  async function storeDemoReceipts(context: DemoContext): Promise<DatabaseChanges> {
    const receipts: Receipt[] = [];
    const receiptTexts: ReceiptText[] = [];
    for (const demoReceipt of createDemoReceipts(context)) {
      // Rent has no receipt.
      if (demoReceipt.sample.businessType === 'tenant') {
        receipts.push({ ...demoReceipt.receipt, documentNumber: null });
        continue;
      }
      const file = await getSampleFile(demoReceipt.sample);
      await fileSystem.writeBytes(mediaStore.getFileUri(file.fileHash), file.bytes);
      const { receipt, receiptText } = attachSampleFile(demoReceipt, file);
      receipts.push(receipt);
      receiptTexts.push(receiptText);
    }
    return { receipts, receiptTexts };
  }

  return {
    async completeOnboarding(options) {
      await saveOnboarding(await openDatabase(keyValueStorage), options);
    },

    async loadDemoYear(options) {
      const database = await openDatabase(keyValueStorage);
      const onboardingContext = await saveOnboarding(database, options);
      const context = { ...onboardingContext, today: getDemoEndDate(options.today) };
      const receiptChanges = await storeDemoReceipts(context);
      await database.saveChanges(() => ({
        ...receiptChanges,
        folders: renameDefaultRentalFolders(context),
        trips: createDemoTrips(context),
      }));
    },

    async readRecords() {
      const { folders, receipts, trips } = await openDatabase(keyValueStorage);
      return {
        folders: folders.getRecords(),
        receipts: receipts.getRecords(),
        trips: trips.getRecords(),
      };
    },

    async saveRecords(changes, deviceSettings) {
      const database = await openDatabase(keyValueStorage);
      await database.saveChanges(() => changes);
      await updateDeviceSettings(database, deviceSettings);
    },
  };
}
