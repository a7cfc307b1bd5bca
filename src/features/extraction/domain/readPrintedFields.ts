import type { MinorUnits } from '@/core/money';
import type { VatLine } from '@/core/records/receipt';
import { listVatRates } from '@/features/tax/domain/vatRates';

import { readDate } from './dates/readDate';
import type { FieldReadings, StatedValues } from './fieldReading';
import { readMerchant } from './merchant/readMerchant';
import type { PrintedDocument } from './parseDocument';
import { readDocumentNumber } from './readDocumentNumber';
import { readTotal } from './total/readTotal';
import { findVatBreakdowns } from './vat/findVatBreakdowns';
import { readVatLines } from './vat/readVatLines';
import { readWithholding } from './vat/readWithholding';
import { sumGrossAmounts } from './vat/vatArithmetic';

function applySign(amount: MinorUnits, total: MinorUnits): MinorUnits {
  return total < 0 && amount !== 0 ? -amount : amount;
}

function applySignToLines(vatLines: readonly VatLine[], total: MinorUnits): VatLine[] {
  return vatLines.map(({ vatRate, grossAmount, vatAmount }) => ({
    vatRate,
    grossAmount: applySign(grossAmount, total),
    vatAmount: applySign(vatAmount, total),
  }));
}

/** Reads all fields from the text. VAT is matched against a stated date and total if there are any. */
export function readPrintedFields(
  printedDocument: PrintedDocument,
  statedValues: StatedValues,
): FieldReadings {
  const { taxCountry, today } = printedDocument;
  const date = readDate(printedDocument);
  const countryRates = listVatRates(taxCountry, statedValues.date ?? date?.value ?? today);
  const vatBreakdowns = findVatBreakdowns(printedDocument, countryRates);
  const withholding = readWithholding(printedDocument);
  const withheldAmount = withholding?.value ?? 0;
  const totalsFromVat = vatBreakdowns.map((lines) => sumGrossAmounts(lines) - withheldAmount);
  const printedTotal = readTotal(printedDocument, totalsFromVat);

  const total = statedValues.grossAmount ?? printedTotal?.value ?? 0;
  const grossAmount = Math.abs(total) + withheldAmount;
  const vatLines =
    total === 0
      ? null
      : readVatLines({ ...printedDocument, grossAmount, countryRates, vatBreakdowns });
  return {
    date,
    merchant: readMerchant(printedDocument),
    grossAmount: printedTotal,
    currency: printedDocument.printedCurrency,
    vatLines: vatLines && { ...vatLines, value: applySignToLines(vatLines.value, total) },
    documentNumber: readDocumentNumber(printedDocument),
    withholdingAmount: withholding && { ...withholding, value: applySign(withheldAmount, total) },
  };
}
