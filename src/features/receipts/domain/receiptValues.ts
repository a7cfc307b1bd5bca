import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';

import type { CurrencyCode } from '@/core/currencies';
import type { DecimalString } from '@/core/money';
import type { Receipt } from '@/core/records/receipt';
import type { ExtractedField, ReceiptText } from '@/core/records/receiptText';

import { applyRate, clearRate, isRateMissing, updateConversion } from './conversion';

/** Amounts are minor units of `currency`, so these fields are valid only together. */
export const MONEY_FIELD_NAMES = [
  'currency',
  'grossAmount',
  'vatLines',
  'withholdingAmount',
] as const;

const EDITABLE_FIELD_NAMES = [
  ...MONEY_FIELD_NAMES,
  'date',
  'paymentDate',
  'merchant',
  'documentNumber',
  'note',
  'direction',
  'isDirectionConfirmed',
  'isVatDeductible',
  'businessSharePercent',
  'area',
  'folderId',
  'category',
] as const;

const VALUE_NAMES = [...EDITABLE_FIELD_NAMES, 'manualRate'] as const;

const USER_FIELD: ExtractedField = { origin: 'user', confidence: 1, location: null };

/** What the editor can change. */
export interface ReceiptValues extends Pick<Receipt, (typeof EDITABLE_FIELD_NAMES)[number]> {
  /** Units of `currency` per base unit. Null leaves the conversion to the rate service. */
  manualRate: DecimalString | null;
}

export type ReceiptChanges = Partial<ReceiptValues>;

export function getReceiptValues(receipt: Receipt, baseCurrency: CurrencyCode): ReceiptValues {
  const hasManualRate = receipt.fxRateSource === 'manual' && !isRateMissing(receipt, baseCurrency);
  return {
    ...pick(receipt, EDITABLE_FIELD_NAMES),
    manualRate: hasManualRate ? receipt.fxRateToBase : null,
  };
}

/** Returns the `values` that differ from `initialValues`. */
export function getChangedValues(
  initialValues: ReceiptValues,
  values: Partial<ReceiptValues>,
): ReceiptChanges {
  const changedNames = VALUE_NAMES.filter(
    (name) => name in values && !isEqual(values[name], initialValues[name]),
  );
  // The same number for another currency is a different rate.
  if (changedNames.includes('currency')) changedNames.push('manualRate');
  return pick(values, changedNames);
}

/**
 * Adds all of the form's money fields to `changes` if the user has edited one and the stored
 * currency or total has changed to a different value meanwhile. A mix of both would be wrong.
 */
export function resolveMoneyConflict(
  changes: ReceiptChanges,
  initialValues: ReceiptValues,
  receipt: Receipt,
): ReceiptChanges {
  const values = { ...initialValues, ...changes };
  const hasMoneyEdit = MONEY_FIELD_NAMES.some((name) => name in changes);
  const hasConflict = (['currency', 'grossAmount'] as const)
    .filter((name) => values[name] !== null)
    .some((name) => receipt[name] !== initialValues[name] && receipt[name] !== values[name]);
  return hasMoneyEdit && hasConflict ? { ...changes, ...pick(values, MONEY_FIELD_NAMES) } : changes;
}

/** Applies the user's changes and marks the receipt as reviewed. */
export function applyReceiptChanges(
  receipt: Receipt,
  { manualRate, ...fields }: ReceiptChanges,
  baseCurrency: CurrencyCode,
): Receipt {
  const { folderId, recognitionStatus } = { ...receipt, ...fields };
  const editedReceipt: Receipt = {
    ...receipt,
    ...fields,
    status: folderId === null ? 'inbox' : 'filed',
    recognitionStatus: recognitionStatus === 'failed' ? 'skipped' : recognitionStatus,
    needsReview: false,
  };
  if (manualRate)
    return applyRate(editedReceipt, { baseCurrency, rate: manualRate, source: 'manual' });
  // The editor shows the daily rate in place of a manual rate to a previous base currency.
  if (manualRate === null || isRateMissing(receipt, baseCurrency)) return clearRate(editedReceipt);
  return updateConversion(receipt, editedReceipt);
}

/** A field with origin `user` is neither highlighted nor overwritten by recognition. */
export function markUserFields(text: ReceiptText, changes: ReceiptChanges): ReceiptText {
  const extractedFields = mapValues(text.extractedFields, (field, name) =>
    name in changes ? USER_FIELD : field,
  );
  return { ...text, extractedFields };
}
