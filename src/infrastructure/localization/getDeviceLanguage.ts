import { getLocales } from 'expo-localization';

import { type Language, LANGUAGES } from '@/core/records/fields';

function isSupportedLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

/** Returns the first supported language among the device's preferences, or English. */
export function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find(isSupportedLanguage) ?? 'en';
}
