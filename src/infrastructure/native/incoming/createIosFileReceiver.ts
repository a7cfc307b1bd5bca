import { Paths } from 'expo-file-system';
import { ShareIntentModule } from 'expo-share-intent';
import { z } from 'zod';

import type { IncomingFileQueue, ReceivedFile } from './createIncomingFileQueue';
import type { FileReceiver } from './fileReceiver';
import type { FileSystem } from '../../services/storageServices';
import { getUriFileName } from '../getUriFileName';

/** A directory in which iOS or the app's Swift code leaves files. */
interface SourceDirectory {
  uri: string;
  source: ReceivedFile['source'];
  /** Matches the files to queue. Its first group is the display name. */
  fileNamePattern: RegExp;
}

/** The library crashes on a share URL that lacks the fragment. */
const SHARE_URL = /^\w+:\/\/dataUrl=.+#(media|file|text|weburl)$/;

const shareSchema = z.object({
  files: z.array(z.object({ path: z.string(), fileName: z.string() })),
});

function getSourceDirectories({ documentDirectoryUri }: FileSystem): SourceDirectory[] {
  const shareExtensionDirectories = Object.values(Paths.appleSharedContainers).map(
    ({ uri }): SourceDirectory => ({
      uri,
      source: 'share',
      fileNamePattern: /^([\dA-F-]{36}\..+)$/,
    }),
  );
  const openInDirectory: SourceDirectory = {
    uri: `${documentDirectoryUri}Inbox/`,
    source: 'share',
    fileNamePattern: /^(.+)$/s,
  };
  // Written by plugins/AddReceiptsIntent.swift.
  const shortcutDirectory: SourceDirectory = {
    uri: `${documentDirectoryUri}shortcut/`,
    source: 'shortcut',
    fileNamePattern: /^[\dA-F-]{36}_(.*)$/s,
  };
  return [...shareExtensionDirectories, openInDirectory, shortcutDirectory];
}

/**
 * Every file is on disk before the app is notified. Scanning the source directories therefore
 * also finds the files whose notification was lost, and moving them queues each one once.
 */
export function createIosFileReceiver(
  fileSystem: FileSystem,
  queue: IncomingFileQueue,
): FileReceiver {
  async function listPendingFiles(directory: SourceDirectory): Promise<ReceivedFile[]> {
    const fileNames = await fileSystem.listFileNames(directory.uri);
    return fileNames.flatMap((fileName) => {
      const name = directory.fileNamePattern.exec(fileName)?.[1];
      const uri = directory.uri + encodeURIComponent(fileName);
      return name === undefined ? [] : [{ uri, name, source: directory.source }];
    });
  }

  return {
    async receiveShare(payload) {
      const { files } = shareSchema.parse(JSON.parse(String(payload)));
      await queue.moveFiles(
        files.map(({ path, fileName }) => ({ uri: path, name: fileName, source: 'share' })),
      );
    },

    async collectFiles(openedUrl) {
      // The share is requested before the scan, because only its event has the original names.
      if (openedUrl && SHARE_URL.test(openedUrl)) {
        await ShareIntentModule?.getShareIntent(openedUrl);
      }

      const listings = await Promise.all(getSourceDirectories(fileSystem).map(listPendingFiles));
      const files = listings.flat();
      if (openedUrl?.startsWith('file://')) {
        files.push({ uri: openedUrl, name: getUriFileName(openedUrl), source: 'share' });
      }
      await queue.moveFiles(files);
    },
  };
}
