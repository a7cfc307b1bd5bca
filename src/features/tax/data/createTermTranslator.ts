import type { TaxCountry } from '@/core/records/fields';
import { createLocalizer, type Translate } from '@/infrastructure/localization/createLocalizer';
import type { TranslationKey } from '@/infrastructure/localization/translations';

import { COUNTRY_PROFILES } from '../domain/countryProfiles';

interface TranslatedTerm {
  text: string;
  /** The term in the tax country's language. Null where it equals `text`. */
  nativeText: string | null;
}

export type TranslateTerm = (key: TranslationKey) => TranslatedTerm;

export function createTermTranslator(translate: Translate, taxCountry: TaxCountry): TranslateTerm {
  const nativeLocalizer = createLocalizer(COUNTRY_PROFILES[taxCountry].language, taxCountry);

  return (key) => {
    const text = translate(key);
    const nativeText = nativeLocalizer.translate(key);
    return { text, nativeText: nativeText === text ? null : nativeText };
  };
}
