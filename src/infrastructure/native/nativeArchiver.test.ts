import { subscribe, unzip, zip } from 'react-native-zip-archive';

import { nativeArchiver } from './nativeArchiver';

jest.mock('react-native-zip-archive', () => ({
  subscribe: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ parentDirectory: { create: jest.fn() } })),
}));

const removeSubscription = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(subscribe).mockReturnValue({ remove: removeSubscription });
});

it('passes decoded paths to the library', async () => {
  await nativeArchiver.zipDirectory('file:///cache/export/', 'file:///cache/B%C3%BCro%202026.zip');

  expect(zip).toHaveBeenCalledWith('/cache/export', '/cache/Büro 2026.zip', expect.anything());
});

it('reports the completed fraction', async () => {
  const onProgress = jest.fn();
  jest.mocked(subscribe).mockImplementationOnce((listener) => {
    listener({ progress: 0.25, filePath: '/backup.zip' });
    return { remove: removeSubscription };
  });

  await nativeArchiver.unzipArchive('file:///backup.zip', 'file:///restore/', { onProgress });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('unsubscribes from progress after a failure', async () => {
  jest.mocked(unzip).mockRejectedValueOnce(new Error('ERR_CORRUPT_ARCHIVE'));

  await Promise.allSettled([nativeArchiver.unzipArchive('file:///backup.zip', 'file:///restore/')]);

  expect(removeSubscription).toHaveBeenCalledTimes(1);
});
