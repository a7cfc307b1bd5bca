import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeAppLifecycle, type FakeAppLifecycle } from '@test/fakes/createFakeAppLifecycle';
import { createMemoryFileSystem, type MemoryFileSystem } from '@test/fakes/createMemoryFileSystem';
import { nodeCrypto } from '@test/fakes/nodeCrypto';

import { createIncomingFileSource } from './createIncomingFileSource';
import type { IncomingFileSource } from '../../services/captureServices';

jest.mock('expo-file-system', () => ({
  Paths: { appleSharedContainers: { 'group.example': { uri: 'file:///group/' } } },
}));
jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));
jest.mock('expo-share-intent', () => ({
  getShareExtensionKey: jest.fn(),
  ShareIntentModule: {
    addListener: jest.fn(),
    clearShareIntent: jest.fn(),
    getShareIntent: jest.fn(),
  },
}));

const linking = jest.requireMock('expo-linking');
const shareIntent = jest.requireMock('expo-share-intent').ShareIntentModule;

let fileSystem: MemoryFileSystem;
let appLifecycle: FakeAppLifecycle;

beforeEach(() => {
  jest.resetAllMocks();
  linking.getLinkingURL.mockReturnValue(null);
  linking.clearInitialURL.mockImplementation(() => linking.getLinkingURL.mockReturnValue(null));
  shareIntent.clearShareIntent.mockImplementation(() => shareIntent.getShareIntent.mockReset());
  fileSystem = createMemoryFileSystem();
  appLifecycle = createFakeAppLifecycle();
});

function createFile(uri: string, byte = 1): string {
  fileSystem.files.set(uri, Uint8Array.of(byte));
  return uri;
}

function setLaunchShare(value: unknown): void {
  shareIntent.getShareIntent.mockImplementationOnce(async () => {
    const [, onChange] = shareIntent.addListener.mock.lastCall;
    onChange({ value });
  });
}

async function launchApp(platform: 'ios' | 'android'): Promise<IncomingFileSource> {
  const source = createIncomingFileSource(
    { appLifecycle, crypto: nodeCrypto, fileSystem },
    platform,
  );
  await flushPromises();
  return source;
}

async function activateApp(): Promise<void> {
  appLifecycle.changeState('active');
  await flushPromises();
}

async function openUrl(url: string): Promise<void> {
  linking.getLinkingURL.mockReturnValue(url);
  const [, onUrl] = linking.addEventListener.mock.lastCall;
  onUrl({ url });
  await flushPromises();
}

describe('on iOS', () => {
  const UUID = '3F2B8C1E-5A47-4D09-9B6E-0C7D1A2E4F58';

  it('queues the share that launched the app once, under its original name', async () => {
    const path = createFile(`file:///group/${UUID}.pdf`);
    linking.getLinkingURL.mockReturnValue('bonfolio://dataUrl=bonfolioShareKey?nonce=1#file');
    setLaunchShare(JSON.stringify({ files: [{ path, fileName: 'invoice.pdf' }] }));

    const source = await launchApp('ios');

    expect(await source.listIncomingFiles()).toMatchObject([
      { name: 'invoice.pdf', source: 'share' },
    ]);
  });

  it('queues a shared file whose URL never arrived', async () => {
    createFile(`file:///group/${UUID}.pdf`);

    const source = await launchApp('ios');

    expect(await source.listIncomingFiles()).toHaveLength(1);
  });

  it('ignores the system files of the app group', async () => {
    createFile('file:///group/.com.apple.mobile_container_manager.metadata.plist');

    const source = await launchApp('ios');

    expect(await source.listIncomingFiles()).toEqual([]);
  });

  it.each(['documents/Inbox', 'tmp/app-Inbox'])(
    'queues a file opened in %s once',
    async (directory) => {
      const source = await launchApp('ios');

      await openUrl(createFile(`file:///app/${directory}/May%20rent.pdf`));

      expect(await source.listIncomingFiles()).toMatchObject([
        { name: 'May rent.pdf', source: 'share' },
      ]);
    },
  );

  it('queues the files of the Shortcuts action with their source', async () => {
    const source = await launchApp('ios');
    createFile(`file:///app/documents/shortcut/${UUID}_taxi.jpg`);

    await openUrl('bonfolio://shortcut');

    expect(await source.listIncomingFiles()).toMatchObject([
      { name: 'taxi.jpg', source: 'shortcut' },
    ]);
  });

  it('does not pass a share URL without a fragment to the library', async () => {
    await launchApp('ios');

    await openUrl('bonfolio://dataUrl=bonfolioShareKey');

    expect(shareIntent.getShareIntent).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  it('queues the one file of a single-file share', async () => {
    const sharedFile = { contentUri: createFile('content://mail/1'), fileName: 'invoice.pdf' };
    setLaunchShare({ files: [sharedFile, ['type', 'file']] });

    const source = await launchApp('android');

    expect(await source.listIncomingFiles()).toMatchObject([
      { name: 'invoice.pdf', source: 'share' },
    ]);
  });

  it('keeps the contents of two files with the same name apart', async () => {
    const files = [1, 2].map((byte) => ({
      contentUri: createFile(`content://mail/${byte}`, byte),
      fileName: 'scan.pdf',
    }));
    setLaunchShare({ files });

    const source = await launchApp('android');

    const queuedFiles = await source.listIncomingFiles();
    expect(queuedFiles.map(({ uri }) => fileSystem.files.get(uri)?.[0])).toEqual([1, 2]);
  });

  it("removes the library's cache copy", async () => {
    const cacheCopyUri = createFile('file:///app/cache/May%20rent.pdf');
    const contentUri = createFile('content://mail/1');
    setLaunchShare({ files: [{ contentUri, filePath: '/app/cache/May rent.pdf' }] });

    await launchApp('android');

    expect(fileSystem.files.has(cacheCopyUri)).toBe(false);
  });

  it('does not queue an opened file again on activation', async () => {
    const source = await launchApp('android');
    await openUrl(createFile('content://files/document/primary%3ADownload%2Frent.pdf'));

    await activateApp();

    expect(await source.listIncomingFiles()).toMatchObject([{ name: 'rent.pdf', source: 'share' }]);
  });

  it("ignores a URL that names one of the app's own files", async () => {
    const source = await launchApp('android');

    await openUrl(createFile('file:///app/documents/originals/1'));

    expect(await source.listIncomingFiles()).toEqual([]);
  });

  it('reports a share that cannot be read once', async () => {
    shareIntent.getShareIntent.mockRejectedValue(new Error('SecurityException'));
    const listener = jest.fn();

    (await launchApp('android')).subscribeToArrivals(listener);
    await activateApp();

    expect(listener.mock.calls).toEqual([[['']]]);
  });
});
