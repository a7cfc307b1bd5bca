import { convertToLocalDate } from '@/core/calendarDate';

import type { AppOptions } from './appOptions';
import { createExtremeRecords } from './createExtremeRecords';
import { getDemoJurisdiction } from '../../../dev/getDemoJurisdiction';
import type { ConnectService } from '../../../dev/protocol';
import { STAND_IN_STATE_KEY, type StandInState } from '../../../dev/switches';

async function seedStandIns(connectService: ConnectService, options: AppOptions): Promise<void> {
  const state: Partial<StandInState> = {
    clockOffsetMs: convertToLocalDate(options.today).setHours(12) - Date.now(),
    store: options.isPro ? 'owned' : 'notOwned',
    ...options.switches,
  };
  await connectService('standInRows').multiSet([[STAND_IN_STATE_KEY, JSON.stringify(state)]]);
}

async function seedRecords(connectService: ConnectService, options: AppOptions): Promise<void> {
  const seeder = connectService('seeder');
  const seedOptions = {
    today: options.today,
    deviceLanguage: options.language,
    jurisdiction: getDemoJurisdiction(options.taxCountry, options.ruRegime),
    chargesVat: options.chargesVat,
  };
  if (options.seed === 'onboarded') await seeder.completeOnboarding(seedOptions);
  if (options.seed === 'demo') await seeder.loadDemoYear(seedOptions);
  if (options.hasExtremeValues) {
    await seeder.saveRecords(createExtremeRecords(await seeder.readRecords()), {});
  }
  await seeder.saveRecords(options.createRecords(await seeder.readRecords()), {
    proOwned: options.isPro,
    ...options.deviceSettings,
  });
}

export async function seedDevice(
  connectService: ConnectService,
  options: AppOptions,
): Promise<void> {
  await seedStandIns(connectService, options);
  await seedRecords(connectService, options);
}
