import { FILE_FORMATS } from '@/core/fileFormats';
import { updateDeviceSettings } from '@/features/settings/data/deviceSettingsStore';
import type { AppServices } from '@/infrastructure/services/appServices';

import type { CreatedBackup } from './createBackup';

/** The share sheet does not report whether the file was saved, so offering it counts as a backup. */
export async function shareBackup(
  { database, shareSheet }: AppServices,
  { uri, createdAt }: CreatedBackup,
): Promise<void> {
  await shareSheet.shareFile(uri, FILE_FORMATS.zip.mimeType);
  await updateDeviceSettings(database, { lastBackupAt: createdAt });
}
