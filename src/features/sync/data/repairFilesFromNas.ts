import { runSteps, throwIfAborted } from '@/core/taskControl';
import { getDeviceSettings } from '@/features/settings/data/deviceSettingsStore';
import type { AppServices } from '@/infrastructure/services/appServices';

import { downloadFile } from './engine/fileTransfers';
import { connectStoredNas } from './setup/connectStoredNas';
import { getPauseCause } from './syncFailures';
import type { SyncPauseCause } from '../domain/syncState';

export interface NasRepairResult {
  repairedHashes: string[];
  /** The failure that ended the repair before its last file. */
  failureCause: SyncPauseCause | null;
}

/** If NAS sync is on, overwrites each damaged file of which the NAS has an intact copy. */
export async function repairFilesFromNas(
  services: AppServices,
  damagedHashes: readonly string[],
  signal: AbortSignal,
): Promise<NasRepairResult> {
  const { syncMode, proOwned } = getDeviceSettings(services.database);
  if (syncMode !== 'nas' || !proOwned || damagedHashes.length === 0) {
    return { repairedHashes: [], failureCause: null };
  }

  const repairedHashes: string[] = [];
  try {
    const nas = await connectStoredNas(services);
    await runSteps(damagedHashes, signal, async (fileHash) => {
      const result = await downloadFile(services, nas.mediaStore, fileHash);
      if (result === 'stored') repairedHashes.push(fileHash);
    });
    return { repairedHashes, failureCause: null };
  } catch (error) {
    throwIfAborted(signal);
    return { repairedHashes, failureCause: getPauseCause(error) };
  }
}
