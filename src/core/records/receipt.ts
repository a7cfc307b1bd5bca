import { z } from 'zod';

import {
  AREAS,
  calendarDateSchema,
  currencyCodeSchema,
  decimalStringSchema,
  DIRECTIONS,
  fileHashSchema,
  minorUnitsSchema,
  positiveDecimalStringSchema,
  recordIdSchema,
  timestampSchema,
} from './fields';
import { syncedRecordSchema } from './syncedRecord';

export const MAX_MERCHANT_LENGTH = 200;
export const MAX_DOCUMENT_NUMBER_LENGTH = 100;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_VAT_LINE_COUNT = 10;

const FILE_TYPES = ['pdf', 'jpeg', 'png', 'heic', 'xml'] as const;
export type FileType = (typeof FILE_TYPES)[number];

const vatLineSchema = z.object({
  /** Percent. Null for a tax that is printed without a rate, such as US sales tax. */
  vatRate: decimalStringSchema.nullable(),
  grossAmount: minorUnitsSchema,
  vatAmount: minorUnitsSchema,
});
export type VatLine = z.infer<typeof vatLineSchema>;

export const receiptSchema = syncedRecordSchema.extend({
  createdAt: timestampSchema,
  /** True for a tombstone: a deleted receipt whose content has been erased. */
  isPurged: z.boolean(),
  source: z.enum(['camera', 'import', 'share', 'shortcut', 'manual', 'recurring']),
  recurringEntryId: recordIdSchema.nullable(),

  fileHash: fileHashSchema.nullable(),
  fileType: z.enum(FILE_TYPES).nullable(),
  /** `skipped` applies to a receipt whose values were entered without recognition. */
  recognitionStatus: z.enum(['pending', 'completed', 'failed', 'skipped']),
  ocrConfidence: z.number().min(0).max(1).nullable(),
  needsReview: z.boolean(),
  isDuplicateConfirmed: z.boolean(),

  date: calendarDateSchema.nullable(),
  paymentDate: calendarDateSchema.nullable(),
  merchant: z.string().max(MAX_MERCHANT_LENGTH).nullable(),
  documentNumber: z.string().max(MAX_DOCUMENT_NUMBER_LENGTH).nullable(),
  note: z.string().max(MAX_NOTE_LENGTH).nullable(),

  direction: z.enum(DIRECTIONS),
  /** True once the user has chosen `direction`; folders and categories then leave it unchanged. */
  isDirectionConfirmed: z.boolean(),
  currency: currencyCodeSchema,
  /** The total as printed. Negative for a refund. */
  grossAmount: minorUnitsSchema.nullable(),
  vatLines: z.array(vatLineSchema).max(MAX_VAT_LINE_COUNT),
  isVatDeductible: z.boolean(),
  withholdingAmount: minorUnitsSchema.nullable(),
  businessSharePercent: z.int().min(0).max(100),

  /** The four conversion fields are null unless a foreign-currency receipt has a rate. */
  baseCurrency: currencyCodeSchema.nullable(),
  /** Units of `currency` per unit of `baseCurrency`. */
  fxRateToBase: positiveDecimalStringSchema.nullable(),
  /** `provisional` is an earlier day's rate, fetched before that of `date` was published. */
  fxRateSource: z.enum(['service', 'provisional', 'manual']).nullable(),
  baseAmount: z.int().nullable(),

  status: z.enum(['inbox', 'filed']),
  area: z.enum(AREAS),
  suggestedArea: z.enum(AREAS),
  folderId: recordIdSchema.nullable(),
  category: z.string().max(100).nullable(),
});
export type Receipt = z.infer<typeof receiptSchema>;
export type ReceiptSource = Receipt['source'];

/** Returns an inbox receipt with no file and no values. */
export function createBlankReceipt(
  fields: Pick<Receipt, 'id' | 'createdAt' | 'source' | 'currency'>,
): Receipt {
  return {
    id: fields.id,
    updatedAt: fields.createdAt,
    deletedAt: null,
    createdAt: fields.createdAt,
    isPurged: false,
    source: fields.source,
    recurringEntryId: null,
    fileHash: null,
    fileType: null,
    recognitionStatus: 'skipped',
    ocrConfidence: null,
    needsReview: false,
    isDuplicateConfirmed: false,
    date: null,
    paymentDate: null,
    merchant: null,
    documentNumber: null,
    note: null,
    direction: 'expense',
    isDirectionConfirmed: false,
    currency: fields.currency,
    grossAmount: null,
    vatLines: [],
    isVatDeductible: true,
    withholdingAmount: null,
    businessSharePercent: 100,
    baseCurrency: null,
    fxRateToBase: null,
    fxRateSource: null,
    baseAmount: null,
    status: 'inbox',
    area: 'private',
    suggestedArea: 'private',
    folderId: null,
    category: null,
  };
}
