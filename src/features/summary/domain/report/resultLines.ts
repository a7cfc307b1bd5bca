import { getTaxNameKey } from '@/features/tax/domain/getTaxNameKey';
import { getTaxScheme } from '@/features/tax/domain/taxScheme';
import { getTaxTerms } from '@/features/tax/domain/taxTerms';

import { createLine, createPlainLabel, type ReportContext } from './reportContext';
import type { AmountSection, SummaryLine, SummaryReport } from './summaryReport';

interface ResultLines {
  /** `incl. VAT` or `without VAT`. */
  vatNote: string;
  income: SummaryLine;
  expenses: SummaryLine;
  net: SummaryLine;
}

function createResultLines(context: ReportContext, isWithoutVat: boolean): ResultLines {
  const { totals, scope, taxSettings, localizer } = context;
  const type = isWithoutVat ? 'resultWithoutVat' : 'result';
  const balance = totals[type] ?? totals.result;
  const terms = getTaxTerms(taxSettings, isWithoutVat ? { ...scope, area: 'business' } : scope);

  return {
    vatNote: localizer.translate(
      getTaxNameKey(taxSettings, isWithoutVat ? 'excluded' : 'included'),
    ),
    income: createLine(context, {
      labelKey: terms.income,
      icon: 'arrow-bottom-left',
      amount: balance.income,
      figure: { type, direction: 'income' },
    }),
    expenses: createLine(context, {
      labelKey: terms.expenses,
      icon: 'arrow-top-right',
      amount: balance.expenses,
      figure: { type, direction: 'expense' },
    }),
    net: createLine(context, {
      labelKey: isWithoutVat ? terms.netWithoutVat : terms.net,
      icon: 'equal',
      amount: balance.net,
      figure: { type },
    }),
  };
}

/** The result of a business that charges VAT is its profit without VAT. */
function isHeadlineWithoutVat({ totals, scope }: ReportContext): boolean {
  return scope.area === 'business' && totals.resultWithoutVat !== null;
}

/** Russia's professional income tax applies to income, whatever the expenses. */
function isHeadlineIncome({ scope, taxSettings }: ReportContext): boolean {
  return scope.area === 'business' && getTaxScheme(taxSettings.jurisdiction) === 'RU-npd';
}

export function createHeadline(
  context: ReportContext,
): Pick<SummaryReport, 'result' | 'resultDetails'> {
  const { totals, scope, taxSettings } = context;
  const { vatNote, income, expenses, net } = createResultLines(
    context,
    isHeadlineWithoutVat(context),
  );
  const vatType = totals.paidVatType;
  const paidVat = createLine(context, {
    labelKey: getTaxTerms(taxSettings, scope).vat[vatType],
    icon: 'percent-outline',
    amount: totals.vat[vatType].vatAmount,
    figure: { type: 'vat', vatType },
  });

  if (isHeadlineIncome(context)) return { result: income, resultDetails: [expenses, net] };
  return {
    result: { ...net, label: { ...net.label, text: `${net.label.text}, ${vatNote}` } },
    resultDetails: [income, expenses, paidVat],
  };
}

/** A business that charges VAT has two results. Returns the one that is not the headline. */
export function listSecondResultSections(context: ReportContext): AmountSection[] {
  const { totals, localizer } = context;
  const isWithoutVat = !isHeadlineWithoutVat(context);
  const balance = isWithoutVat ? totals.resultWithoutVat : totals.result;
  if (balance === null || balance.receiptCount === 0) return [];

  const { vatNote, income, expenses, net } = createResultLines(context, isWithoutVat);
  const title = createPlainLabel(`${localizer.translate('common.areas.business')}, ${vatNote}`);
  return [{ kind: 'amounts', id: 'secondResult', title, lines: [income, expenses, net] }];
}
