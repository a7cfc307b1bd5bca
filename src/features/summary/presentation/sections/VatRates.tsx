import type { ReactElement } from 'react';

import { joinLabels } from '@/core/joinLabels';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useIsNarrow } from '@/infrastructure/theme/useIsNarrow';
import { useLayout } from '@/infrastructure/theme/useLayout';

import { VatRateList } from './VatRateList';
import { VatRateTable } from './VatRateTable';
import type { VatRateSection } from '../../domain/report/summaryReport';
import { useOpenFigure } from '../useOpenFigure';

/** The character count of the longest amount that fits a table column on a phone. */
const MAX_CELL_LENGTH = 11;

/** Shows the rates as a table, or as a list where three amounts do not fit side by side. */
export function VatRates({ section }: { section: VatRateSection }): ReactElement {
  const { formatMoney } = useLocalizer();
  const { isStacked, isTablet } = useLayout();
  const isNarrow = useIsNarrow();
  const openFigure = useOpenFigure();
  const cellLength = formatMoney(section.totalLine.grossAmount, section.currency).length;
  const isTableLayout = !isStacked && !isNarrow && (isTablet || cellLength <= MAX_CELL_LENGTH);
  const Layout = isTableLayout ? VatRateTable : VatRateList;

  return (
    <Layout
      section={section}
      onOpenRow={({ label, query }) => openFigure(joinLabels(section.title.text, label), query)}
    />
  );
}
