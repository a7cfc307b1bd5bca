import type { SyncDocument } from '@/core/records/syncDocument';
import { createReceiptDocument } from '@test/factories/syncDocuments';

import { compareDocuments } from './compareDocuments';

const { record } = createReceiptDocument({ updatedAt: 1000 });
const firstVersion = createReceiptDocument({ ...record, merchant: 'B', note: 'A' });
const secondVersion = createReceiptDocument({ ...record, merchant: 'A', note: 'B' });

function reverseKeys(syncDocument: SyncDocument): SyncDocument {
  const reversedRecord = Object.fromEntries(Object.entries(syncDocument.record).reverse());
  return { ...syncDocument, record: reversedRecord } as SyncDocument;
}

it('prefers the higher updatedAt', () => {
  const laterVersion = createReceiptDocument({ ...secondVersion.record, updatedAt: 1001 });

  expect(compareDocuments(laterVersion, firstVersion)).toBeGreaterThan(0);
});

it('picks the same winner of a tie from either side', () => {
  expect(compareDocuments(firstVersion, secondVersion)).toBe(1);
  expect(compareDocuments(secondVersion, firstVersion)).toBe(-1);
});

it('picks the same winner of a tie for any key order', () => {
  expect(compareDocuments(reverseKeys(firstVersion), reverseKeys(secondVersion))).toBe(1);
});

it('treats versions that differ only in key order as equal', () => {
  expect(compareDocuments(firstVersion, reverseKeys(firstVersion))).toBe(0);
});
