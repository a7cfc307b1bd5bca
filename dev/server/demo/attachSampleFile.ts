import mapValues from 'lodash/mapValues';

import type { Receipt } from '@/core/records/receipt';
import {
  createBlankReceiptText,
  type ExtractedFieldName,
  type ReceiptText,
} from '@/core/records/receiptText';

import type { DemoReceipt } from './createDemoReceipts';
import type { SampleDocument } from '../samples/createSampleDocument';
import type { SampleFile } from '../samples/createSampleFile';
import { listPrintedRows } from '../samples/listPrintedRows';

const HIGH_CONFIDENCE = 0.96;
const LOW_CONFIDENCE = 0.4;

function getPrintedText(sample: SampleDocument): string {
  return listPrintedRows(sample)
    .filter((row) => row !== 'rule')
    .map(({ label, value }) => (value ? `${label} ${value}` : label))
    .join('\n');
}

/** Returns the records as they would be after `file` was imported and recognized. */
export function attachSampleFile(
  { receipt, sample }: DemoReceipt,
  { fileHash, fileType, fieldBoxes }: SampleFile,
): { receipt: Receipt; receiptText: ReceiptText } {
  const needsReview = receipt.status === 'inbox' && sample.businessType === 'stationery';
  const blankFields = createBlankReceiptText(receipt.id).extractedFields;
  const extractedFields = mapValues(blankFields, (_blankField, fieldName) => {
    const box = fieldBoxes[fieldName as ExtractedFieldName];
    const confidence = needsReview && fieldName === 'merchant' ? LOW_CONFIDENCE : HIGH_CONFIDENCE;
    return box ? { origin: 'text' as const, confidence, location: { pageIndex: 0, box } } : null;
  });

  return {
    receipt: {
      ...receipt,
      fileHash,
      fileType,
      source: fileType === 'pdf' ? 'share' : 'camera',
      recognitionStatus: 'completed',
      ocrConfidence: HIGH_CONFIDENCE,
      needsReview,
    },
    receiptText: { id: receipt.id, ocrText: getPrintedText(sample), extractedFields },
  };
}
