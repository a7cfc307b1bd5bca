import type { VatLine } from '@/core/records/receipt';

import { isVatOfGross } from './vatArithmetic';
import type { VatReading } from './vatContext';

/** A QR code has only gross amounts, and the till may have rounded their VAT differently. */
function preferPrintedVat(statedLine: VatLine, printedLines: readonly VatLine[]): VatLine {
  const printedLine = printedLines.find(
    ({ vatRate, grossAmount, vatAmount }) =>
      vatRate === statedLine.vatRate &&
      grossAmount === statedLine.grossAmount &&
      isVatOfGross(Math.abs(vatAmount), Math.abs(grossAmount), vatRate ?? '0'),
  );
  return printedLine ?? statedLine;
}

/** Chooses between the VAT of an e-invoice or a QR code and the printed VAT. */
export function reconcileVatLines(stated: VatReading | undefined, printed: VatReading): VatReading {
  if (!stated) return printed;
  if (stated.value.length === 0) return null;
  if (stated.origin === 'e-invoice' || !printed) return stated;
  return { ...stated, value: stated.value.map((line) => preferPrintedVat(line, printed.value)) };
}
