import { copyAsync } from 'expo-file-system/legacy';

import { nativeFileSystem } from './nativeFileSystem';

jest.mock('expo-file-system/legacy', () => ({ copyAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { document: { uri: 'file:///documents/' }, cache: { uri: 'file:///cache/' } },
  File: jest.fn(() => ({ parentDirectory: { create: jest.fn() }, write: jest.fn(), size: 2 })),
}));

it('rejects a write that stored only some of the bytes', async () => {
  const write = nativeFileSystem.writeBytes('file:///cache/original', Uint8Array.of(1, 2, 3));

  await expect(write).rejects.toThrow('ENOSPC: wrote 2 of 3 bytes');
});

it('copies a content URI as a stream', async () => {
  await nativeFileSystem.copyFile('content://mail/1', 'file:///cache/copy');

  expect(copyAsync).toHaveBeenCalledWith({ from: 'content://mail/1', to: 'file:///cache/copy' });
});
