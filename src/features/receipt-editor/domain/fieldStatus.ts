import type { Receipt } from '@/core/records/receipt';
import type { Box, ExtractedFieldName, ExtractedFields } from '@/core/records/receiptText';
import { listLowConfidenceFields } from '@/features/extraction/domain/listLowConfidenceFields';

const OUTLINED_FIELD_NAMES = ['merchant', 'date', 'grossAmount', 'vatLines'] as const;

type FieldStatus = 'recognized' | 'exact' | 'lowConfidence';

export interface SourceOutline {
  fieldName: (typeof OUTLINED_FIELD_NAMES)[number];
  status: FieldStatus;
  box: Box;
}

interface ExtractionState extends Pick<Receipt, 'needsReview'> {
  extractedFields: ExtractedFields;
}

/** No value is `lowConfidence` once the user has reviewed the receipt. */
export function getFieldStatus(
  fieldName: ExtractedFieldName,
  { extractedFields, needsReview }: ExtractionState,
): FieldStatus {
  if (needsReview && listLowConfidenceFields(extractedFields).includes(fieldName)) {
    return 'lowConfidence';
  }
  const origin = extractedFields[fieldName]?.origin;
  return origin === 'qr' || origin === 'e-invoice' ? 'exact' : 'recognized';
}

/** The preview shows the page with the total. */
export function getPreviewPageIndex(extractedFields: ExtractedFields): number {
  return extractedFields.grossAmount?.location?.pageIndex ?? 0;
}

/** Returns the outlines on the previewed page. Their boxes are in fractions of the page size. */
export function listSourceOutlines(state: ExtractionState): SourceOutline[] {
  const pageIndex = getPreviewPageIndex(state.extractedFields);
  return OUTLINED_FIELD_NAMES.flatMap((fieldName) => {
    const location = state.extractedFields[fieldName]?.location;
    if (location?.pageIndex !== pageIndex) return [];
    return { fieldName, status: getFieldStatus(fieldName, state), box: location.box };
  });
}
