import { z } from 'zod';

import { calendarDateSchema, timestampSchema } from './fields';
import { receiptSchema } from './receipt';
import { syncedRecordSchema } from './syncedRecord';

export const RECURRENCE_INTERVALS = ['monthly', 'quarterly', 'yearly'] as const;
export type RecurrenceInterval = (typeof RECURRENCE_INTERVALS)[number];

export const recurringEntrySchema = syncedRecordSchema.extend({
  createdAt: timestampSchema,
  template: receiptSchema.pick({
    merchant: true,
    note: true,
    direction: true,
    currency: true,
    grossAmount: true,
    vatLines: true,
    isVatDeductible: true,
    withholdingAmount: true,
    businessSharePercent: true,
    area: true,
    folderId: true,
    category: true,
  }),
  /** The number of edits to `template`; it determines the `updatedAt` of generated receipts. */
  editCount: z.int().nonnegative(),
  interval: z.enum(RECURRENCE_INTERVALS),
  /** The date of the receipt that the entry was created from. Generation starts after it. */
  startDate: calendarDateSchema,
  endDate: calendarDateSchema.nullable(),
});
export type RecurringEntry = z.infer<typeof recurringEntrySchema>;
