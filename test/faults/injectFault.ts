import { interceptWrites } from './interceptWrites';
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

  const storage = interceptWrites(services, () => {
    const index = writeCount++;
    const isFaulty = mode === 'kill' ? index >= writeIndex : index === writeIndex;
    if (isFaulty) throw new Error(`Injected fault at writeIndex ${index}`);
  });

  return {
    services: { ...services, ...storage, archiver: createMemoryArchiver(storage.fileSystem) },
    hasTriggered: () => writeCount > writeIndex,
  };
}
