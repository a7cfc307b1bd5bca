import compact from 'lodash/compact';
import pick from 'lodash/pick';
import uniq from 'lodash/uniq';

import { MAX_NOTE_LENGTH, type Receipt, receiptSchema } from '@/core/records/receipt';

/** Valid only together. `needsReview` is included because these values may be misread. */
const TAX_FIELD_NAMES = ['vatLines', 'withholdingAmount', 'needsReview'] as const;

function getImportedTaxFields(entry: Receipt, importedReceipt: Receipt): Partial<Receipt> {
  if (entry.vatLines.length > 0 || entry.withholdingAmount !== null) return {};
  return {
    ...pick(importedReceipt, TAX_FIELD_NAMES),
    isVatDeductible: entry.isVatDeductible && importedReceipt.isVatDeductible,
  };
}

/** `entry` keeps its values. `importedReceipt` supplies the file and the values that it lacks. */
export function mergeIntoEntry(entry: Receipt, importedReceipt: Receipt): Receipt {
  const note = uniq(compact([entry.note, importedReceipt.note])).join('\n');
  return receiptSchema.parse({
    ...entry,
    ...getImportedTaxFields(entry, importedReceipt),
    fileHash: importedReceipt.fileHash,
    fileType: importedReceipt.fileType,
    merchant: entry.merchant ?? importedReceipt.merchant,
    documentNumber: entry.documentNumber ?? importedReceipt.documentNumber,
    note: note.slice(0, MAX_NOTE_LENGTH) || null,
  });
}
