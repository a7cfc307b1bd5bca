import { joinLabels } from '@/core/joinLabels';
import type { Direction } from '@/core/records/fields';
import type { Receipt } from '@/core/records/receipt';
import { sumVatAmounts } from '@/features/receipts/domain/vatLines';
import { getTaxNameKey } from '@/features/tax/domain/getTaxNameKey';

import { formatPrintedTotal, listReceiptDetails } from './receiptDetails';
import type { ReportTable, TableColumn } from './reportTable';
import { type ExportEntry, getFolderName } from '../exportContent';
import { type ExportContext, listWarnings } from '../exportContext';

type EntryColumn = TableColumn<ExportEntry>;

function getMerchantName({ getText }: ExportContext, receipt: Receipt): string {
  return receipt.merchant ?? getText('receipts.untitled');
}

function listLeadingColumns({ getText }: ExportContext): EntryColumn[] {
  return [
    {
      title: getText('dataExport.columns.number'),
      width: 32,
      isNumeric: true,
      getText: (entry) => String(entry.number),
    },
    {
      title: getText('dataExport.columns.date'),
      width: 68,
      getText: ({ receipt }) => receipt.date,
    },
  ];
}

export function createReceiptTable(context: ExportContext): ReportTable<ExportEntry> {
  const { getText, localizer, source, totals } = context;
  const formatAmount = (amount: number): string => localizer.formatMoney(amount, totals.currency);

  function formatVat({ breakdown }: ExportEntry): string | null {
    const lines = Object.values(breakdown?.vatLines ?? {}).flat();
    return lines.length > 0 ? formatAmount(sumVatAmounts(lines)) : null;
  }

  function createAmountColumn(title: string, direction: Direction): EntryColumn {
    return {
      title,
      width: 74,
      isNumeric: true,
      getText: ({ receipt, breakdown }) => {
        const amount = breakdown?.amount ?? null;
        return amount !== null && receipt.direction === direction ? formatAmount(amount) : null;
      },
    };
  }

  const { income, expenses } = totals.result;
  return {
    columns: [
      ...listLeadingColumns(context),
      {
        title: getText('dataExport.columns.merchant'),
        getText: ({ receipt }) =>
          joinLabels(getMerchantName(context, receipt), receipt.documentNumber),
        listDetails: (entry) => listReceiptDetails(context, entry),
        listWarnings: (entry) => listWarnings(context, entry),
      },
      {
        title: getText(getTaxNameKey(source.taxSettings, 'name')),
        width: 62,
        isNumeric: true,
        getText: formatVat,
      },
      createAmountColumn(getText('tax.terms.income'), 'income'),
      createAmountColumn(getText('tax.terms.expenses'), 'expense'),
    ],
    items: context.entries,
    totalRows: [
      ['', '', getText('tax.report.total'), '', formatAmount(income), formatAmount(expenses)],
    ],
  };
}

/** Lists the receipts that are missing from the totals or whose file is missing. */
export function createProblemTable(context: ExportContext): ReportTable<ExportEntry> {
  const { getText, localizer, entries, fileProblems } = context;
  return {
    columns: [
      ...listLeadingColumns(context),
      {
        title: getText('dataExport.columns.merchant'),
        getText: ({ receipt }) => getMerchantName(context, receipt),
        listDetails: ({ receipt }) => [getFolderName(context, receipt)],
      },
      {
        title: getText('dataExport.columns.remarks'),
        width: 170,
        listWarnings: (entry) => listWarnings(context, entry),
      },
      {
        title: getText('dataExport.columns.total'),
        width: 80,
        isNumeric: true,
        getText: ({ receipt }) => formatPrintedTotal(receipt, localizer),
      },
    ],
    items: entries.filter((entry) => entry.exclusionReason !== null || fileProblems.has(entry)),
    totalRows: [],
  };
}
