import chunk from 'lodash/chunk';

import { returnOrphanedReceiptsToInbox } from '@/features/receipts/data/orphanedReceipts';

import { storeDownloads } from './storeDownloads';
import type { SyncRun } from './syncRun';
import { createDownloadBuffer } from '../../domain/createDownloadBuffer';
import { parseDownloadedDocument } from '../../domain/parseDownloadedDocument';
import { TRANSFER_ORDER } from '../../domain/transferOrder';

const WRITE_BATCH_SIZE = 200;

async function fillDownloadBuffer(run: SyncRun, storedCursor: string | null): Promise<void> {
  const buffer = run.cache.downloadBuffer;
  let hasMore = true;
  while (hasMore) {
    await run.yieldOrAbort();
    const page = await run.target.downloadChanges(buffer.cursor ?? storedCursor);
    for (const value of page.documents) {
      buffer.addDocument(parseDownloadedDocument(value));
      await run.yieldOrAbort();
    }
    buffer.cursor = page.cursor;
    hasMore = page.hasMore;
  }
}

async function storeDownloadBuffer(run: SyncRun): Promise<void> {
  for (const collection of TRANSFER_ORDER) {
    const downloads = run.cache.downloadBuffer.listDownloads(collection);
    for (const batch of chunk(downloads, WRITE_BATCH_SIZE)) {
      await run.yieldOrAbort();
      await storeDownloads(run, collection, batch);
    }
  }
}

/** The cursor is stored last, so that an interrupted download is repeated. */
export async function downloadRecords(run: SyncRun): Promise<void> {
  const { metadata, cache, dataSetId } = run;
  const storedCursor = metadata.getCheckpoint()?.cursor ?? null;
  await fillDownloadBuffer(run, storedCursor);
  await storeDownloadBuffer(run);

  const { cursor } = cache.downloadBuffer;
  if (cursor !== storedCursor) await metadata.saveCheckpoint({ dataSetId, cursor });
  cache.downloadBuffer = createDownloadBuffer();
  await run.yieldOrAbort();
  await returnOrphanedReceiptsToInbox(run.services);
}
