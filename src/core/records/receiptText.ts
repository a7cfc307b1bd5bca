import { z } from 'zod';

import { recordIdSchema } from './fields';

export const MAX_OCR_TEXT_LENGTH = 20_000;

const boxSchema = z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() });
/** A rectangle whose origin is the top-left corner of its page. */
export type Box = z.infer<typeof boxSchema>;

const extractedFieldSchema = z.object({
  origin: z.enum(['text', 'qr', 'e-invoice', 'user']),
  confidence: z.number().min(0).max(1),
  /** Where the value is printed. The box is in fractions (0 to 1) of the page size. */
  location: z.object({ pageIndex: z.int().nonnegative(), box: boxSchema }).nullable(),
});
export type ExtractedField = z.infer<typeof extractedFieldSchema>;

const extractedFieldsSchema = z.object({
  date: extractedFieldSchema.nullable(),
  merchant: extractedFieldSchema.nullable(),
  grossAmount: extractedFieldSchema.nullable(),
  currency: extractedFieldSchema.nullable(),
  vatLines: extractedFieldSchema.nullable(),
  documentNumber: extractedFieldSchema.nullable(),
  withholdingAmount: extractedFieldSchema.nullable(),
});
export type ExtractedFields = z.infer<typeof extractedFieldsSchema>;
export type ExtractedFieldName = keyof ExtractedFields;

/** The large part of a receipt, stored in its own table under the receipt's id. */
export const receiptTextSchema = z.object({
  id: recordIdSchema,
  ocrText: z.string().max(MAX_OCR_TEXT_LENGTH),
  extractedFields: extractedFieldsSchema,
});
export type ReceiptText = z.infer<typeof receiptTextSchema>;

export function createBlankReceiptText(receiptId: string): ReceiptText {
  return {
    id: receiptId,
    ocrText: '',
    extractedFields: {
      date: null,
      merchant: null,
      grossAmount: null,
      currency: null,
      vatLines: null,
      documentNumber: null,
      withholdingAmount: null,
    },
  };
}
