import { createEmitter } from '@/core/createEmitter';
import type { IncomingFile, IncomingFileSource } from '@/infrastructure/services/captureServices';

export interface FakeIncomingFileSource extends IncomingFileSource {
  receiveFiles(files: readonly IncomingFile[], unreadableFileNames?: string[]): void;
}

export function createFakeIncomingFileSource(): FakeIncomingFileSource {
  const arrivals = createEmitter<string[]>();
  let queuedFiles: IncomingFile[] = [];

  return {
    subscribeToArrivals: arrivals.addListener,
    listIncomingFiles: async () => queuedFiles,

    async removeIncomingFile(file) {
      queuedFiles = queuedFiles.filter(({ id }) => id !== file.id);
    },

    receiveFiles(files, unreadableFileNames = []) {
      queuedFiles = [...queuedFiles, ...files];
      arrivals.emitEvent(unreadableFileNames);
    },
  };
}
