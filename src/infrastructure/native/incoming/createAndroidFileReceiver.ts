import { getShareExtensionKey, ShareIntentModule } from 'expo-share-intent';
import { z } from 'zod';

import type { IncomingFileQueue } from './createIncomingFileQueue';
import type { FileReceiver } from './fileReceiver';
import type { FileSystem } from '../../services/storageServices';
import { getUriFileName } from '../getUriFileName';

/** Only this scheme is accepted, because a `file:` URI could name one of the app's own files. */
const CONTENT_SCHEME = 'content://';

const shareSchema = z.object({ files: z.array(z.unknown()) });
const sharedFileSchema = z.object({
  contentUri: z.string().startsWith(CONTENT_SCHEME),
  fileName: z.string().nullish(),
  filePath: z.string().nullish(),
});

/** A single-file share has a second array entry that is not a file. */
function parseSharedFiles(payload: unknown): z.infer<typeof sharedFileSchema>[] {
  const { files } = shareSchema.parse(payload);
  return files.flatMap((entry) => sharedFileSchema.safeParse(entry).data ?? []);
}

/** Has the library emit the share that started the activity, if there is one. */
async function requestLaunchShare(): Promise<void> {
  try {
    await ShareIntentModule?.getShareIntent('');
  } catch (error) {
    // The library keeps an unreadable share, which would fail again on each activation.
    await ShareIntentModule?.clearShareIntent(getShareExtensionKey());
    throw error;
  }
}

export function createAndroidFileReceiver(
  fileSystem: FileSystem,
  queue: IncomingFileQueue,
): FileReceiver {
  async function removeCacheCopy(filePath: string): Promise<void> {
    const fileName = filePath.slice(filePath.lastIndexOf('/') + 1);
    await fileSystem.removeFile(fileSystem.cacheDirectoryUri + encodeURIComponent(fileName));
  }

  return {
    async receiveShare(payload) {
      const sharedFiles = parseSharedFiles(payload);
      // The library's cache copies are unusable: files with the same name overwrite each other.
      await queue.copyFiles(
        sharedFiles.map(({ contentUri, fileName }) => ({
          uri: contentUri,
          name: fileName ?? getUriFileName(contentUri),
          source: 'share',
        })),
      );
      for (const { filePath } of sharedFiles) {
        if (filePath) await removeCacheCopy(filePath);
      }
    },

    async collectFiles(openedUrl) {
      if (openedUrl?.startsWith(CONTENT_SCHEME)) {
        const name = getUriFileName(openedUrl);
        await queue.copyFiles([{ uri: openedUrl, name, source: 'share' }]);
      }
      await requestLaunchShare();
    },
  };
}
