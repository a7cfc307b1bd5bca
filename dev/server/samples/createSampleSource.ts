import { randomUUID } from 'node:crypto';

import type { CalendarDate } from '@/core/calendarDate';
import { FILE_FORMATS } from '@/core/fileFormats';
import { getTaxSettings } from '@/features/settings/data/taxSettingsStore';
import type { PickedFile } from '@/infrastructure/services/captureServices';
import type { Services } from '@/infrastructure/services/services';
import { openDatabase } from '@/infrastructure/storage/openDatabase';

import type { BusinessTypeName } from './businessTypes';
import { createSampleDocument, type SampleDocument } from './createSampleDocument';
import { createSampleFile } from './createSampleFile';
import { drawSample } from './drawSample';

/** Writes sample receipts of the device's tax country to its cache directory. */
export interface SampleSource {
  /** Always a JPEG. */
  createPhoto(businessType: BusinessTypeName, date: CalendarDate): Promise<PickedFile>;
  createFile(businessType: BusinessTypeName, date: CalendarDate): Promise<PickedFile>;
}

export function createSampleSource({
  keyValueStorage,
  fileSystem,
}: Pick<Services, 'keyValueStorage' | 'fileSystem'>): SampleSource {
  async function createSample(
    businessType: BusinessTypeName,
    date: CalendarDate,
  ): Promise<SampleDocument> {
    const { taxCountry } = getTaxSettings(await openDatabase(keyValueStorage)).jurisdiction;
    return createSampleDocument({ businessType, taxCountry, date });
  }

  async function saveFile(name: string, bytes: Uint8Array): Promise<PickedFile> {
    const uri = `${fileSystem.cacheDirectoryUri}samples/${randomUUID()}`;
    await fileSystem.writeBytes(uri, bytes);
    return { uri, name };
  }

  return {
    async createPhoto(businessType, date) {
      const { canvas } = await drawSample(await createSample(businessType, date));
      return saveFile(`${businessType}.jpg`, await canvas.encode('jpeg'));
    },

    async createFile(businessType, date) {
      const { bytes, fileType } = await createSampleFile(await createSample(businessType, date));
      return saveFile(`${businessType}.${FILE_FORMATS[fileType].extension}`, bytes);
    },
  };
}
