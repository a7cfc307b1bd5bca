import { joinLabels } from '@/core/joinLabels';
import type {
  SummaryLabel,
  SummaryLine,
  SummarySection,
  VatRateSection,
  VatRow,
} from '@/features/summary/domain/report/summaryReport';
import type { Localizer } from '@/infrastructure/localization/createLocalizer';

import type { ReportTable, TableColumn } from './reportTable';

const VAT_COLUMN_NAMES = ['net', 'vat', 'gross'] as const;

export function formatLabel({ text, nativeText }: SummaryLabel): string {
  return joinLabels(text, nativeText);
}

export function createLineTable(
  section: Exclude<SummarySection, VatRateSection>,
  { formatMoney, formatSignedMoney }: Localizer,
): ReportTable<SummaryLine> {
  const formatAmount = section.kind === 'folders' ? formatSignedMoney : formatMoney;
  return {
    columns: [
      { title: formatLabel(section.title), getText: (line) => formatLabel(line.label) },
      { title: '', width: 140, isNumeric: true, listDetails: (line) => [line.detail] },
      {
        title: section.amountNote ?? '',
        width: 90,
        isNumeric: true,
        getText: (line) => formatAmount(line.amount, line.currency),
      },
    ],
    items: section.lines,
    totalRows: [],
  };
}

export function createVatTable(
  { title, columnTitles, lines, totalLine, currency }: VatRateSection,
  { formatMoney }: Localizer,
): ReportTable<VatRow> {
  const amountColumns = VAT_COLUMN_NAMES.map<TableColumn<VatRow>>((name) => ({
    title: columnTitles[name],
    width: 90,
    isNumeric: true,
    getText: (row) => formatMoney(row[`${name}Amount`], currency),
  }));
  const totalAmounts = VAT_COLUMN_NAMES.map((name) =>
    formatMoney(totalLine[`${name}Amount`], currency),
  );

  return {
    columns: [{ title: formatLabel(title), getText: (row) => row.label }, ...amountColumns],
    items: lines,
    totalRows: [[totalLine.label, ...totalAmounts]],
  };
}
