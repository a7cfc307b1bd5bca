import type { MinorUnits } from '@/core/money';

import { findRateOf } from './findPrintedRates';
import { keepLargestPerRate, type PrintedVatLine } from './findVatBreakdowns';
import { isVatOfGross, mergeByRate, ROUNDING_TOLERANCE, sumGrossAmounts } from './vatArithmetic';
import type { VatContext, VatReading } from './vatContext';
import type { LabeledAmount } from '../amounts/labelAmounts';
import { CONFIDENCE } from '../confidence';
import { createTextReading } from '../layout/createTextReading';
import { hasTerm } from '../vocabulary/findTerms';

/** Dividing VAT by its rate multiplies the rounding of each item. As a fraction of the total. */
const IMPLIED_GROSS_TOLERANCE = 0.005;

/** Assigns a rounding difference to the first line, so that the lines add up to the total. */
function acceptIfBalanced(
  lines: readonly PrintedVatLine[],
  grossAmount: MinorUnits,
  tolerance: MinorUnits,
): VatReading {
  const [firstLine] = lines;
  const difference = grossAmount - sumGrossAmounts(lines);
  if (!firstLine || Math.abs(difference) > tolerance) return null;

  const correction = { vatRate: firstLine.vatRate, grossAmount: difference, vatAmount: 0 };
  return createTextReading(
    mergeByRate([...lines, correction]),
    CONFIDENCE.confirmed,
    firstLine.source,
  );
}

function readCompleteBreakdown({ vatBreakdowns, grossAmount }: VatContext): VatReading {
  const readings = vatBreakdowns.map((lines) =>
    acceptIfBalanced(lines, grossAmount, ROUNDING_TOLERANCE * (lines.length + 1)),
  );
  return readings.find(Boolean) ?? null;
}

/**
 * Finds the printed VAT of what `lines` leave of the total. An amount without a VAT label counts
 * only beside a rate, or if its net amount is printed.
 */
function findMissingLine(
  lines: readonly PrintedVatLine[],
  context: VatContext,
): PrintedVatLine | null {
  const { amounts, amountsByValue, vatRates, countryRates } = context;
  const grossAmount = context.grossAmount - sumGrossAmounts(lines);
  const usedValues = new Set(lines.map(({ source }) => source.value));
  const candidates = amounts
    .filter(({ value }) => !usedValues.has(value))
    .filter(
      ({ label, role, value, row }) =>
        hasTerm(label, 'vat') ||
        (role === 'item' && (row.text.includes('%') || amountsByValue.has(grossAmount - value))),
    );

  for (const vatRate of new Set([...vatRates.map(({ value }) => value), ...countryRates])) {
    const source = candidates.find(({ value }) => isVatOfGross(value, grossAmount, vatRate));
    if (source) return { vatRate, grossAmount, vatAmount: source.value, source };
  }
  return null;
}

/** Completes a table in which the base of one rate, or of the only rate, is unreadable. */
function readBreakdownWithMissingBase(context: VatContext): VatReading {
  const { vatBreakdowns, grossAmount } = context;
  for (const lines of [[], ...vatBreakdowns]) {
    const missingLine = findMissingLine(lines, context);
    if (missingLine) return acceptIfBalanced([...lines, missingLine], grossAmount, 0);
  }
  return null;
}

/** Russian receipts print the VAT of each rate, but not the amount that it is levied on. */
function readBreakdownWithoutBases({ vatAmounts, grossAmount }: VatContext): VatReading {
  const lines = vatAmounts.flatMap((source) => {
    const vatRate = findRateOf(source) ?? '0';
    if (vatRate === '0') return [];

    const impliedGross = Math.round(source.value * (1 + 100 / Number(vatRate)));
    return { vatRate, grossAmount: impliedGross, vatAmount: source.value, source };
  });
  const rateLines = keepLargestPerRate(lines);
  return rateLines.length > 1
    ? acceptIfBalanced(rateLines, grossAmount, grossAmount * IMPLIED_GROSS_TOLERANCE)
    : null;
}

function mayBeExempt(amount: LabeledAmount): boolean {
  const isTaxedItem = amount.role === 'item' && (findRateOf(amount) ?? '0') !== '0';
  return amount.role !== 'vat' && !isTaxedItem;
}

/** The rest of the total is a printed amount without VAT, such as a tip or an exempt item. */
function readPartlyExemptBreakdown({
  vatBreakdowns,
  grossAmount,
  amountsByValue,
}: VatContext): VatReading {
  for (const lines of vatBreakdowns) {
    const exemptAmount = grossAmount - sumGrossAmounts(lines);
    if (amountsByValue.get(exemptAmount)?.every(mayBeExempt)) {
      const exemptLine = { vatRate: '0', grossAmount: exemptAmount, vatAmount: 0 };
      return createTextReading(
        mergeByRate([...lines, exemptLine]),
        CONFIDENCE.likely,
        lines[0]?.source,
      );
    }
  }
  return null;
}

/** Returns VAT lines that each fit their rate and together make up the total, or null. */
export function readBalancedVat(context: VatContext): VatReading {
  return (
    readCompleteBreakdown(context) ??
    readBreakdownWithMissingBase(context) ??
    readBreakdownWithoutBases(context) ??
    readPartlyExemptBreakdown(context)
  );
}
