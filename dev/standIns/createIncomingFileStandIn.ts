import { createEmitter } from '@/core/createEmitter';
import { nativeCrypto } from '@/infrastructure/native/nativeCrypto';
import type {
  IncomingFile,
  IncomingFileSource,
  PickedFile,
} from '@/infrastructure/services/captureServices';

import type { StandInContext } from './standInContext';
import { getFileRootUrl } from '../protocol';

export interface IncomingFileStandIn extends IncomingFileSource {
  /** Moves `files` into the queue, as if another app had shared them. */
  receiveFiles(files: readonly PickedFile[], source: IncomingFile['source']): Promise<void>;
}

export function createIncomingFileStandIn({
  connectService,
  deviceUrl,
}: StandInContext): IncomingFileStandIn {
  const rows = connectService('incomingFileRows');
  const fileSystem = connectService('fileSystem');
  const arrivals = createEmitter<string[]>();

  function getFileUri(id: string): string {
    return `${getFileRootUrl(deviceUrl)}documents/incoming/${id}`;
  }

  return {
    subscribeToArrivals: arrivals.addListener,

    async listIncomingFiles() {
      const entries = await rows.readAllRows();
      return entries.map(([id, json]) => ({ ...JSON.parse(json), id, uri: getFileUri(id) }));
    },

    async removeIncomingFile({ id, uri }) {
      await rows.multiRemove([id]);
      await fileSystem.removeFile(uri);
    },

    async receiveFiles(files, source) {
      for (const { uri, name } of files) {
        const id = nativeCrypto.createUuid();
        await fileSystem.moveFile(uri, getFileUri(id));
        await rows.multiSet([[id, JSON.stringify({ name, source })]]);
      }
      arrivals.emitEvent([]);
    },
  };
}
