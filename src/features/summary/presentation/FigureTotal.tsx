import type { ReactElement } from 'react';

import { TotalCard } from '@/components/cards/TotalCard';
import { Banner } from '@/components/feedback/Banner';
import type { Figure, FigureQuery } from '@/core/figureQuery';
import { joinLabels } from '@/core/joinLabels';
import { getTaxNameKey } from '@/features/tax/domain/getTaxNameKey';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { useExcludedNote } from './useExcludedNote';
import type { FigureSource } from '../domain/figureSource';
import { type FigureReceipt, listFigureReceipts } from '../domain/listFigureReceipts';
import { sumFigureReceipts } from '../domain/sumFigureReceipts';

const VAT_NOTES: Partial<Record<Figure['type'], 'included' | 'excluded'>> = {
  result: 'included',
  resultWithoutVat: 'excluded',
};

interface FigureTotalProps {
  source: FigureSource;
  query: FigureQuery;
  entries: readonly FigureReceipt[];
}

/** Shows the sum of `entries`, or the reason why they add no amount. */
export function FigureTotal({ source, query, entries }: FigureTotalProps): ReactElement | null {
  const { translate, formatMoney } = useLocalizer();
  const excludedEntries = listFigureReceipts(source, { ...query, figure: { type: 'excluded' } });
  const excludedNote = useExcludedNote(query, excludedEntries.length);
  const { taxSettings } = source;
  const { type } = query.figure;
  const count = entries.length;

  if (type === 'excluded' || type === 'vatInOtherPeriod') {
    return <Banner message={translate(`tax.report.notices.${type}`, { count })} />;
  }

  const total = sumFigureReceipts(entries, query.figure);
  if (total === null) return null;

  const vatNote = VAT_NOTES[type];
  return (
    <TotalCard
      label={joinLabels(
        translate('common.receiptCount', { count }),
        vatNote ? translate(getTaxNameKey(taxSettings, vatNote)) : null,
      )}
      amount={total}
      formatAmount={(amount) => formatMoney(amount, taxSettings.baseCurrency)}
      note={excludedNote}
    />
  );
}
