import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { useApplicableDetails } from './useApplicableDetails';
import { useFieldValue } from '../form/useFieldValue';

/** Returns a label such as `60% business` for a partly private expense, or else null. */
export function useShareLabel(): string | null {
  const { translate, formatPercent } = useLocalizer();
  const { hasBusinessShare } = useApplicableDetails();
  const sharePercent = Number.parseInt(useFieldValue('businessSharePercent'), 10);

  return hasBusinessShare && sharePercent < 100
    ? translate('editor.detailSummary.share', { percent: formatPercent(sharePercent) })
    : null;
}
