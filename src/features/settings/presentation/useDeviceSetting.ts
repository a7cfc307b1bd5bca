import { useStore } from 'zustand';

import type { DeviceSettings } from '@/core/records/deviceSettings';
import { useServices } from '@/infrastructure/services/useServices';

import { getDeviceSettings } from '../data/deviceSettingsStore';

export function useDeviceSetting<TName extends keyof DeviceSettings>(
  name: TName,
): DeviceSettings[TName] {
  const { database } = useServices();
  return useStore(database.deviceSettings.store, () => getDeviceSettings(database)[name]);
}
