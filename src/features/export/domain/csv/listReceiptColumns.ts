import compact from 'lodash/compact';

import type { Receipt } from '@/core/records/receipt';
import { sumVatAmounts } from '@/features/receipts/domain/vatLines';
import { findCategory } from '@/features/tax/domain/categories';
import { getTaxNameKey } from '@/features/tax/domain/getTaxNameKey';
import type { TranslationKey } from '@/infrastructure/localization/translations';

import { createCsvColumn, formatCsvAmount } from './csvColumns';
import { listResultColumns, listVatColumns } from './figureColumns';
import type { CsvColumn } from './formatCsv';
import { type ExportEntry, getAppliedRate, getFolderName } from '../exportContent';
import { type ExportContext, getCountingRemark, listWarnings } from '../exportContext';

type EntryColumn = CsvColumn<ExportEntry>;

/** The values as the receipt states them, in its own currency. */
function listRecordColumns(context: ExportContext): EntryColumn[] {
  const { getText, localizer, source } = context;

  function createColumn(
    titleKey: TranslationKey,
    type: EntryColumn['type'],
    getValue: (receipt: Receipt) => string | null,
  ): EntryColumn {
    return createCsvColumn(getText(titleKey), type, ({ receipt }) => getValue(receipt));
  }

  function getCategoryName(receipt: Receipt): string | null {
    const category = findCategory(receipt.category);
    return category && getText(category.nameKey);
  }

  function formatVatRates({ vatLines }: Receipt): string | null {
    const vatRates = compact(vatLines.map((line) => line.vatRate));
    return vatRates.map(localizer.formatPercent).join(' / ') || null;
  }

  return [
    createColumn('dataExport.columns.date', 'date', (receipt) => receipt.date),
    createColumn('dataExport.columns.paymentDate', 'date', (receipt) => receipt.paymentDate),
    createColumn('dataExport.columns.merchant', 'text', (receipt) => receipt.merchant),
    createColumn('dataExport.columns.documentNumber', 'text', (receipt) => receipt.documentNumber),
    createColumn('dataExport.columns.direction', 'text', ({ direction }) =>
      getText(`common.directions.${direction}`),
    ),
    createColumn('dataExport.columns.area', 'text', ({ area }) => getText(`common.areas.${area}`)),
    createColumn('dataExport.columns.folder', 'text', (receipt) => getFolderName(context, receipt)),
    createColumn('dataExport.columns.category', 'text', getCategoryName),
    createColumn('dataExport.columns.note', 'text', (receipt) => receipt.note),
    createColumn('dataExport.columns.currency', 'text', (receipt) => receipt.currency),
    createColumn('dataExport.columns.total', 'number', ({ grossAmount, currency }) =>
      formatCsvAmount(grossAmount, currency),
    ),
    createColumn(getTaxNameKey(source.taxSettings, 'name'), 'number', ({ vatLines, currency }) =>
      formatCsvAmount(vatLines.length > 0 ? sumVatAmounts(vatLines) : null, currency),
    ),
    createColumn('dataExport.columns.vatRates', 'text', formatVatRates),
  ];
}

/** The columns that vary between exports are last, so that the others keep their indexes. */
export function listReceiptColumns(
  context: ExportContext,
  filePaths: ReadonlyMap<ExportEntry, string>,
): EntryColumn[] {
  const { getText, totals } = context;

  function formatRemarks(entry: ExportEntry): string | null {
    const remarks = [...listWarnings(context, entry), getCountingRemark(context, entry)];
    return compact(remarks).join('. ') || null;
  }

  return [
    createCsvColumn(getText('dataExport.columns.number'), 'number', (entry) => `${entry.number}`),
    ...listRecordColumns(context),
    createCsvColumn(getText('dataExport.columns.exchangeRate'), 'number', ({ receipt }) =>
      getAppliedRate(context, receipt),
    ),
    createCsvColumn(getText('dataExport.columns.baseCurrency'), 'text', () => totals.currency),
    ...listResultColumns(context),
    createCsvColumn(
      getText('dataExport.columns.file'),
      'text',
      (entry) => filePaths.get(entry) ?? null,
    ),
    createCsvColumn(getText('dataExport.columns.remarks'), 'text', formatRemarks),
    ...listVatColumns(context),
  ];
}
