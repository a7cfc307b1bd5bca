import sum from 'lodash/sum';
import uniq from 'lodash/uniq';

import type { MinorUnits } from '@/core/money';

import type { VatContext, VatReading } from './vatContext';
import { CONFIDENCE } from '../confidence';
import { createTextReading } from '../layout/createTextReading';
import { hasTerm } from '../vocabulary/findTerms';

function isSalesTax({ currency }: VatContext): boolean {
  return currency === 'USD';
}

/** True if a subtotal or the items, together with `vatAmount`, give the total. */
function addsUpToTotal(vatAmount: MinorUnits, context: VatContext): boolean {
  const { grossAmount, amountsByValue, expectedTotals } = context;
  if (amountsByValue.has(grossAmount - vatAmount)) return true;
  return (
    isSalesTax(context) &&
    (expectedTotals.fromItems === grossAmount || expectedTotals.fromAdjustments.has(grossAmount))
  );
}

/** A hotel folio lists the taxes of each night under its date. */
function areTaxesDated({ vatAmounts, dates }: VatContext): boolean {
  const datedRows = new Set(dates.map(({ row }) => row));
  return vatAmounts.every(({ row }) => datedRows.has(row));
}

/** Equal amounts are one tax that is printed twice, unless the total contains them all. */
export function sumTaxes(context: VatContext): MinorUnits {
  const { vatAmounts, amountsByValue, grossAmount, expectedTotals } = context;
  const values = vatAmounts.map(({ value }) => value);
  const distinctSum = sum(uniq(values));
  const taxOnSubtotal = [sum(values), distinctSum].find((tax) =>
    amountsByValue.get(grossAmount - tax)?.some(({ role }) => role === 'subtotal'),
  );
  if (taxOnSubtotal !== undefined) return taxOnSubtotal;
  if (areTaxesDated(context)) return sum(values);
  if (isSalesTax(context) && expectedTotals.fromItems === grossAmount) return sum(values);

  const printedSum = vatAmounts.find(
    ({ value, label }) => value * 2 === distinctSum || hasTerm(label, 'total'),
  );
  return printedSum?.value ?? distinctSum;
}

/** Reads taxes that no rate explains, such as state and city sales tax. */
export function readLabeledTaxes(context: VatContext): VatReading {
  const { grossAmount, vatAmounts, vatRates } = context;
  const vatAmount = sumTaxes(context);
  if (vatAmounts.length === 0 || vatAmount > grossAmount) return null;

  // Sales tax is levied on only some of the items, so its rate does not apply to the total.
  const vatRate =
    vatRates.length === 1 && !isSalesTax(context) ? (vatRates[0]?.value ?? null) : null;
  const isConsistent = vatAmount === 0 || (vatRate === null && addsUpToTotal(vatAmount, context));
  const confidence = isConsistent ? CONFIDENCE.likely : CONFIDENCE.low;
  return createTextReading([{ vatRate, grossAmount, vatAmount }], confidence, vatAmounts.at(-1));
}
