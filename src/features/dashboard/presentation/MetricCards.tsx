import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { MetricCard } from '@/components/cards/MetricCard';
import { DIRECTION_ICONS } from '@/components/icons/iconNames';
import { Column } from '@/components/layout/Column';
import { EqualColumns } from '@/components/layout/EqualColumns';
import type { Figure } from '@/core/figureQuery';
import type { IconName } from '@/core/iconName';
import type { MinorUnits } from '@/core/money';
import type { ReportContext } from '@/features/summary/domain/report/reportContext';
import { useOpenFigure } from '@/features/summary/presentation/useOpenFigure';
import { getTaxTerms } from '@/features/tax/domain/taxTerms';
import type { TranslationKey } from '@/infrastructure/localization/translations';
import type { Tone } from '@/infrastructure/theme/colors';
import { SPACING } from '@/infrastructure/theme/metrics';
import { useLayout } from '@/infrastructure/theme/useLayout';

import { listDirectionAmounts } from '../domain/listDirectionAmounts';

/** Three tiles need a window of this width, and hold amounts of up to this character count. */
const MIN_TILE_WINDOW_WIDTH = 360;
const MAX_TILE_AMOUNT_LENGTH = 14;

interface Metric {
  labelKey: TranslationKey;
  icon: IconName;
  tone: Tone;
  amount: MinorUnits;
  figure: Figure;
}

function listMetrics({ totals, scope, taxSettings }: ReportContext): Metric[] {
  const vatType = totals.paidVatType;
  return [
    ...listDirectionAmounts(totals.result).map(({ direction, labelKey, amount }): Metric => ({
      labelKey,
      icon: DIRECTION_ICONS[direction],
      tone: direction === 'income' ? 'success' : 'error',
      amount,
      figure: { type: 'result', direction },
    })),
    {
      labelKey: getTaxTerms(taxSettings, scope).vat[vatType],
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
  const { width } = useWindowDimensions();
  const { translate, formatMoney } = context.localizer;
  const formatAmount = (amount: MinorUnits): string => formatMoney(amount, context.totals.currency);

  const metrics = listMetrics(context);
  const fitsTiles =
    width >= MIN_TILE_WINDOW_WIDTH &&
    metrics.every(({ amount }) => formatAmount(amount).length <= MAX_TILE_AMOUNT_LENGTH);
  // Stacked tiles have the full width.
  const layout = isStacked || (fitsTiles && !isWide) ? 'tile' : 'row';

  const cards = metrics.map(({ labelKey, figure, ...cardProps }) => (
    <MetricCard
      key={cardProps.icon}
      {...cardProps}
      layout={layout}
      label={translate(labelKey)}
      formatAmount={formatAmount}
      onPress={() => openFigure(translate(labelKey), { ...context.scope, figure })}
    />
  ));

  if (layout === 'tile') return <EqualColumns>{cards}</EqualColumns>;
  return (
    <Column gap={SPACING.cardGap} style={isWide && { flexGrow: 1 }}>
      {cards}
    </Column>
  );
}
