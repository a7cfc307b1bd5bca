import { FILE_FORMATS } from '@/core/fileFormats';
import type { Folder } from '@/core/records/folder';
import type { FileType, Receipt } from '@/core/records/receipt';
import { createPathSegment, createReceiptBaseName } from '@/features/receipts/domain/fileNames';

type AllocatePath = (receipt: Receipt, fileType: FileType) => string;

/**
 * Returns a function that gives each receipt a `folder/date_merchant_amount.extension` path. Paths
 * are unique on a case-insensitive file system too.
 */
export function createPathAllocator(folders: Iterable<Folder>): AllocatePath {
  const useCounts = new Map<string, number>();

  /** `path` contains no parentheses, so a numbered path never equals another path. */
  function numberDuplicate(path: string): string {
    // Both conversions together also equate ß, ẞ and ss.
    const foldedPath = path.toLowerCase().toUpperCase();
    const useCount = (useCounts.get(foldedPath) ?? 0) + 1;
    useCounts.set(foldedPath, useCount);
    return useCount === 1 ? path : `${path}(${useCount})`;
  }

  const directoryNames = new Map<string | null, string>();
  for (const { id, name, area } of folders) {
    directoryNames.set(id, numberDuplicate(createPathSegment(name) || area));
  }

  return (receipt, fileType) => {
    const directoryName = directoryNames.get(receipt.folderId) ?? receipt.area;
    const basePath = numberDuplicate(`${directoryName}/${createReceiptBaseName(receipt)}`);
    return `${basePath}.${FILE_FORMATS[fileType].extension}`;
  };
}
