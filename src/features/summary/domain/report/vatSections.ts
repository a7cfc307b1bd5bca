import type { VatType } from '@/core/figureQuery';
import { getTaxNameKey } from '@/features/tax/domain/getTaxNameKey';
import { getTaxTerms } from '@/features/tax/domain/taxTerms';

import { createLine, createPlainLabel, type ReportContext } from './reportContext';
import type { AmountSection, VatRateSection } from './summaryReport';

export function createVatRateSection(context: ReportContext, vatType: VatType): VatRateSection {
  const { totals, scope, taxSettings, translateTerm } = context;
  const { translate, formatPercent } = context.localizer;
  const { rates, ...totalAmounts } = totals.vat[vatType];

  return {
    kind: 'vatRates',
    id: `vat.${vatType}`,
    title: translateTerm(getTaxTerms(taxSettings, scope).vat[vatType]),
    currency: totals.currency,
    columnTitles: {
      rate: translate('tax.report.rate'),
      net: translate('tax.report.net'),
      vat: translate(getTaxNameKey(taxSettings, 'name')),
      gross: translate('tax.report.gross'),
    },
    lines: rates.map(({ vatRate, ...amounts }) => ({
      ...amounts,
      label: vatRate === null ? translate('tax.report.noRate') : formatPercent(vatRate),
      query: { ...scope, figure: { type: 'vat', vatType, vatRate } },
    })),
    totalLine: {
      ...totalAmounts,
      label: translate('tax.report.total'),
      query: { ...scope, figure: { type: 'vat', vatType } },
    },
  };
}

export function listVatPayableSections(context: ReportContext): AmountSection[] {
  const { totals, scope, taxSettings } = context;
  const { translate } = context.localizer;
  const terms = getTaxTerms(taxSettings, scope);
  const vatLines = (['collected', 'input'] as const)
    .filter((vatType) => totals.vat[vatType].rates.length > 0)
    .map((vatType) =>
      createLine(context, {
        labelKey: terms.vat[vatType],
        icon: 'percent-outline',
        amount: totals.vat[vatType].vatAmount,
        figure: { type: 'vat', vatType },
      }),
    );
  if (totals.vatPayable === null || vatLines.length === 0) return [];

  const payableLine = createLine(context, {
    labelKey: getTaxNameKey(taxSettings, 'payable'),
    detail: translate('tax.report.beforePayments'),
    icon: 'bank-outline',
    amount: totals.vatPayable,
    figure: null,
  });
  const title = createPlainLabel(translate(getTaxNameKey(taxSettings, 'name')));
  return [{ kind: 'amounts', id: 'vatPayable', title, lines: [...vatLines, payableLine] }];
}
