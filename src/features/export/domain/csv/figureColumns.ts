import sumBy from 'lodash/sumBy';

import type { VatType } from '@/core/figureQuery';
import type { DecimalString, MinorUnits } from '@/core/money';
import type { Direction } from '@/core/records/fields';
import type { VatLine } from '@/core/records/receipt';
import { getBusinessPercent } from '@/features/summary/domain/businessShare';
import type { ReceiptBreakdown } from '@/features/summary/domain/calculateBreakdown';
import { getVatRateKey } from '@/features/summary/domain/sumVatByRate';
import { getTaxNameKey } from '@/features/tax/domain/getTaxNameKey';
import { getTaxTerms } from '@/features/tax/domain/taxTerms';

import { createCsvColumn, formatCsvAmount } from './csvColumns';
import type { CsvColumn } from './formatCsv';
import type { ExportEntry } from '../exportContent';
import type { ExportContext } from '../exportContext';

type EntryColumn = CsvColumn<ExportEntry>;
type AmountSelector = (breakdown: ReceiptBreakdown) => MinorUnits | null;

/** The column is in the base currency, and empty for an excluded receipt. */
function createFigureColumn(
  { totals }: ExportContext,
  title: string,
  getAmount: AmountSelector,
): EntryColumn {
  return createCsvColumn(title, 'number', ({ breakdown }) =>
    formatCsvAmount(breakdown && getAmount(breakdown), totals.currency),
  );
}

function selectAmount(field: 'amount' | 'amountWithoutVat', direction: Direction): AmountSelector {
  return (breakdown) => (breakdown.receipt.direction === direction ? breakdown[field] : null);
}

export function listResultColumns(context: ExportContext): EntryColumn[] {
  const { getText } = context;
  return [
    createFigureColumn(context, getText('tax.terms.income'), selectAmount('amount', 'income')),
    createFigureColumn(context, getText('tax.terms.expenses'), selectAmount('amount', 'expense')),
    createCsvColumn(getText('dataExport.columns.businessShare'), 'number', ({ receipt }) =>
      String(getBusinessPercent(receipt)),
    ),
    ...(['businessAmount', 'withholdingAmount', 'outsideResultAmount'] as const).map((field) =>
      createFigureColumn(
        context,
        getText(`dataExport.columns.${field}`),
        (breakdown) => breakdown[field],
      ),
    ),
  ];
}

function listColumnsWithoutVat(context: ExportContext): EntryColumn[] {
  const { getText, source, scope, totals } = context;
  if (totals.resultWithoutVat === null) return [];

  const terms = getTaxTerms(source.taxSettings, { ...scope, area: 'business' });
  const termKeys = { income: terms.income, expense: terms.expenses };
  const vatNote = getText(getTaxNameKey(source.taxSettings, 'excluded'));
  return (['income', 'expense'] as const).map((direction) => {
    const title = `${getText(termKeys[direction])} ${vatNote}`;
    return createFigureColumn(context, title, selectAmount('amountWithoutVat', direction));
  });
}

function listRateColumns(
  context: ExportContext,
  vatType: VatType,
  vatRate: DecimalString | null,
): EntryColumn[] {
  const { getText, localizer, source, scope } = context;
  const vatName = getText(getTaxTerms(source.taxSettings, scope).vat[vatType]);
  const title = vatRate === null ? vatName : `${vatName} ${localizer.formatPercent(vatRate)}`;
  const rateKey = getVatRateKey(vatRate);

  function selectLineSum(getAmount: (line: VatLine) => MinorUnits): AmountSelector {
    return ({ vatLines }) => {
      const lines = vatLines[vatType].filter((line) => getVatRateKey(line.vatRate) === rateKey);
      return lines.length > 0 ? sumBy(lines, getAmount) : null;
    };
  }

  const getNetAmount = selectLineSum((line) => line.grossAmount - line.vatAmount);
  const getVatAmount = selectLineSum((line) => line.vatAmount);
  return [
    createFigureColumn(context, `${getText('tax.report.net')} (${title})`, getNetAmount),
    createFigureColumn(context, title, getVatAmount),
  ];
}

/** Has a net and a VAT column for each VAT type and rate that occurs in the export. */
export function listVatColumns(context: ExportContext): EntryColumn[] {
  const rateColumns = (['collected', 'input', 'other'] as const).flatMap((vatType) =>
    context.totals.vat[vatType].rates.flatMap(({ vatRate }) =>
      listRateColumns(context, vatType, vatRate),
    ),
  );
  return [...listColumnsWithoutVat(context), ...rateColumns];
}
