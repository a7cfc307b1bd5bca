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
const MAX_TILE_AMOUNT_LENGTHS = { phone: 11, tablet: 16 };

/** With a longer label, the tiles are sized by their content, and that label may wrap. */
const MAX_SHORT_LABEL_LENGTH = 11;
const TILE_STYLE = { flexGrow: 1, maxWidth: '35%' } as const;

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

function hasLongLabel({ label }: Metric): boolean {
  return label.length > MAX_SHORT_LABEL_LENGTH;
}

export function MetricCards({ context }: { context: ReportContext }): ReactElement {
  const openFigure = useOpenFigure();
  const { isTablet, isWide, isStacked } = useLayout();
  const isNarrow = useIsNarrow();
  const formatAmount = (amount: MinorUnits): string =>
    context.localizer.formatMoney(amount, context.totals.currency);

  const metrics = listMetrics(context);
  const maxAmountLength = Math.max(...metrics.map(({ amount }) => formatAmount(amount).length));
  const maxTileAmountLength = MAX_TILE_AMOUNT_LENGTHS[isTablet ? 'tablet' : 'phone'];
  const isSideBySide = !isWide && !isNarrow && !isStacked && maxAmountLength <= maxTileAmountLength;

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

  const flexBasis = metrics.some(hasLongLabel) ? 'auto' : 0;

  return (
    <Row gap={SPACING.cardGap} align="stretch">
      {metrics.map((metric) => (
        <Column
          key={metric.icon}
          style={[TILE_STYLE, { flexBasis, flexShrink: hasLongLabel(metric) ? 1 : 0 }]}
        >
          {renderCard(metric)}
        </Column>
      ))}
    </Row>
  );
}
