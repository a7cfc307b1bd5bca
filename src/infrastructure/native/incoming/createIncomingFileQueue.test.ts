import { createMemoryFileSystem, type MemoryFileSystem } from '@test/fakes/createMemoryFileSystem';
import { nodeCrypto } from '@test/fakes/nodeCrypto';

import {
  createIncomingFileQueue,
  type IncomingFileQueue,
  type ReceivedFile,
} from './createIncomingFileQueue';

const invoice: ReceivedFile = { uri: 'file:///mail/1', name: 'invoice.pdf', source: 'share' };
const missingFile: ReceivedFile = { uri: 'file:///mail/2', name: 'missing.pdf', source: 'share' };

let fileSystem: MemoryFileSystem;
let queue: IncomingFileQueue;

beforeEach(() => {
  fileSystem = createMemoryFileSystem();
  fileSystem.files.set(invoice.uri, Uint8Array.of(1, 2, 3));
  queue = createIncomingFileQueue({ fileSystem, crypto: nodeCrypto });
});

it('lists the same id after a restart', async () => {
  await queue.moveFiles([invoice]);
  const [file] = await queue.listIncomingFiles();

  const restartedQueue = createIncomingFileQueue({ fileSystem, crypto: nodeCrypto });

  expect(await restartedQueue.listIncomingFiles()).toEqual([file]);
});

it('queues a file once when two calls move it', async () => {
  await Promise.all([queue.moveFiles([invoice]), queue.moveFiles([invoice])]);

  expect(await queue.listIncomingFiles()).toHaveLength(1);
});

it.each(['moveFiles', 'copyFiles'] as const)('reads no file into memory in %s', async (method) => {
  const readBytes = jest.spyOn(fileSystem, 'readBytes');

  await queue[method]([invoice]);

  expect(readBytes).not.toHaveBeenCalled();
});

it('leaves nothing on disk after a file is removed', async () => {
  await queue.moveFiles([invoice]);

  for (const file of await queue.listIncomingFiles()) await queue.removeIncomingFile(file);

  expect(fileSystem.files.size).toBe(0);
});

it('leaves nothing on disk after an interrupted copy', async () => {
  jest.spyOn(fileSystem, 'copyFile').mockImplementation(async (_, targetUri) => {
    await fileSystem.writeBytes(targetUri, Uint8Array.of(1));
    throw new Error('ENOSPC');
  });

  await queue.copyFiles([invoice]);

  expect([...fileSystem.files.keys()]).toEqual(['file:///mail/1']);
});

it('queues the files after an unreadable one', async () => {
  await queue.copyFiles([missingFile, invoice]);

  expect(await queue.listIncomingFiles()).toMatchObject([{ name: 'invoice.pdf' }]);
});

it('reports one arrival with the names of its unreadable files', async () => {
  const listener = jest.fn();
  queue.subscribeToArrivals(listener);

  await queue.copyFiles([missingFile, invoice]);

  expect(listener.mock.calls).toEqual([[['missing.pdf']]]);
});

it('reports a failure from before the first subscription once', async () => {
  const listener = jest.fn();
  await queue.copyFiles([missingFile]);

  queue.subscribeToArrivals(listener);
  queue.subscribeToArrivals(listener);

  expect(listener.mock.calls).toEqual([[['missing.pdf']]]);
});

it('reports no arrival without files', async () => {
  const listener = jest.fn();
  queue.subscribeToArrivals(listener);

  await queue.moveFiles([]);

  expect(listener).not.toHaveBeenCalled();
});
