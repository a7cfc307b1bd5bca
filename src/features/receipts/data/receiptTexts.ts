import isEqual from 'lodash/isEqual';

import type { Receipt } from '@/core/records/receipt';
import { createBlankReceiptText, type ReceiptText } from '@/core/records/receiptText';
import type { Database, DatabaseChanges } from '@/infrastructure/storage/openDatabase';

/** A receipt has no stored text until it is recognized or edited. */
export function getReceiptText(database: Database, receiptId: string): ReceiptText {
  return database.receiptTexts.getRecord(receiptId) ?? createBlankReceiptText(receiptId);
}

/**
 * Returns `text` as a change, or no change if it equals the stored text or its partition is
 * unreadable. An unreadable text must not prevent saving the receipt itself.
 */
export function listTextChanges(database: Database, text: ReceiptText): ReceiptText[] {
  if (!database.receiptTexts.isRecordReadable(text.id)) return [];
  return isEqual(text, getReceiptText(database, text.id)) ? [] : [text];
}

/** Splits receipts that include their text, as in a backup or a sync document, into both tables. */
export function createReceiptChanges(
  database: Database,
  receiptsWithText: readonly (Receipt & ReceiptText)[],
): DatabaseChanges {
  const receipts: Receipt[] = [];
  const receiptTexts: ReceiptText[] = [];
  for (const { ocrText, extractedFields, ...receipt } of receiptsWithText) {
    receipts.push(receipt);
    receiptTexts.push(...listTextChanges(database, { id: receipt.id, ocrText, extractedFields }));
  }
  return { receipts, receiptTexts };
}
