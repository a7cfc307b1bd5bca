import type { FakeServices } from '../fakes/createFakeServices';
import { createMemoryArchiver } from '../fakes/createMemoryArchiver';

/** `fail` rejects one write. `kill` also rejects every later write, as if the process had ended. */
export const FAULT_MODES = ['fail', 'kill'] as const;
export type FaultMode = (typeof FAULT_MODES)[number];

interface FaultInjection {
  /** Reads and writes the same storage and files as the original services. */
  services: FakeServices;
  hasTriggered(): boolean;
}

/** Returns services whose write number `writeIndex`, counted from 0, has no effect and rejects. */
export function injectFault(
  services: FakeServices,
  mode: FaultMode,
  writeIndex: number,
): FaultInjection {
  let writeCount = 0;

  function interceptWrite<TArguments extends unknown[]>(
    runWrite: (...args: TArguments) => Promise<void>,
  ): (...args: TArguments) => Promise<void> {
    return async (...args) => {
      const index = writeCount++;
      const isFaulty = mode === 'kill' ? index >= writeIndex : index === writeIndex;
      if (isFaulty) throw new Error(`Injected fault at writeIndex ${index}`);
      await runWrite(...args);
    };
  }

  const setEntries = interceptWrite(services.keyValueStorage.multiSet);
  const keyValueStorage: FakeServices['keyValueStorage'] = {
    ...services.keyValueStorage,
    multiRemove: interceptWrite(services.keyValueStorage.multiRemove),
    // Each entry is a write of its own, because multiSet is not atomic on iOS.
    async multiSet(entries) {
      for (const entry of entries) await setEntries([entry]);
    },
  };
  const fileSystem = {
    ...services.fileSystem,
    writeBytes: interceptWrite(services.fileSystem.writeBytes),
    copyFile: interceptWrite(services.fileSystem.copyFile),
    moveFile: interceptWrite(services.fileSystem.moveFile),
    removeFile: interceptWrite(services.fileSystem.removeFile),
    removeDirectory: interceptWrite(services.fileSystem.removeDirectory),
  };
  const incomingFileSource = {
    ...services.incomingFileSource,
    removeIncomingFile: interceptWrite(services.incomingFileSource.removeIncomingFile),
  };
  const archiver = createMemoryArchiver(fileSystem);

  return {
    services: { ...services, keyValueStorage, fileSystem, incomingFileSource, archiver },
    hasTriggered: () => writeCount > writeIndex,
  };
}
