import type { Receipt } from '@/core/records/receipt';
import { createReceipt } from '@test/factories/records';

import { listReceiptsWithNewFile } from './listReceiptsWithNewFile';

const oldScan = createReceipt({
  source: 'camera',
  fileHash: 'a'.repeat(64),
  createdAt: 1000,
  updatedAt: 1000,
});

it('lists every receipt with a file if startTimestamp is null', () => {
  expect(listReceiptsWithNewFile([oldScan, createReceipt()], null)).toEqual([oldScan]);
});

it.each<[string, Partial<Receipt>, number]>([
  ['a later scan', { createdAt: 3000 }, 1],
  ['a manual entry that was edited later', { source: 'manual', updatedAt: 3000 }, 1],
  ['an earlier scan that was edited later', { updatedAt: 3000 }, 0],
  ['a deleted scan', { createdAt: 3000, deletedAt: 4000 }, 0],
])('for %s with %j returns %i', (_description, fields, expectedCount) => {
  expect(listReceiptsWithNewFile([{ ...oldScan, ...fields }], 2000)).toHaveLength(expectedCount);
});
