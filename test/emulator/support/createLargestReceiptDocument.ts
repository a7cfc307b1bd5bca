import mapValues from 'lodash/mapValues';
import times from 'lodash/times';
import { randomUUID } from 'node:crypto';

import { MAX_MINOR_UNITS } from '@/core/money';
import {
  MAX_DOCUMENT_NUMBER_LENGTH,
  MAX_MERCHANT_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_VAT_LINE_COUNT,
} from '@/core/records/receipt';
import { type ExtractedField, MAX_OCR_TEXT_LENGTH } from '@/core/records/receiptText';
import type { SyncDocument } from '@/core/records/syncDocument';
import { createReceiptText } from '@test/factories/records';
import { createReceiptDocument } from '@test/factories/syncDocuments';

const EXTRACTED_FIELD: ExtractedField = {
  origin: 'text',
  confidence: 0.9,
  location: { pageIndex: 0, box: { x: 0.1, y: 0.2, width: 0.3, height: 0.05 } },
};

/** Returns a receipt with no null field, so the rules evaluate every one of their expressions. */
export function createLargestReceiptDocument(): SyncDocument {
  return createReceiptDocument({
    deletedAt: 1,
    recurringEntryId: randomUUID(),
    fileHash: 'f'.repeat(64),
    fileType: 'xml',
    ocrConfidence: 0.9,
    paymentDate: '2026-08-17',
    merchant: '€'.repeat(MAX_MERCHANT_LENGTH),
    documentNumber: '€'.repeat(MAX_DOCUMENT_NUMBER_LENGTH),
    note: '€'.repeat(MAX_NOTE_LENGTH),
    grossAmount: MAX_MINOR_UNITS,
    vatLines: times(MAX_VAT_LINE_COUNT, () => ({ vatRate: '19', grossAmount: 119, vatAmount: 19 })),
    withholdingAmount: -MAX_MINOR_UNITS,
    baseCurrency: 'RUB',
    fxRateToBase: '0.01157407407407407407',
    fxRateSource: 'manual',
    baseAmount: MAX_MINOR_UNITS,
    folderId: randomUUID(),
    category: 'office',
    ocrText: '€'.repeat(MAX_OCR_TEXT_LENGTH),
    extractedFields: mapValues(createReceiptText().extractedFields, () => EXTRACTED_FIELD),
  });
}
