import { z } from 'zod';

import { folderSchema } from './folder';
import { receiptSchema } from './receipt';
import { receiptTextSchema } from './receiptText';
import { recurringEntrySchema } from './recurringEntry';
import { taxSettingSchema } from './taxSetting';
import { tripSchema } from './trip';

export const SYNC_FORMAT_VERSION = 1;

export const SYNC_COLLECTIONS = [
  'folders',
  'taxSettings',
  'recurringEntries',
  'receipts',
  'trips',
] as const;
export type SyncCollection = (typeof SYNC_COLLECTIONS)[number];

const envelopeSchema = z.object({ formatVersion: z.literal(SYNC_FORMAT_VERSION) });

/** One record in its transfer format. A receipt includes its recognized text. */
export const syncDocumentSchema = z.discriminatedUnion('collection', [
  envelopeSchema.extend({ collection: z.literal('folders'), record: folderSchema }),
  envelopeSchema.extend({ collection: z.literal('taxSettings'), record: taxSettingSchema }),
  envelopeSchema.extend({
    collection: z.literal('recurringEntries'),
    record: recurringEntrySchema,
  }),
  envelopeSchema.extend({
    collection: z.literal('receipts'),
    record: receiptSchema.extend(receiptTextSchema.shape),
  }),
  envelopeSchema.extend({ collection: z.literal('trips'), record: tripSchema }),
]);
export type SyncDocument = z.infer<typeof syncDocumentSchema>;
