import type { WebDavClient } from './createWebDavClient';
import type { WebDavResource } from './parseMultistatus';
import { SyncError } from '../services/syncServices';

/** Holds numbered segment directories, so that no listing and no cursor grows without bound. */
export const CHANGES_PATH = 'Bonfolio/changes/';

export const FIRST_SEGMENT_NUMBER = 1;

/** The name states the size, so a listing shows whether an upload is complete. */
const CHANGE_FILE_NAME = /^[\da-f-]{36}_(\d+)\.json$/;

export function createChangeFileName(uuid: string, byteCount: number): string {
  return `${uuid}_${byteCount}.json`;
}

export function getSegmentPath(segmentNumber: number): string {
  return `${CHANGES_PATH}${segmentNumber}/`;
}

export async function getLastSegmentNumber(client: WebDavClient): Promise<number> {
  const resources = await client.listDirectory(CHANGES_PATH);
  const segmentNames = resources.map(({ name }) => name).filter((name) => /^\d+$/.test(name));
  return Math.max(FIRST_SEGMENT_NUMBER, ...segmentNames.map(Number));
}

export async function listCompleteChangeFiles(
  client: WebDavClient,
  segmentNumber: number,
): Promise<WebDavResource[]> {
  const resources = await client.listDirectory(getSegmentPath(segmentNumber));
  return resources.filter(
    ({ name, byteCount }) => CHANGE_FILE_NAME.exec(name)?.[1] === String(byteCount),
  );
}

/** A damaged file counts as one invalid document, which sync reports and skips. */
function parseDocuments(bytes: Uint8Array): unknown[] {
  try {
    return [JSON.parse(new TextDecoder().decode(bytes))].flat();
  } catch {
    return [null];
  }
}

export async function readChangeFile(
  client: WebDavClient,
  segmentNumber: number,
  { name, byteCount }: WebDavResource,
): Promise<unknown[]> {
  const bytes = await client.readFile(getSegmentPath(segmentNumber) + name);
  if (bytes?.length !== byteCount) {
    throw new SyncError('corruptTransfer', `${name} was received with ${bytes?.length} bytes`);
  }
  return parseDocuments(bytes);
}
