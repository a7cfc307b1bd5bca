import { useAsyncAction } from '@/components/forms/useAsyncAction';
import type { DeviceSettings } from '@/core/records/deviceSettings';
import { useServices } from '@/infrastructure/services/useServices';

import { updateDeviceSettings } from '../data/deviceSettingsStore';

/** A failed write shows an error toast and leaves the settings unchanged. */
export function useSaveDeviceSettings(): (changes: Partial<DeviceSettings>) => void {
  const { database } = useServices();
  const [saveDeviceSettings] = useAsyncAction((changes: Partial<DeviceSettings>) =>
    updateDeviceSettings(database, changes),
  );
  return saveDeviceSettings;
}
