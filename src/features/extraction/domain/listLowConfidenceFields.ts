import type { ExtractedFieldName, ExtractedFields } from '@/core/records/receiptText';

import { MIN_RELIABLE_CONFIDENCE } from './confidence';

const REQUIRED_FIELD_NAMES: readonly ExtractedFieldName[] = ['date', 'grossAmount'];

/** Returns the fields to highlight: low-confidence values, and a missing date or total. */
export function listLowConfidenceFields(extractedFields: ExtractedFields): ExtractedFieldName[] {
  const fieldNames = Object.keys(extractedFields) as ExtractedFieldName[];
  return fieldNames.filter((fieldName) => {
    const field = extractedFields[fieldName];
    if (field === null) return REQUIRED_FIELD_NAMES.includes(fieldName);
    return field.origin !== 'user' && field.confidence < MIN_RELIABLE_CONFIDENCE;
  });
}
