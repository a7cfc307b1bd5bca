import type { Area, Direction } from '@/core/records/fields';
import type { Folder } from '@/core/records/folder';
import type { Receipt } from '@/core/records/receipt';
import type { Jurisdiction } from '@/core/records/taxSetting';
import {
  type FilingSuggestion,
  resolveBusinessShare,
} from '@/features/receipts/domain/createMerchantHistory';
import { resolveDirection, restrictCategoryToArea } from '@/features/receipts/domain/filing';
import { findCategory } from '@/features/tax/domain/categories';

import type { ReceiptFormValues } from './receiptFormValues';

/** A change of direction clears a category of the other direction. */
function applyDirection(values: ReceiptFormValues, direction: Direction): ReceiptFormValues {
  if (direction === values.direction) return values;
  const category = findCategory(values.category)?.direction === direction ? values.category : null;
  return { ...values, direction, category };
}

export function chooseDirection(
  values: ReceiptFormValues,
  direction: Direction,
): ReceiptFormValues {
  return { ...applyDirection(values, direction), isDirectionConfirmed: true };
}

/** Clears the folder, which belongs to the previous area. */
export function chooseArea(
  values: ReceiptFormValues,
  area: Area,
  jurisdiction: Jurisdiction,
): ReceiptFormValues {
  if (area === values.area) return values;
  const category = restrictCategoryToArea(values.category, jurisdiction, area);
  return { ...values, area, folderId: null, category, filingSource: 'user' };
}

/** A null `folder` keeps the receipt in the Inbox. */
export function chooseFolder(
  values: ReceiptFormValues,
  folder: Folder | null,
  jurisdiction: Jurisdiction,
): ReceiptFormValues {
  if (!folder) return { ...values, folderId: null, filingSource: 'user' };
  const areaValues = chooseArea(values, folder.area, jurisdiction);
  const direction = resolveDirection(areaValues, folder, areaValues.category);
  return { ...applyDirection(areaValues, direction), folderId: folder.id, filingSource: 'user' };
}

export function chooseCategory(
  values: ReceiptFormValues,
  category: string | null,
  folder: Folder | null,
): ReceiptFormValues {
  const direction = resolveDirection(values, folder, category);
  return { ...values, category, direction, filingSource: 'user' };
}

export function changeBusinessShare(values: ReceiptFormValues, text: string): ReceiptFormValues {
  return { ...values, businessSharePercent: text, filingSource: 'user' };
}

/** A saved area, and any direction except the default, take precedence over `suggestion`. */
function isSuggestionApplicable(
  suggestion: FilingSuggestion,
  values: ReceiptFormValues,
  receipt: Receipt,
): boolean {
  const hasDefaultDirection = values.direction === 'expense' && !values.isDirectionConfirmed;
  const isDirectionCompatible = hasDefaultDirection || suggestion.direction === values.direction;
  const isAreaCompatible =
    receipt.area === receipt.suggestedArea || receipt.area === suggestion.area;
  return isDirectionCompatible && isAreaCompatible;
}

/** Replaces any earlier suggestion. Without a new one, the values of `receipt` return. */
export function applyFilingSuggestion(
  values: ReceiptFormValues,
  suggestion: FilingSuggestion | null,
  receipt: Receipt,
): ReceiptFormValues {
  if (values.filingSource === 'user') return values;

  const storedValues: ReceiptFormValues = {
    ...values,
    area: receipt.area,
    folderId: receipt.folderId,
    category: receipt.category,
    direction: receipt.direction,
    businessSharePercent: String(receipt.businessSharePercent),
    filingSource: 'receipt',
  };
  const baseValues = values.isDirectionConfirmed
    ? applyDirection(storedValues, values.direction)
    : storedValues;
  if (!suggestion || !isSuggestionApplicable(suggestion, baseValues, receipt)) return baseValues;

  const isCategoryValid =
    suggestion.area === baseValues.area && suggestion.direction === baseValues.direction;
  const category = (isCategoryValid ? baseValues.category : null) ?? suggestion.category;
  const businessSharePercent = String(resolveBusinessShare(receipt, suggestion));
  return { ...baseValues, ...suggestion, category, businessSharePercent, filingSource: 'history' };
}
