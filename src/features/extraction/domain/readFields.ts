import type { DecimalString } from '@/core/money';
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
import { findWithholding, readWithholding } from './vat/readWithholding';
import { reconcileVatLines } from './vat/reconcileVatLines';
import { negateVatLine, sumGrossAmounts } from './vat/vatArithmetic';

type AmountReadings = Pick<FieldReadings, 'grossAmount' | 'vatLines' | 'withholdingAmount'>;

interface AmountContext {
  sourceKind: ExactSource['kind'] | undefined;
  statedTotal: FieldReadings['grossAmount'] | undefined;
  countryRates: readonly DecimalString[];
}

/** Reads total, VAT and withholding together, because each is evidence for the others. */
function readAmounts(printedDocument: PrintedDocument, context: AmountContext): AmountReadings {
  const { sourceKind, statedTotal, countryRates } = context;
  // The total of an e-invoice has nothing subtracted from it.
  const withholding = sourceKind === 'e-invoice' ? undefined : findWithholding(printedDocument);
  const withheldAmount = withholding?.value ?? 0;

  const vatBreakdowns = findVatBreakdowns(printedDocument, countryRates);
  const expectedTotals = calculateExpectedTotals(printedDocument.amounts);
  const totalsFromVat = vatBreakdowns.map((lines) => sumGrossAmounts(lines) - withheldAmount);
  const printed = readTotal(printedDocument, expectedTotals, totalsFromVat);
  const total = reconcileTotals({ sourceKind, stated: statedTotal, printed, withheldAmount });
  if (!total?.value) return { grossAmount: total, vatLines: null, withholdingAmount: null };

  const grossAmount = Math.abs(total.value) + withheldAmount;
  const vatInput = { ...printedDocument, grossAmount, countryRates, vatBreakdowns, expectedTotals };
  return {
    grossAmount: total,
    vatLines: readVatLines(vatInput),
    withholdingAmount: withholding ? readWithholding(withholding, vatInput) : null,
  };
}

function negateTaxesOfRefund(readings: AmountReadings): AmountReadings {
  const { grossAmount, vatLines, withholdingAmount } = readings;
  if (!grossAmount || grossAmount.value >= 0) return readings;
  return {
    grossAmount,
    vatLines: vatLines && { ...vatLines, value: vatLines.value.map(negateVatLine) },
    withholdingAmount: withholdingAmount && {
      ...withholdingAmount,
      value: -withholdingAmount.value,
    },
  };
}

/** Takes each field from `source` if that states it, and from the printed text otherwise. */
export function readFields(
  printedDocument: PrintedDocument,
  source: ExactSource | null,
): FieldReadings {
  const stated = source ? readStatedFields(source, printedDocument) : {};
  const date = stated.date ?? readDate(printedDocument);
  const countryRates = listVatRates(
    printedDocument.taxCountry,
    date?.value ?? printedDocument.today,
  );
  const amountContext = { sourceKind: source?.kind, statedTotal: stated.grossAmount, countryRates };
  const amounts = negateTaxesOfRefund(readAmounts(printedDocument, amountContext));
  return {
    date,
    merchant: stated.merchant ?? readMerchant(printedDocument),
    grossAmount: amounts.grossAmount,
    currency: stated.currency ?? printedDocument.printedCurrency,
    vatLines: reconcileVatLines(stated.vatLines, amounts.vatLines),
    documentNumber: stated.documentNumber ?? readDocumentNumber(printedDocument),
    withholdingAmount: amounts.withholdingAmount,
  };
}
