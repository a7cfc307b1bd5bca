import type { MediaStore } from '@/infrastructure/services/storageServices';
import { SyncError, type SyncFailureCause } from '@/infrastructure/services/syncServices';

export interface MemoryMediaStore extends MediaStore {
  files: Map<string, Uint8Array>;
  /** While set, every call rejects with a `SyncError` of this cause. */
  failureCause: SyncFailureCause | null;
  latencyMs: number;
}

export function createMemoryMediaStore(): MemoryMediaStore {
  const files = new Map<string, Uint8Array>();

  async function simulateRequest(hash: string): Promise<void> {
    const { latencyMs, failureCause } = mediaStore;
    if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
    if (failureCause !== null) {
      throw new SyncError(failureCause, `The request for hash ${hash} failed: ${failureCause}`);
    }
  }

  const mediaStore: MemoryMediaStore = {
    files,
    failureCause: null,
    latencyMs: 0,

    async put(hash, bytes) {
      await simulateRequest(hash);
      files.set(hash, bytes);
    },

    async has(hash) {
      await simulateRequest(hash);
      return files.has(hash);
    },

    async get(hash) {
      await simulateRequest(hash);
      return files.get(hash) ?? null;
    },

    async remove(hash) {
      await simulateRequest(hash);
      files.delete(hash);
    },
  };
  return mediaStore;
}
