import { getLocales } from 'expo-localization';

/** Returns the ISO 3166-1 alpha-2 code of the device's region setting, if it has one. */
export function getDeviceRegion(): string | null {
  return getLocales()[0].regionCode;
}
