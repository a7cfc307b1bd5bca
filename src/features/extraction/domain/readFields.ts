import { listVatRates } from '@/features/tax/domain/vatRates';

import { readDate } from './dates/readDate';
import type { FieldReadings } from './fieldReading';
import type { ExactSource } from './findExactSource';
import { readMerchant } from './merchant/readMerchant';
import type { PrintedDocument } from './parseDocument';
import { readDocumentNumber } from './readDocumentNumber';
import { readStatedFields } from './readStatedFields';
import { calculateExpectedTotals } from './total/calculateExpectedTotals';
import { readTotal } from './total/readTotal';
import { reconcileTotals } from './total/reconcileTotals';
import { findVatBreakdowns } from './vat/findVatBreakdowns';
import { readVatLines } from './vat/readVatLines';
import { readWithholding } from './vat/readWithholding';
import { reconcileVatLines } from './vat/reconcileVatLines';
import { negateVatLine, sumGrossAmounts } from './vat/vatArithmetic';

/** Takes each field from `source` if that states it, and from the printed text otherwise. */
export function readFields(
  printedDocument: PrintedDocument,
  source: ExactSource | null,
): FieldReadings {
  const { taxCountry, today, amounts } = printedDocument;
  const stated = source ? readStatedFields(source, printedDocument) : {};
  const date = stated.date ?? readDate(printedDocument);
  // The total of an e-invoice has nothing subtracted from it.
  const withholding = source?.kind === 'e-invoice' ? null : readWithholding(printedDocument);
  const withheldAmount = withholding?.value ?? 0;

  const countryRates = listVatRates(taxCountry, date?.value ?? today);
  const vatBreakdowns = findVatBreakdowns(printedDocument, countryRates);
  const expectedTotals = calculateExpectedTotals(amounts);
  const totalsFromVat = vatBreakdowns.map((lines) => sumGrossAmounts(lines) - withheldAmount);
  const printed = readTotal(printedDocument, expectedTotals, totalsFromVat);
  const total = reconcileTotals({
    sourceKind: source?.kind,
    stated: stated.grossAmount,
    printed,
    withheldAmount,
  });

  const totalValue = total?.value ?? 0;
  const isRefund = totalValue < 0;
  const grossAmount = Math.abs(totalValue) + withheldAmount;
  const vatInput = { ...printedDocument, grossAmount, countryRates, vatBreakdowns, expectedTotals };
  const vat = totalValue === 0 ? null : readVatLines(vatInput);
  return {
    date,
    merchant: stated.merchant ?? readMerchant(printedDocument),
    grossAmount: total,
    currency: stated.currency ?? printedDocument.printedCurrency,
    vatLines: reconcileVatLines(
      stated.vatLines,
      vat && isRefund ? { ...vat, value: vat.value.map(negateVatLine) } : vat,
    ),
    documentNumber: stated.documentNumber ?? readDocumentNumber(printedDocument),
    withholdingAmount:
      withholding && isRefund ? { ...withholding, value: -withheldAmount } : withholding,
  };
}
