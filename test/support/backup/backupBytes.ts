import { createBackup } from '@/features/backup/data/creation/createBackup';
import type { RestorePlan } from '@/features/backup/data/restore/planRestore';
import { restoreBackup, type RestoreResult } from '@/features/backup/data/restore/restoreBackup';
import type { AppServices } from '@/infrastructure/services/appServices';

import { createPickedFile } from '../../factories/createPickedFile';
import { createTaskControl } from '../../factories/createTaskControl';

export async function createBackupBytes(services: AppServices): Promise<Uint8Array> {
  const { uri } = await createBackup(services, createTaskControl());
  return services.fileSystem.readBytes(uri);
}

export async function restoreBackupBytes(
  services: AppServices,
  bytes: Uint8Array,
  confirmPlan: (plan: RestorePlan) => Promise<boolean> = async () => true,
): Promise<RestoreResult> {
  const archive = await createPickedFile(services, 'backup.zip', bytes);
  return restoreBackup(services, { archive, confirmPlan }, createTaskControl());
}
