import { createReceiptDocument } from '@test/factories/syncDocuments';

import { createDownloadBuffer, type Download } from './createDownloadBuffer';
import { parseDownloadedDocument } from './parseDownloadedDocument';

const winner = createReceiptDocument({ updatedAt: 2000, note: 'B' });
const tieLoser = createReceiptDocument({ ...winner.record, note: 'A' });
const olderVersion = createReceiptDocument({ ...winner.record, updatedAt: 1000 });

function bufferValues(values: unknown[]): Download[] {
  const buffer = createDownloadBuffer();
  for (const value of values) buffer.addDocument(parseDownloadedDocument(value));
  return buffer.listDownloads('receipts');
}

it.each([
  ['first', [winner, olderVersion]],
  ['last', [olderVersion, tieLoser, winner]],
])('keeps only the winning version when it arrives %s', (_, values) => {
  expect(bufferValues(values)).toMatchObject([{ syncDocument: winner, isOverwritten: false }]);
});

it('marks the winner of a tie as overwritten when the loser arrives after it', () => {
  expect(bufferValues([winner, tieLoser])).toMatchObject([
    { syncDocument: winner, isOverwritten: true },
  ]);
});
