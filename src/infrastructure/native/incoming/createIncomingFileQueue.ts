import { Mutex } from 'async-mutex';

import { createEmitter } from '@/core/createEmitter';

import { formatQueuedFileName, parseQueuedFileName } from './queuedFileName';
import type { IncomingFile, IncomingFileSource } from '../../services/captureServices';
import type { Services } from '../../services/services';

export type ReceivedFile = Omit<IncomingFile, 'id'>;

export interface IncomingFileQueue extends IncomingFileSource {
  /** Takes files that the app owns. Skips a missing file, which an earlier call has moved. */
  moveFiles(files: ReceivedFile[]): Promise<void>;
  /** Takes files that another app owns. */
  copyFiles(files: ReceivedFile[]): Promise<void>;
  reportArrival(unreadableFileNames: string[]): void;
}

/** The queue is a directory, which a file enters by one atomic move. No file is read into memory. */
export function createIncomingFileQueue({
  fileSystem,
  crypto,
}: Pick<Services, 'fileSystem' | 'crypto'>): IncomingFileQueue {
  const directoryUri = `${fileSystem.documentDirectoryUri}incoming/`;
  const partialCopyUri = `${directoryUri}partial`;
  const mutex = new Mutex();
  const arrivals = createEmitter();
  const unreportedFileNames: string[] = [];

  function reportArrival(unreadableFileNames: string[]): void {
    unreportedFileNames.push(...unreadableFileNames);
    arrivals.emitEvent();
  }

  async function moveFile({ uri, name, source }: ReceivedFile): Promise<void> {
    if ((await fileSystem.getFileSize(uri)) === null) return;
    const fileName = formatQueuedFileName({ id: crypto.createUuid(), source, name });
    await fileSystem.moveFile(uri, directoryUri + encodeURIComponent(fileName));
  }

  async function copyFile(file: ReceivedFile): Promise<void> {
    try {
      await fileSystem.copyFile(file.uri, partialCopyUri);
      await moveFile({ ...file, uri: partialCopyUri });
    } finally {
      await fileSystem.removeFile(partialCopyUri);
    }
  }

  async function enqueueFiles(
    files: ReceivedFile[],
    enqueueFile: (file: ReceivedFile) => Promise<void>,
  ): Promise<void> {
    if (files.length === 0) return;
    const results = await Promise.allSettled(
      files.map((file) => mutex.runExclusive(() => enqueueFile(file))),
    );
    const unreadableFiles = files.filter((_, index) => results[index]?.status === 'rejected');
    reportArrival(unreadableFiles.map((file) => file.name));
  }

  return {
    reportArrival,
    moveFiles: (files) => enqueueFiles(files, moveFile),
    copyFiles: (files) => enqueueFiles(files, copyFile),
    removeIncomingFile: (file) => fileSystem.removeFile(file.uri),

    async listIncomingFiles() {
      // The mutex keeps the files of one share together in one listing.
      const fileNames = await mutex.runExclusive(() => fileSystem.listFileNames(directoryUri));
      return fileNames.flatMap((fileName) => {
        const metadata = parseQueuedFileName(fileName);
        return metadata ? [{ ...metadata, uri: directoryUri + encodeURIComponent(fileName) }] : [];
      });
    },

    subscribeToArrivals(listener) {
      const notifyListener = (): void => listener(unreportedFileNames.splice(0));
      // On a cold start, a file can fail before the first subscription.
      if (unreportedFileNames.length > 0) notifyListener();
      return arrivals.addListener(notifyListener);
    },
  };
}
