import type { DecimalString, MinorUnits } from '@/core/money';
import type { VatLine } from '@/core/records/receipt';
import {
  calculateRemainder,
  getVatLinesTotal,
  isVatAmountPlausible,
  recalculateVatLine,
} from '@/features/receipts/domain/vatLines';

import {
  type AmountCodec,
  createAmountCodec,
  hasMinusSign,
  type NumberNotation,
} from './amountText';
import type { ReceiptFormValues, VatLineValues } from './receiptFormValues';

export type LineAmountName = 'grossAmount' | 'vatAmount';

/** Empty and invalid amounts count as zero. */
export function parseVatLine(line: VatLineValues, { parseAmount }: AmountCodec): VatLine {
  return {
    vatRate: line.vatRate,
    grossAmount: parseAmount(line.grossAmount) ?? 0,
    vatAmount: parseAmount(line.vatAmount) ?? 0,
  };
}

export function parseVatLinesTotal(
  values: Pick<ReceiptFormValues, 'grossAmount' | 'withholdingAmount'>,
  { parseAmount }: AmountCodec,
): MinorUnits {
  return getVatLinesTotal({
    grossAmount: parseAmount(values.grossAmount),
    withholdingAmount: parseAmount(values.withholdingAmount),
  });
}

/** Updates the amounts that follow other values. Printed and typed amounts stay unchanged. */
export function recalculateVatLines(
  values: ReceiptFormValues,
  notation: NumberNotation,
): ReceiptFormValues {
  const codec = createAmountCodec(values.currency, notation);
  const fixedLines = values.vatLines
    .filter((line) => !line.isRemainder)
    .map((line) => parseVatLine(line, codec));
  const remainder = calculateRemainder(fixedLines, parseVatLinesTotal(values, codec));

  function updateGrossAmount(line: VatLineValues): VatLineValues {
    return line.isRemainder ? { ...line, grossAmount: codec.formatAmount(remainder) } : line;
  }

  function updateVatAmount(line: VatLineValues): VatLineValues {
    if (!line.isCalculated || line.vatRate === null) return line;
    const { vatAmount } = recalculateVatLine(parseVatLine(line, codec));
    return { ...line, vatAmount: codec.formatAmount(vatAmount) };
  }

  return { ...values, vatLines: values.vatLines.map(updateGrossAmount).map(updateVatAmount) };
}

/** Appends a calculated line at the first of `vatRates` that is unused. */
export function addVatLine(
  lines: readonly VatLineValues[],
  vatRates: readonly DecimalString[],
): VatLineValues[] {
  const vatRate = vatRates.find((rate) => lines.every((line) => line.vatRate !== rate)) ?? null;
  const isRemainder = lines.every((line) => !line.isRemainder);
  return [...lines, { vatRate, grossAmount: '', vatAmount: '', isRemainder, isCalculated: true }];
}

/** A printed amount stays if it fits the new rate, because then only the rate was misread. */
export function changeVatRate(
  line: VatLineValues,
  vatRate: DecimalString | null,
  codec: AmountCodec,
): VatLineValues {
  const isPlausible = isVatAmountPlausible({ ...parseVatLine(line, codec), vatRate });
  return { ...line, vatRate, isCalculated: line.isCalculated || !isPlausible };
}

/** In a refund, an unsigned amount becomes negative: the iOS decimal pad has no minus key. */
export function changeLineAmount(
  line: VatLineValues,
  { name, text, totalText }: { name: LineAmountName; text: string; totalText: string },
): VatLineValues {
  const signedText = hasMinusSign(totalText) && /^[\d.,]/.test(text) ? `-${text}` : text;
  return name === 'grossAmount'
    ? { ...line, grossAmount: signedText, isRemainder: false }
    : { ...line, vatAmount: signedText, isCalculated: false };
}
