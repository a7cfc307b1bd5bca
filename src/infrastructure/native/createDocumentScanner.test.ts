import SystemScanner from 'react-native-document-scanner-plugin';

import { createMemoryFileSystem } from '@test/fakes/createMemoryFileSystem';
import { nodeCrypto } from '@test/fakes/nodeCrypto';

import { createDocumentScanner } from './createDocumentScanner';
import { removeTemporaryFiles } from '../storage/temporaryFiles';

jest.mock('expo-camera', () => ({}));
jest.mock('react-native-document-scanner-plugin', () => ({ scanDocument: jest.fn() }));

const fileSystem = createMemoryFileSystem();
const scanner = createDocumentScanner({ fileSystem, crypto: nodeCrypto });

beforeEach(() => {
  const scannedImages = ['file:///app/documents/b.jpg', 'file:///app/documents/a.jpg'];
  fileSystem.files.clear();
  scannedImages.forEach((uri, index) => fileSystem.files.set(uri, Uint8Array.of(index)));
  jest.mocked(SystemScanner.scanDocument).mockResolvedValue({ scannedImages });
});

it('returns the pages in the order of scanning', async () => {
  const pages = await scanner.scanPages();

  expect(pages.map(({ uri }) => fileSystem.files.get(uri)?.[0])).toEqual([0, 1]);
});

it('leaves no abandoned page after the cleanup on launch', async () => {
  await scanner.scanPages();

  await removeTemporaryFiles(fileSystem);

  expect(fileSystem.files.size).toBe(0);
});

it('returns no page on cancel', async () => {
  jest.mocked(SystemScanner.scanDocument).mockResolvedValue({});

  expect(await scanner.scanPages()).toEqual([]);
});
