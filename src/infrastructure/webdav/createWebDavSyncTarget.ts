import { recordIdSchema } from '@/core/records/fields';

import {
  CHANGES_PATH,
  createChangeFileName,
  FIRST_SEGMENT_NUMBER,
  getLastSegmentNumber,
  getSegmentPath,
  listCompleteChangeFiles,
  readChangeFile,
} from './changeFiles';
import type { WebDavClient } from './createWebDavClient';
import type { Crypto } from '../services/deviceServices';
import { type ChangePage, SyncError, type SyncTarget } from '../services/syncServices';

const DATA_SET_ID_PATH = `${CHANGES_PATH}data-set-id.txt`;
export const SEGMENT_FILE_COUNT = 100;
const PAGE_FILE_COUNT = 10;

/** Every earlier segment has been read completely. */
interface Cursor {
  segmentNumber: number;
  readFileNames: string[];
}

function parseCursor(cursor: string | null): Cursor {
  if (cursor === null) return { segmentNumber: FIRST_SEGMENT_NUMBER, readFileNames: [] };
  return JSON.parse(cursor) as Cursor;
}

/** Resolves with null if the server no longer has everything that the cursor has passed. */
async function downloadPage(
  client: WebDavClient,
  { segmentNumber, readFileNames }: Cursor,
): Promise<ChangePage | null> {
  // Checked before the listing: no upload is confirmed in a segment that has a successor.
  const lastSegmentNumber = await getLastSegmentNumber(client);
  const isSegmentClosed = segmentNumber < lastSegmentNumber;
  const files = await listCompleteChangeFiles(client, segmentNumber);
  const hasReadFiles = readFileNames.every((fileName) =>
    files.some(({ name }) => name === fileName),
  );
  if (segmentNumber > lastSegmentNumber || !hasReadFiles) return null;

  const unreadFiles = files.filter(({ name }) => !readFileNames.includes(name));
  const pageFiles = unreadFiles.slice(0, PAGE_FILE_COUNT);

  const documents: unknown[] = [];
  for (const file of pageFiles) {
    documents.push(...(await readChangeFile(client, segmentNumber, file)));
  }

  const hasUnreadFiles = unreadFiles.length > pageFiles.length;
  const nextCursor: Cursor =
    isSegmentClosed && !hasUnreadFiles
      ? { segmentNumber: segmentNumber + 1, readFileNames: [] }
      : { segmentNumber, readFileNames: [...readFileNames, ...pageFiles.map(({ name }) => name)] };
  const hasMore = isSegmentClosed || hasUnreadFiles;
  return { documents, cursor: JSON.stringify(nextCursor), hasMore };
}

async function getWritableSegmentNumber(client: WebDavClient): Promise<number> {
  const segmentNumber = await getLastSegmentNumber(client);
  const files = await listCompleteChangeFiles(client, segmentNumber);
  return files.length < SEGMENT_FILE_COUNT ? segmentNumber : segmentNumber + 1;
}

/** Servers ignore `If-Match`, so each upload is a new change file and none is ever rewritten. */
export function createWebDavSyncTarget(client: WebDavClient, crypto: Crypto): SyncTarget {
  async function writeChangeFile(bytes: Uint8Array): Promise<void> {
    const segmentNumber = await getWritableSegmentNumber(client);
    const fileName = createChangeFileName(crypto.createUuid(), bytes.length);
    await client.writeFile(getSegmentPath(segmentNumber) + fileName, bytes);

    // Readers may have left a segment that another device closed during the write.
    if (segmentNumber < (await getLastSegmentNumber(client))) await writeChangeFile(bytes);
  }

  async function readDataSetId(): Promise<string | null> {
    // PROPFIND first: it has the short timeout, and fails on a host that is not a WebDAV server.
    if ((await client.getFileSize(DATA_SET_ID_PATH)) === null) return null;

    const bytes = (await client.readFile(DATA_SET_ID_PATH)) ?? new Uint8Array();
    return recordIdSchema.safeParse(new TextDecoder().decode(bytes)).data ?? null;
  }

  async function createDataSetId(): Promise<string> {
    const dataSetId = crypto.createUuid();
    await client.writeFile(DATA_SET_ID_PATH, new TextEncoder().encode(dataSetId));
    return dataSetId;
  }

  return {
    getDataSetId: async () => (await readDataSetId()) ?? createDataSetId(),
    subscribeToChanges: () => () => {},

    async downloadChanges(cursor) {
      const page = await downloadPage(client, parseCursor(cursor));
      if (page) return page;

      // The NAS was restored from an older snapshot. A new id makes every device upload again.
      await createDataSetId();
      throw new SyncError('serverError', 'A change file that the cursor has passed is missing');
    },

    async uploadDocuments(documents) {
      await writeChangeFile(new TextEncoder().encode(JSON.stringify(documents)));
      return { rejectedKeys: [] };
    },
  };
}
