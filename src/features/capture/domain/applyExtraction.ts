import difference from 'lodash/difference';
import pick from 'lodash/pick';

import type { Receipt } from '@/core/records/receipt';
import type { ExtractedFieldName, ReceiptText } from '@/core/records/receiptText';
import { USER_EDIT_INCREMENT_MS } from '@/core/records/syncedRecord';
import type { ExtractionResult } from '@/features/extraction/domain/extractReceiptFields';
import { listLowConfidenceFields } from '@/features/extraction/domain/listLowConfidenceFields';
import { updateConversion } from '@/features/receipts/domain/conversion';
import type { MerchantHistory } from '@/features/receipts/domain/createMerchantHistory';
import { MONEY_FIELD_NAMES } from '@/features/receipts/domain/receiptValues';

const FIELD_NAMES = ['date', 'merchant', 'documentNumber', ...MONEY_FIELD_NAMES] as const;

interface ReceiptWithText {
  receipt: Receipt;
  text: ReceiptText;
}

/** Before recognition, every value except the default currency can only be the user's. */
function isUserField({ receipt, text }: ReceiptWithText, name: ExtractedFieldName): boolean {
  if (text.extractedFields[name]?.origin === 'user') return true;
  if (name === 'currency') return false;
  return name === 'vatLines' ? receipt.vatLines.length > 0 : receipt[name] !== null;
}

/** Omits the user's fields, and every money field if the user's total or currency differs. */
function listApplicableFields(
  current: ReceiptWithText,
  extraction: ExtractionResult,
): ExtractedFieldName[] {
  const { currency, grossAmount } = current.receipt;
  const hasUserMoney = MONEY_FIELD_NAMES.some((name) => isUserField(current, name));
  const hasDifferentTotal = grossAmount !== null && grossAmount !== extraction.grossAmount;
  const hasMoneyConflict = hasUserMoney && (hasDifferentTotal || currency !== extraction.currency);
  const fieldNames = FIELD_NAMES.filter((name) => !isUserField(current, name));
  return hasMoneyConflict ? difference(fieldNames, MONEY_FIELD_NAMES) : fieldNames;
}

/** An automatic change adds 1 to `updatedAt`; a user's edit adds at least the increment. */
export function hasUserEdit(receipt: Receipt): boolean {
  return receipt.updatedAt - receipt.createdAt >= USER_EDIT_INCREMENT_MS;
}

function suggestFiling(
  receipt: Receipt,
  extraction: ExtractionResult,
  history: MerchantHistory,
): Partial<Receipt> {
  const suggestion = history.findSuggestion(receipt.merchant ?? extraction.merchant);
  const suggestedArea = suggestion?.area ?? extraction.suggestedArea;
  if (hasUserEdit(receipt)) return { suggestedArea };

  const direction = extraction.statedDirection ?? suggestion?.direction ?? receipt.direction;
  const category = suggestion?.direction === direction ? suggestion.category : null;
  return { suggestedArea, area: suggestedArea, direction, category };
}

/** Fills a pending receipt with the values that were read, and keeps all that the user has set. */
export function applyExtraction(
  current: ReceiptWithText,
  extraction: ExtractionResult,
  history: MerchantHistory,
): ReceiptWithText {
  const { receipt, text } = current;
  const fieldNames = listApplicableFields(current, extraction);
  const extractedFields = {
    ...text.extractedFields,
    ...pick(extraction.extractedFields, fieldNames),
  };
  return {
    text: { ...text, ocrText: extraction.ocrText, extractedFields },
    receipt: updateConversion(receipt, {
      ...receipt,
      ...pick(extraction, fieldNames),
      ...suggestFiling(receipt, extraction, history),
      isVatDeductible: receipt.isVatDeductible && extraction.isVatDeductible,
      ocrConfidence: extraction.ocrConfidence,
      recognitionStatus: 'completed',
      needsReview: listLowConfidenceFields(extractedFields).length > 0,
    }),
  };
}
