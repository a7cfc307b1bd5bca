import type { FileSystem } from '@/infrastructure/services/storageServices';

/** Returns the directory that holds every cached image of one original. */
export function getPreviewDirectoryUri(fileSystem: FileSystem, fileHash: string): string {
  return `${fileSystem.cacheDirectoryUri}previews/${fileHash}/`;
}
