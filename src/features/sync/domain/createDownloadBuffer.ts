import { sortById } from '@/core/records/sortById';
import type { SyncCollection } from '@/core/records/syncDocument';

import { compareDocuments } from './compareDocuments';
import type { ParsedDocument } from './parseDownloadedDocument';

export interface Download extends ParsedDocument {
  /** True if the loser of a tie arrived later, and so may have replaced it on the target. */
  isOverwritten: boolean;
}

/**
 * Collects the winning version of each record over all pages. Storing page by page would rewrite
 * every storage partition once per page.
 */
export interface DownloadBuffer {
  /** The cursor after the last added page. Null while the buffer is empty. */
  cursor: string | null;
  addDocument(parsedDocument: ParsedDocument): void;
  /** In id order. */
  listDownloads(collection: SyncCollection): Download[];
}

function mergeDownloads(earlier: Download | undefined, later: Download): Download {
  if (!earlier?.syncDocument) return later;
  if (!later.syncDocument) return earlier;
  if (compareDocuments(later.syncDocument, earlier.syncDocument) >= 0) return later;

  const isTie = later.syncDocument.record.updatedAt === earlier.syncDocument.record.updatedAt;
  return isTie ? { ...earlier, isOverwritten: true } : earlier;
}

export function createDownloadBuffer(): DownloadBuffer {
  const downloadsByPath = new Map<string, Download>();

  return {
    cursor: null,

    addDocument(parsedDocument) {
      const path = `${parsedDocument.collection}/${parsedDocument.id}`;
      const download = { ...parsedDocument, isOverwritten: false };
      downloadsByPath.set(path, mergeDownloads(downloadsByPath.get(path), download));
    },

    listDownloads(collection) {
      const downloads = [...downloadsByPath.values()].filter(
        (download) => download.collection === collection,
      );
      return sortById(downloads);
    },
  };
}
