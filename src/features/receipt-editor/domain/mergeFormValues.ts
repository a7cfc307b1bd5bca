import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import { MONEY_FIELD_NAMES } from '@/features/receipts/domain/receiptValues';

import { createAmountCodec, type NumberNotation } from './amountText';
import type { ReceiptFormValues } from './receiptFormValues';

type FieldName = keyof ReceiptFormValues;

/** A folder and a category are valid only with their area and direction. */
const FILING_FIELD_NAMES: readonly FieldName[] = [
  'area',
  'folderId',
  'category',
  'direction',
  'isDirectionConfirmed',
  'filingSource',
];
const CONVERSION_FIELD_NAMES: readonly FieldName[] = ['currency', 'manualRate'];

interface FormVersions {
  /** What the form was filled with. */
  initialValues: ReceiptFormValues;
  /** `initialValues` with the user's edits. */
  values: ReceiptFormValues;
  /** The values of the receipt after a recognition result or a sync. */
  incomingValues: ReceiptFormValues;
}

export function listChangedFields(
  previousValues: ReceiptFormValues,
  values: ReceiptFormValues,
): FieldName[] {
  const fieldNames = Object.keys(values) as FieldName[];
  return fieldNames.filter((name) => !isEqual(values[name], previousValues[name]));
}

/** Takes `incomingValues`, except for the edited fields and the fields that depend on them. */
export function mergeFormValues(
  { initialValues, values, incomingValues }: FormVersions,
  notation: NumberNotation,
): ReceiptFormValues {
  const editedNames = listChangedFields(initialValues, values);
  const { normalizeAmount } = createAmountCodec(incomingValues.currency, notation);
  const hasDifferentTotal =
    editedNames.includes('grossAmount') &&
    normalizeAmount(values.grossAmount) !== incomingValues.grossAmount;
  const hasFilingEdit = FILING_FIELD_NAMES.some((name) => editedNames.includes(name));
  const hasConversionEdit = CONVERSION_FIELD_NAMES.some((name) => editedNames.includes(name));

  const retainedNames = [...editedNames];
  if (hasDifferentTotal) retainedNames.push(...MONEY_FIELD_NAMES);
  if (hasFilingEdit) retainedNames.push(...FILING_FIELD_NAMES);
  if (hasConversionEdit) retainedNames.push(...CONVERSION_FIELD_NAMES);
  return { ...incomingValues, ...pick(values, retainedNames) };
}
