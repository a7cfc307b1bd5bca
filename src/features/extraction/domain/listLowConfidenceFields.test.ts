import type { ExtractedField, ExtractedFields } from '@/core/records/receiptText';
import { createReceiptText } from '@test/factories/records';

import { listLowConfidenceFields } from './listLowConfidenceFields';

const RELIABLE_FIELD: ExtractedField = { origin: 'text', confidence: 0.8, location: null };

function createFields(overrides: Partial<ExtractedFields>): ExtractedFields {
  const blankFields = createReceiptText().extractedFields;
  return { ...blankFields, date: RELIABLE_FIELD, grossAmount: RELIABLE_FIELD, ...overrides };
}

describe('listLowConfidenceFields', () => {
  it('lists a missing date and total, but no other missing field', () => {
    expect(listLowConfidenceFields(createFields({ date: null, grossAmount: null }))).toEqual([
      'date',
      'grossAmount',
    ]);
  });

  it('lists a low-confidence value', () => {
    const merchant = { ...RELIABLE_FIELD, confidence: 0.4 };

    expect(listLowConfidenceFields(createFields({ merchant }))).toEqual(['merchant']);
  });

  it('never lists a value that the user entered', () => {
    const date: ExtractedField = { origin: 'user', confidence: 0, location: null };

    expect(listLowConfidenceFields(createFields({ date }))).toEqual([]);
  });
});
