import { createFakeServices } from '@test/fakes/createFakeServices';
import { createMemoryFileSystem } from '@test/fakes/createMemoryFileSystem';

import { createDeviceMediaStore } from './createDeviceMediaStore';

const HASH = 'ab'.repeat(32);
const BYTES = Uint8Array.of(1, 2, 3);

it('does not report a file whose write was interrupted', async () => {
  const services = createFakeServices();
  const mediaStore = createDeviceMediaStore(services);
  jest.spyOn(services.fileSystem, 'writeBytes').mockImplementation(async (uri, bytes) => {
    services.fileSystem.files.set(uri, bytes.slice(0, 1));
    throw new Error('ENOSPC');
  });

  await expect(mediaStore.put(HASH, BYTES)).rejects.toThrow('ENOSPC');

  expect(await mediaStore.has(HASH)).toBe(false);
});

it('finds a file after the documents directory has moved to a new root', async () => {
  const oldFileSystem = createMemoryFileSystem('file:///old/');
  await createDeviceMediaStore(createFakeServices({ fileSystem: oldFileSystem })).put(HASH, BYTES);
  const fileSystem = createMemoryFileSystem('file:///new/');
  for (const [uri, bytes] of oldFileSystem.files) {
    fileSystem.files.set(uri.replace('/old/', '/new/'), bytes);
  }

  const mediaStore = createDeviceMediaStore(createFakeServices({ fileSystem }));

  expect(await mediaStore.get(HASH)).toEqual(BYTES);
});

it('rejects a hash that is a path', async () => {
  const mediaStore = createDeviceMediaStore(createFakeServices());

  await expect(mediaStore.get('../settings')).rejects.toThrow(TypeError);
});
