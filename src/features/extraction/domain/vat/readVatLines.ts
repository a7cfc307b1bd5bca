import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import { calculateIncludedVat, type DecimalString, type MinorUnits } from '@/core/money';
import type { VatLine } from '@/core/records/receipt';

import { findPrintedRates, type PrintedRate } from './findPrintedRates';
import type { PrintedVatLine } from './findVatBreakdowns';
import { isVatOfGross, mergeByRate, ROUNDING_TOLERANCE, sumGrossAmounts } from './vatArithmetic';
import type { LabeledAmount } from '../amounts/labelAmounts';
import { CONFIDENCE } from '../confidence';
import type { FieldReading } from '../fieldReading';
import { createTextReading } from '../layout/createTextReading';
import type { PrintedDocument } from '../parseDocument';
import { hasTerm } from '../vocabulary/findTerms';

interface VatContext extends PrintedDocument {
  /** The total plus any withholding, without the sign. */
  grossAmount: MinorUnits;
  countryRates: readonly DecimalString[];
  vatBreakdowns: readonly PrintedVatLine[][];
}

type VatReading = FieldReading<VatLine[]> | null;

/** A misread digit can double a VAT amount, but beyond this share it is not VAT at all. */
const MAX_VAT_SHARE = 0.5;

function listVatAmounts({ amounts, grossAmount }: VatContext): LabeledAmount[] {
  const vatAmounts = amounts.filter(
    ({ role, value, isInOtherCurrency }) =>
      role === 'vat' && !isInOtherCurrency && value < grossAmount * MAX_VAT_SHARE,
  );
  return uniqBy(vatAmounts, ({ value }) => value);
}

function listLabeledRates({ rows }: VatContext): PrintedRate[] {
  const vatRows = rows.filter(
    ({ terms, index }) =>
      hasTerm(terms, 'vat') || (terms.length === 0 && hasTerm(rows[index - 1]?.terms ?? [], 'vat')),
  );
  return uniqBy(vatRows.flatMap(findPrintedRates), ({ value }) => value);
}

/** Assigns a rounding difference to the first line, so that the lines add up to the total. */
function readCompleteBreakdown({ vatBreakdowns, grossAmount }: VatContext): VatReading {
  for (const breakdown of vatBreakdowns) {
    const [firstLine] = breakdown;
    const difference = grossAmount - sumGrossAmounts(breakdown);
    if (firstLine && Math.abs(difference) <= ROUNDING_TOLERANCE * (breakdown.length + 1)) {
      const correction = { vatRate: firstLine.vatRate, grossAmount: difference, vatAmount: 0 };
      return createTextReading(
        mergeByRate([...breakdown, correction]),
        CONFIDENCE.confirmed,
        firstLine.source,
      );
    }
  }
  return null;
}

/** Finds the VAT of the whole total at one rate, even if its label is unreadable. */
function readSingleRate(context: VatContext): VatReading {
  const { amounts, amountsByValue, grossAmount, countryRates } = context;
  const printedRate = listLabeledRates(context)[0]?.value;
  for (const vatRate of printedRate ? [printedRate, ...countryRates] : countryRates) {
    const source = amounts.find(
      ({ value, role }) =>
        isVatOfGross(value, grossAmount, vatRate) &&
        (role === 'vat' ||
          (role === 'item' &&
            (vatRate === printedRate || amountsByValue.has(grossAmount - value)))),
    );
    if (source)
      return createTextReading(
        [{ vatRate, grossAmount, vatAmount: source.value }],
        CONFIDENCE.confirmed,
        source,
      );
  }
  return null;
}

/** The rest of the total is a printed amount without VAT, such as a tip or an exempt item. */
function readPartlyExemptBreakdown({
  vatBreakdowns,
  grossAmount,
  amountsByValue,
}: VatContext): VatReading {
  for (const breakdown of vatBreakdowns) {
    const exemptAmount = grossAmount - sumGrossAmounts(breakdown);
    if (amountsByValue.get(exemptAmount)?.some(({ role }) => role !== 'vat')) {
      const exemptLine = { vatRate: '0', grossAmount: exemptAmount, vatAmount: 0 };
      return createTextReading(
        mergeByRate([...breakdown, exemptLine]),
        CONFIDENCE.likely,
        breakdown[0]?.source,
      );
    }
  }
  return null;
}

/** Adds up taxes that no rate explains, such as state and city sales tax, unless a sum is printed. */
function readLabeledAmounts(context: VatContext): VatReading {
  const { grossAmount, amountsByValue, currency } = context;
  const vatAmounts = listVatAmounts(context);
  const sum = sumBy(vatAmounts, ({ value }) => value);
  const printedSum = vatAmounts.find(
    ({ value, label }) => value * 2 === sum || hasTerm(label, 'total'),
  );
  const vatAmount = printedSum?.value ?? sum;
  if (vatAmounts.length === 0 || vatAmount > grossAmount) return null;

  const rates = listLabeledRates(context);
  const isSalesTax = currency === 'USD';
  const vatRate = rates.length === 1 && !isSalesTax ? (rates[0]?.value ?? null) : null;
  const isConsistent =
    vatAmount === 0 || (vatRate === null && amountsByValue.has(grossAmount - vatAmount));
  const confidence = isConsistent ? CONFIDENCE.likely : CONFIDENCE.doubtful;
  return createTextReading(
    [{ vatRate, grossAmount, vatAmount }],
    confidence,
    printedSum ?? vatAmounts[0],
  );
}

function readIncompleteBreakdown({ vatBreakdowns, grossAmount }: VatContext): VatReading {
  const breakdown = vatBreakdowns.find((lines) => sumGrossAmounts(lines) < grossAmount);
  return breakdown
    ? createTextReading(mergeByRate(breakdown), CONFIDENCE.doubtful, breakdown[0]?.source)
    : null;
}

function calculateFromRate(context: VatContext): VatReading {
  const [rate, ...otherRates] = listLabeledRates(context);
  if (!rate || otherRates.length > 0) return null;

  const { grossAmount } = context;
  const vatLine = {
    vatRate: rate.value,
    grossAmount,
    vatAmount: calculateIncludedVat(grossAmount, rate.value),
  };
  return createTextReading([vatLine], CONFIDENCE.likely, rate);
}

/** Printed VAT outranks calculated VAT, even if it does not fit the total. */
export function readVatLines(context: VatContext): VatReading {
  return (
    readCompleteBreakdown(context) ??
    readSingleRate(context) ??
    readPartlyExemptBreakdown(context) ??
    readLabeledAmounts(context) ??
    readIncompleteBreakdown(context) ??
    calculateFromRate(context)
  );
}
