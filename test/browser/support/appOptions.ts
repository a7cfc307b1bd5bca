import type { ViewportSize } from '@playwright/test';

import type { CalendarDate } from '@/core/calendarDate';
import type { DeviceSettings } from '@/core/records/deviceSettings';
import type { Language, TaxCountry } from '@/core/records/fields';
import type { RuRegime } from '@/core/records/taxSetting';
import type { DatabaseChanges } from '@/infrastructure/storage/openDatabase';

import type { StoredRecords } from '../../../dev/server/demo/createSeeder';
import type { Switches } from '../../../dev/switches';
import type { ViewportName } from '../../../dev/viewports';

export interface AppOptions {
  seed: 'none' | 'onboarded' | 'demo';
  taxCountry: TaxCountry;
  ruRegime?: RuRegime;
  chargesVat?: boolean;
  /** The app's clock starts at noon on this day. */
  today: CalendarDate;
  /** The language of the device. */
  language: Language;
  colorScheme: 'light' | 'dark';
  viewport: ViewportName | ViewportSize;
  deviceScaleFactor: number;
  fontScale: number;
  isMotionReduced: boolean;
  isPro: boolean;
  /** Gives the seeded records long names and large amounts. */
  hasExtremeValues: boolean;
  switches: Partial<Switches>;
  deviceSettings: Partial<DeviceSettings>;
  /** Returns the records to add to, or replace in, the seeded ones. */
  createRecords(seededRecords: StoredRecords): DatabaseChanges;
}

export const DEFAULT_APP_OPTIONS: AppOptions = {
  seed: 'onboarded',
  taxCountry: 'DE',
  today: '2026-12-18',
  language: 'en',
  colorScheme: 'light',
  viewport: 'phone',
  deviceScaleFactor: 1,
  fontScale: 1,
  isMotionReduced: false,
  isPro: false,
  hasExtremeValues: false,
  switches: {},
  deviceSettings: {},
  createRecords: () => ({}),
};
