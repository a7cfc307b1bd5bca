import type { CurrencyCode } from '@/core/currencies';
import type { DecimalString } from '@/core/money';
import type { Receipt } from '@/core/records/receipt';
import type { RecurrenceInterval } from '@/core/records/recurringEntry';
import { getReceiptValues, type ReceiptValues } from '@/features/receipts/domain/receiptValues';
import { getVatLinesTotal, recalculateVatLine } from '@/features/receipts/domain/vatLines';
import type { PickedFile } from '@/infrastructure/services/captureServices';

import { type AmountCodec, createAmountCodec, type NumberNotation } from './amountText';
import { formatRate } from './rateText';

export const FILING_SOURCES = ['receipt', 'history', 'user'] as const;

export type TextFieldName =
  | 'merchant'
  | 'documentNumber'
  | 'note'
  | 'grossAmount'
  | 'withholdingAmount'
  | 'manualRate'
  | 'businessSharePercent';

export interface VatLineValues {
  vatRate: DecimalString | null;
  grossAmount: string;
  vatAmount: string;
  /** `grossAmount` follows the part of the total that the other lines leave. */
  isRemainder: boolean;
  /** `vatAmount` follows the rate and `grossAmount`. False for a printed or typed amount. */
  isCalculated: boolean;
}

export interface ReceiptFormValues
  extends Omit<ReceiptValues, TextFieldName | 'vatLines'>, Record<TextFieldName, string> {
  vatLines: VatLineValues[];
  /** What set the area, folder and category. A suggestion never replaces the user's choice. */
  filingSource: (typeof FILING_SOURCES)[number];
  /** The file to attach on save. */
  attachment: PickedFile | null;
  /** The repetition to start on save. */
  recurrenceInterval: RecurrenceInterval | null;
}

export type SubmittedValues = ReceiptValues &
  Pick<ReceiptFormValues, 'attachment' | 'recurrenceInterval'>;

function createVatLineValues(receipt: Receipt, { formatAmount }: AmountCodec): VatLineValues[] {
  const isEnteredManually = receipt.fileHash === null;
  return receipt.vatLines.map((line) => ({
    vatRate: line.vatRate,
    grossAmount: formatAmount(line.grossAmount),
    vatAmount: formatAmount(line.vatAmount),
    isRemainder: receipt.vatLines.length === 1 && line.grossAmount === getVatLinesTotal(receipt),
    isCalculated: isEnteredManually && line.vatAmount === recalculateVatLine(line).vatAmount,
  }));
}

export function createFormValues(
  receipt: Receipt,
  baseCurrency: CurrencyCode,
  notation: NumberNotation,
): ReceiptFormValues {
  const values = getReceiptValues(receipt, baseCurrency);
  const amountCodec = createAmountCodec(receipt.currency, notation);
  return {
    ...values,
    merchant: values.merchant ?? '',
    documentNumber: values.documentNumber ?? '',
    note: values.note ?? '',
    grossAmount: amountCodec.formatAmount(values.grossAmount),
    withholdingAmount: amountCodec.formatAmount(values.withholdingAmount),
    vatLines: createVatLineValues(receipt, amountCodec),
    manualRate: formatRate(values.manualRate, baseCurrency, notation),
    businessSharePercent: String(values.businessSharePercent),
    filingSource: receipt.status === 'filed' ? 'user' : 'receipt',
    attachment: null,
    recurrenceInterval: null,
  };
}
