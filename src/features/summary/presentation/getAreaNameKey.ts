import type { AreaFilter } from '@/core/figureQuery';
import type { TranslationKey } from '@/infrastructure/localization/translations';

export function getAreaNameKey(area: AreaFilter): TranslationKey {
  return area === 'overall' ? 'summary.overall' : `common.areas.${area}`;
}
