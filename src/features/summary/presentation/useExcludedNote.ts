import type { LabeledAction } from '@/components/buttons/LinkButton';
import type { FigureScope } from '@/core/figureQuery';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { useOpenFigure } from './useOpenFigure';

/** Returns the `TotalCard` note that links to the receipts missing from the totals of `scope`. */
export function useExcludedNote(
  scope: FigureScope,
  excludedCount: number,
): LabeledAction | undefined {
  const { translate } = useLocalizer();
  const openFigure = useOpenFigure();

  if (excludedCount === 0) return undefined;
  return {
    label: translate('summary.excluded.count', { count: excludedCount }),
    onPress: () =>
      openFigure(translate('summary.excluded.title'), { ...scope, figure: { type: 'excluded' } }),
  };
}
