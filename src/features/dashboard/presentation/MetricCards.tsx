import type { ReactElement } from 'react';

import { MetricCard } from '@/components/cards/MetricCard';
import { DIRECTION_ICONS } from '@/components/icons/iconNames';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import type { Figure } from '@/core/figureQuery';
import type { IconName } from '@/core/iconName';
import type { MinorUnits } from '@/core/money';
import type { ReportContext } from '@/features/summary/domain/report/reportContext';
import { useOpenFigure } from '@/features/summary/presentation/useOpenFigure';
import { getTaxTerms } from '@/features/tax/domain/taxTerms';
import type { Tone } from '@/infrastructure/theme/colors';
import { SPACING } from '@/infrastructure/theme/metrics';
import { useIsNarrow } from '@/infrastructure/theme/useIsNarrow';
import { useLayout } from '@/infrastructure/theme/useLayout';

import { listDirectionAmounts } from '../domain/listDirectionAmounts';

/** The character count of the longest amount that fits a tile. */
const MAX_TILE_AMOUNT_LENGTH = 14;

/** With a longer label or amount, the tiles are sized by their content instead of equally. */
const MAX_SHORT_TEXT_LENGTH = 11;

interface Metric {
  label: string;
  icon: IconName;
  tone: Tone;
  amount: MinorUnits;
  figure: Figure;
}

function listMetrics({ totals, scope, taxSettings, localizer }: ReportContext): Metric[] {
  const vatType = totals.paidVatType;
  return [
    ...listDirectionAmounts(totals.result).map(({ direction, labelKey, amount }): Metric => ({
      label: localizer.translate(labelKey),
      icon: DIRECTION_ICONS[direction],
      tone: direction === 'income' ? 'success' : 'error',
      amount,
      figure: { type: 'result', direction },
    })),
    {
      label: localizer.translate(getTaxTerms(taxSettings, scope).vat[vatType]),
      icon: 'percent-outline',
      tone: 'accent',
      amount: totals.vat[vatType].vatAmount,
      figure: { type: 'vat', vatType },
    },
  ];
}

export function MetricCards({ context }: { context: ReportContext }): ReactElement {
  const openFigure = useOpenFigure();
  const { isWide, isStacked } = useLayout();
  const isNarrow = useIsNarrow();
  const formatAmount = (amount: MinorUnits): string =>
    context.localizer.formatMoney(amount, context.totals.currency);

  const metrics = listMetrics(context);
  const maxAmountLength = Math.max(...metrics.map(({ amount }) => formatAmount(amount).length));
  const isSideBySide =
    !isWide && !isNarrow && !isStacked && maxAmountLength <= MAX_TILE_AMOUNT_LENGTH;

  function renderCard({ figure, ...cardProps }: Metric): ReactElement {
    return (
      <MetricCard
        key={cardProps.icon}
        {...cardProps}
        layout={isSideBySide || isStacked ? 'tile' : 'row'}
        formatAmount={formatAmount}
        sizingLength={maxAmountLength}
        onPress={() => openFigure(cardProps.label, { ...context.scope, figure })}
      />
    );
  }

  if (!isSideBySide) {
    return (
      <Column gap={SPACING.cardGap} style={isWide && !isStacked && { flexGrow: 1 }}>
        {metrics.map(renderCard)}
      </Column>
    );
  }

  const maxTextLength = Math.max(maxAmountLength, ...metrics.map(({ label }) => label.length));
  const flexBasis = maxTextLength > MAX_SHORT_TEXT_LENGTH ? 'auto' : 0;

  return (
    <Row gap={SPACING.cardGap} align="stretch">
      {metrics.map((metric) => (
        <Column key={metric.icon} style={{ flexBasis, flexGrow: 1, flexShrink: 1 }}>
          {renderCard(metric)}
        </Column>
      ))}
    </Row>
  );
}
