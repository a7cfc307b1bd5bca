import { useTaxSettings } from '@/features/settings/presentation/useTaxSettings';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { createTermTranslator, type TranslateTerm } from '../data/createTermTranslator';

export function useTermTranslator(): TranslateTerm {
  const { translate } = useLocalizer();
  const { jurisdiction } = useTaxSettings();
  return createTermTranslator(translate, jurisdiction.taxCountry);
}
