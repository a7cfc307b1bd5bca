import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { FirebaseError } from 'firebase/app';
import { deleteDoc, doc, setDoc } from 'firebase/firestore';
import cloneDeep from 'lodash/cloneDeep';
import set from 'lodash/set';
import times from 'lodash/times';
import truncate from 'lodash/truncate';
import type { z } from 'zod';

import { folderSchema } from '@/core/records/folder';
import { MAX_VAT_LINE_COUNT, receiptSchema } from '@/core/records/receipt';
import { receiptTextSchema } from '@/core/records/receiptText';
import { recurringEntrySchema } from '@/core/records/recurringEntry';
import {
  SYNC_COLLECTIONS,
  SYNC_FORMAT_VERSION,
  type SyncCollection,
  type SyncDocument,
  syncDocumentSchema,
} from '@/core/records/syncDocument';
import { taxSettingSchema } from '@/core/records/taxSetting';
import { tripSchema } from '@/core/records/trip';
import { convertToFirestore } from '@/infrastructure/firebase/documentConversion';
import {
  createFolder,
  createRecurringEntry,
  createTaxSettings,
  createTrip,
} from '@test/factories/records';
import { createReceiptDocument } from '@test/factories/syncDocuments';

import { listFieldSamples } from '../support/listFieldSamples';
import { setUpRulesEnvironment, type TestUser } from '../support/setUpRulesEnvironment';
import { getDocumentPath, writeDocument } from '../support/storedDocuments';

interface RecordType {
  name: string;
  collection: SyncCollection;
  schema: z.ZodObject;
  record: object;
}

const RECORD_TYPES: RecordType[] = [
  { name: 'folder', collection: 'folders', schema: folderSchema, record: createFolder() },
  { name: 'trip', collection: 'trips', schema: tripSchema, record: createTrip() },
  {
    name: 'receipt',
    collection: 'receipts',
    schema: receiptSchema.extend(receiptTextSchema.shape),
    record: createReceiptDocument().record,
  },
  {
    name: 'recurring entry',
    collection: 'recurringEntries',
    schema: recurringEntrySchema,
    record: createRecurringEntry(),
  },
  ...taxSettingSchema.options.map((schema): RecordType => {
    const id = schema.shape.id.value;
    const record = { id, updatedAt: 0, deletedAt: null, value: createTaxSettings()[id] };
    return { name: `${id} setting`, collection: 'taxSettings', schema, record };
  }),
];

const environment = setUpRulesEnvironment();
let owner: TestUser;

beforeEach(async () => {
  owner = await environment.createEntitledUser();
});

async function isAllowedByRules(path: string, syncDocument: SyncDocument): Promise<boolean> {
  try {
    await setDoc(doc(owner.firestore, path), convertToFirestore(syncDocument));
  } catch (error) {
    if (error instanceof FirebaseError && error.code === 'permission-denied') return false;
    throw error;
  }
  await deleteDoc(doc(owner.firestore, path));
  return true;
}

it('covers every synced collection', () => {
  expect(new Set(RECORD_TYPES.map(({ collection }) => collection))).toEqual(
    new Set(SYNC_COLLECTIONS),
  );
});

it.each(RECORD_TYPES)(
  'agrees with the schema on each field of a $name',
  async ({ collection, schema, record }) => {
    const validDocument = syncDocumentSchema.parse({
      formatVersion: SYNC_FORMAT_VERSION,
      collection,
      record,
    });
    const path = getDocumentPath(owner.uid, validDocument);
    const disagreements: string[] = [];

    for (const { fieldPath, value } of listFieldSamples(schema)) {
      const sampleDocument = set(cloneDeep(validDocument), `record.${fieldPath}`, value);
      const isValid = syncDocumentSchema.safeParse(sampleDocument).success;
      if ((await isAllowedByRules(path, sampleDocument)) !== isValid) {
        disagreements.push(`${fieldPath} = ${truncate(JSON.stringify(value))}`);
      }
    }

    expect(disagreements).toEqual([]);
  },
  300_000,
);

describe('vatLines', () => {
  function createReceiptWithVatLines(lineCount: number): SyncDocument {
    const vatLine = { vatRate: '19', grossAmount: 119, vatAmount: 19 };
    return createReceiptDocument({ vatLines: times(lineCount, () => vatLine) });
  }

  it("may reach the schema's limit", async () => {
    await assertSucceeds(writeDocument(owner, createReceiptWithVatLines(MAX_VAT_LINE_COUNT)));
  });

  it("may not exceed the schema's limit", async () => {
    await assertFails(writeDocument(owner, createReceiptWithVatLines(MAX_VAT_LINE_COUNT + 1)));
  });
});
