import { DEVICE_SETTINGS_ID, type DeviceSettings } from '@/core/records/deviceSettings';
import type { Database } from '@/infrastructure/storage/openDatabase';

const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  id: DEVICE_SETTINGS_ID,
  language: null,
  theme: 'navy',
  colorScheme: 'system',
  lockEnabled: false,
  proOwned: false,
  syncMode: 'off',
  nasUrl: null,
  lastSyncAt: null,
  lastBackupAt: null,
};

export function getDeviceSettings(database: Database): DeviceSettings {
  return database.deviceSettings.getRecord(DEVICE_SETTINGS_ID) ?? DEFAULT_DEVICE_SETTINGS;
}

export function updateDeviceSettings(
  database: Database,
  changes: Partial<DeviceSettings>,
): Promise<void> {
  return database.saveChanges(() => ({
    deviceSettings: [{ ...getDeviceSettings(database), ...changes }],
  }));
}
