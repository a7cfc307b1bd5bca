import type { Language } from './fields';

export const DEVICE_SETTINGS_ID = 'device';

export const THEME_NAMES = ['navy', 'forest', 'violet', 'rose', 'copper', 'graphite'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export const COLOR_SCHEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ColorSchemePreference = (typeof COLOR_SCHEME_PREFERENCES)[number];

export type SyncMode = 'off' | 'cloud' | 'nas';

/** The settings that stay on this device. They never come from outside, so they have no schema. */
export interface DeviceSettings {
  id: typeof DEVICE_SETTINGS_ID;
  /** Null follows the device's language. */
  language: Language | null;
  theme: ThemeName;
  colorScheme: ColorSchemePreference;
  lockEnabled: boolean;
  /** The cached result of the last ownership check. */
  proOwned: boolean;
  syncMode: SyncMode;
  nasUrl: string | null;
  lastSyncAt: number | null;
  lastBackupAt: number | null;
}
