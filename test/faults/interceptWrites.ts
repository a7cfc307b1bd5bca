import type { FakeServices } from '../fakes/createFakeServices';

type DeviceStorage = Pick<FakeServices, 'keyValueStorage' | 'fileSystem' | 'incomingFileSource'>;

/** Returns the same storage, but calls `onBeforeWrite`, which may throw, before each write. */
export function interceptWrites(
  { keyValueStorage, fileSystem, incomingFileSource }: DeviceStorage,
  onBeforeWrite: () => void,
): DeviceStorage {
  function interceptWrite<TParameters extends unknown[]>(
    runWrite: (...parameters: TParameters) => Promise<void>,
  ): (...parameters: TParameters) => Promise<void> {
    return async (...parameters) => {
      onBeforeWrite();
      await runWrite(...parameters);
    };
  }

  return {
    keyValueStorage: {
      ...keyValueStorage,
      // Each key is a write of its own, because these calls are not atomic on iOS.
      async multiSet(entries) {
        for (const entry of entries) await interceptWrite(keyValueStorage.multiSet)([entry]);
      },
      async multiRemove(keys) {
        for (const key of keys) await interceptWrite(keyValueStorage.multiRemove)([key]);
      },
    },
    fileSystem: {
      ...fileSystem,
      writeBytes: interceptWrite(fileSystem.writeBytes),
      copyFile: interceptWrite(fileSystem.copyFile),
      moveFile: interceptWrite(fileSystem.moveFile),
      removeFile: interceptWrite(fileSystem.removeFile),
      removeDirectory: interceptWrite(fileSystem.removeDirectory),
    },
    incomingFileSource: {
      ...incomingFileSource,
      removeIncomingFile: interceptWrite(incomingFileSource.removeIncomingFile),
    },
  };
}
