import type { FakeServices } from '../fakes/createFakeServices';
import { createMemoryFileSystem } from '../fakes/createMemoryFileSystem';
import { createMemoryKeyValueStorage } from '../fakes/createMemoryKeyValueStorage';

/** Returns device storage that calls `beforeWrite`, which may throw, per written key and file. */
export function interceptWrites(
  beforeWrite: () => void,
): Pick<FakeServices, 'keyValueStorage' | 'fileSystem'> {
  const storage = createMemoryKeyValueStorage();
  const fileSystem = createMemoryFileSystem();

  function interceptWrite<TParameters extends unknown[]>(
    write: (...parameters: TParameters) => Promise<void>,
  ): (...parameters: TParameters) => Promise<void> {
    return async (...parameters) => {
      beforeWrite();
      await write(...parameters);
    };
  }

  return {
    keyValueStorage: {
      ...storage,
      async multiSet(entries) {
        for (const entry of entries) await interceptWrite(storage.multiSet)([entry]);
      },
      async multiRemove(keys) {
        for (const key of keys) await interceptWrite(storage.multiRemove)([key]);
      },
    },
    fileSystem: {
      ...fileSystem,
      writeBytes: interceptWrite(fileSystem.writeBytes),
      moveFile: interceptWrite(fileSystem.moveFile),
      removeFile: interceptWrite(fileSystem.removeFile),
    },
  };
}
