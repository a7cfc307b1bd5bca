import { Mutex } from 'async-mutex';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { ShareIntentModule } from 'expo-share-intent';
import type { PlatformOSType } from 'react-native';

import { createAndroidFileReceiver } from './createAndroidFileReceiver';
import { createIncomingFileQueue } from './createIncomingFileQueue';
import { createIosFileReceiver } from './createIosFileReceiver';
import type { IncomingFileSource } from '../../services/captureServices';
import type { Services } from '../../services/services';
import { subscribeToForeground } from '../../services/subscribeToForeground';

const UNKNOWN_FILE_NAME = '';

/**
 * Queues files from now on, outside React, so that neither the lock nor onboarding delays a copy
 * beyond the lifetime of the sender's read permission.
 */
export function createIncomingFileSource(
  services: Pick<Services, 'appLifecycle' | 'crypto' | 'fileSystem'>,
  platform: PlatformOSType,
): IncomingFileSource {
  const queue = createIncomingFileQueue(services);
  const createReceiver = platform === 'ios' ? createIosFileReceiver : createAndroidFileReceiver;
  const receiver = createReceiver(services.fileSystem, queue);
  const mutex = new Mutex();

  function reportFailure(): void {
    queue.reportArrival([UNKNOWN_FILE_NAME]);
  }

  function collectFiles(): void {
    const openedUrl = getLinkingURL();
    if (openedUrl) clearInitialURL();
    mutex.runExclusive(() => receiver.collectFiles(openedUrl)).catch(reportFailure);
  }

  // The library's hook would drop a share when Face ID makes the app inactive.
  ShareIntentModule?.addListener('onChange', ({ value }) => {
    receiver.receiveShare(value).catch(reportFailure);
  });
  addEventListener('url', collectFiles);
  subscribeToForeground(services.appLifecycle, collectFiles);
  collectFiles();

  return queue;
}
