import uniqBy from 'lodash/uniqBy';

import { calculateIncludedVat } from '@/core/money';

import { findPrintedRates, type PrintedRate } from './findPrintedRates';
import { readBalancedVat } from './readBalancedVat';
import { readLabeledTaxes, sumTaxes } from './readLabeledTaxes';
import { mergeByRate, sumVatLines } from './vatArithmetic';
import type { VatContext, VatInput, VatReading } from './vatContext';
import type { LabeledAmount } from '../amounts/labelAmounts';
import { CONFIDENCE } from '../confidence';
import { createTextReading } from '../layout/createTextReading';
import { hasTerm } from '../vocabulary/findTerms';

/** A misread digit can double a VAT amount, but beyond this share it is not VAT at all. */
const MAX_LABELED_VAT_SHARE = 0.5;
const MAX_UNLABELED_VAT_SHARE = 0.2;
const MAX_RATE_COUNT = 5;

function listVatAmounts({ amounts, grossAmount }: VatInput): LabeledAmount[] {
  return amounts.filter(
    ({ role, value, isInOtherCurrency }) =>
      role === 'vat' && !isInOtherCurrency && value < grossAmount * MAX_LABELED_VAT_SHARE,
  );
}

function listLabeledRates({ rows }: VatInput): PrintedRate[] {
  const vatRows = rows.filter(({ terms, index }) =>
    hasTerm(terms.length > 0 ? terms : (rows[index - 1]?.terms ?? []), 'vat'),
  );
  return uniqBy(vatRows.flatMap(findPrintedRates), ({ value }) => value).slice(0, MAX_RATE_COUNT);
}

/** Finds a tax whose label is unreadable: with the net amount before it, it makes up the total. */
function readNetDifference({ amounts, grossAmount }: VatContext): VatReading {
  const source = amounts.find(({ value, role, row }, index) => {
    const netAmount = amounts[index - 1];
    const isAfterNet =
      netAmount?.value === grossAmount - value &&
      (netAmount.role === 'subtotal' || netAmount.row === row);
    return (
      isAfterNet && role === 'item' && value > 0 && value < grossAmount * MAX_UNLABELED_VAT_SHARE
    );
  });
  if (!source) return null;
  return createTextReading(
    [{ vatRate: null, grossAmount, vatAmount: source.value }],
    CONFIDENCE.low,
    source,
  );
}

/** Keeps the rates of a table that leaves a part of the total unexplained, if it has all the VAT. */
function readIncompleteBreakdown(context: VatContext): VatReading {
  const labeledVatAmount = sumTaxes(context);
  const lines = context.vatBreakdowns.find((breakdown) => {
    const { grossAmount, vatAmount } = sumVatLines(breakdown, null);
    return (
      grossAmount < context.grossAmount &&
      (labeledVatAmount === 0 || vatAmount === labeledVatAmount)
    );
  });
  return lines ? createTextReading(mergeByRate(lines), CONFIDENCE.low, lines[0]?.source) : null;
}

function calculateFromRate({ grossAmount, vatRates, amounts }: VatContext): VatReading {
  const [rate, ...otherRates] = vatRates;
  if (!rate || otherRates.length > 0) return null;

  const vatLine = {
    vatRate: rate.value,
    grossAmount,
    vatAmount: calculateIncludedVat(grossAmount, rate.value),
  };
  const isContradicted = amounts.some(
    ({ row, value }) => row === rate.row && value !== grossAmount,
  );
  return createTextReading([vatLine], isContradicted ? CONFIDENCE.low : CONFIDENCE.likely, rate);
}

/** Printed VAT outranks calculated VAT, even if it does not fit the total. */
export function readVatLines(input: VatInput): VatReading {
  const context = {
    ...input,
    vatAmounts: listVatAmounts(input),
    vatRates: listLabeledRates(input),
  };
  return (
    readBalancedVat(context) ??
    readNetDifference(context) ??
    readIncompleteBreakdown(context) ??
    readLabeledTaxes(context) ??
    calculateFromRate(context)
  );
}
