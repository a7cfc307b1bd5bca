import { joinLabels } from '@/core/joinLabels';
import type { MinorUnits } from '@/core/money';
import type { Receipt } from '@/core/records/receipt';
import { getBusinessPercent } from '@/features/summary/domain/businessShare';
import { findCategory } from '@/features/tax/domain/categories';
import type { Localizer } from '@/infrastructure/localization/createLocalizer';

import { type ExportEntry, getAppliedRate, getFolderName } from '../exportContent';
import { type ExportContext, getCountingRemark } from '../exportContext';

export function formatPrintedTotal(receipt: Receipt, { formatMoney }: Localizer): string | null {
  return receipt.grossAmount === null ? null : formatMoney(receipt.grossAmount, receipt.currency);
}

function addLabel(label: string, value: string | null): string | null {
  return value === null ? null : `${label}: ${value}`;
}

/** Explains an amount cell that differs from the total on the receipt, or counts only in part. */
function listAmountDetails(context: ExportContext, entry: ExportEntry): (string | null)[] {
  const { getText, localizer, totals } = context;
  const { receipt, breakdown } = entry;
  const formatAmount = (amount: MinorUnits | null = null): string | null =>
    amount === null ? null : localizer.formatMoney(amount, totals.currency);

  const rate = getAppliedRate(context, receipt);
  const isTotalShown =
    receipt.currency === totals.currency && breakdown?.amount === receipt.grossAmount;
  const details = [
    addLabel(
      getText('dataExport.columns.total'),
      isTotalShown ? null : formatPrintedTotal(receipt, localizer),
    ),
    addLabel(
      getText('dataExport.columns.exchangeRate'),
      rate && localizer.formatPlainDecimal(rate),
    ),
    addLabel(
      getText('dataExport.columns.withholdingAmount'),
      formatAmount(breakdown?.withholdingAmount),
    ),
  ];

  const businessPercent = getBusinessPercent(receipt);
  if (receipt.area === 'business' && businessPercent < 100) {
    const label = `${getText('common.areas.business')} ${localizer.formatPercent(businessPercent)}`;
    details.push(addLabel(label, formatAmount(breakdown?.businessAmount)));
  }
  return details;
}

export function listReceiptDetails(context: ExportContext, entry: ExportEntry): (string | null)[] {
  const { getText } = context;
  const { receipt } = entry;
  const category = findCategory(receipt.category);

  return [
    joinLabels(getFolderName(context, receipt), category && getText(category.nameKey)),
    joinLabels(...listAmountDetails(context, entry)),
    addLabel(getText('dataExport.columns.paymentDate'), receipt.paymentDate),
    getCountingRemark(context, entry),
    receipt.note,
  ];
}
