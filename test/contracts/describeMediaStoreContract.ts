import { createHash } from 'node:crypto';

import type { MediaStore } from '@/infrastructure/services/storageServices';

/** Every byte value, so that a text conversion cannot go unnoticed. */
const BYTES = Uint8Array.from({ length: 256 }, (_, index) => index);
const HASH = createHash('sha256').update(BYTES).digest('hex');
const OTHER_BYTES = Uint8Array.of(1, 2, 3);
const OTHER_HASH = createHash('sha256').update(OTHER_BYTES).digest('hex');

/** Declares the tests that every `MediaStore` passes. `createMediaStore` returns an empty one. */
export function describeMediaStoreContract(
  storeName: string,
  createMediaStore: () => Promise<MediaStore>,
): void {
  describe(`${storeName} as a MediaStore`, () => {
    let mediaStore: MediaStore;

    async function readByteValues(hash: string): Promise<number[]> {
      return Array.from((await mediaStore.get(hash)) ?? []);
    }

    beforeEach(async () => {
      mediaStore = await createMediaStore();
    });

    it('does not have an unknown hash', async () => {
      expect(await mediaStore.has(HASH)).toBe(false);
    });

    it('returns null for an unknown hash', async () => {
      expect(await mediaStore.get(HASH)).toBeNull();
    });

    it('has a stored file', async () => {
      await mediaStore.put(HASH, BYTES);

      expect(await mediaStore.has(HASH)).toBe(true);
    });

    it('returns a stored file byte for byte', async () => {
      await mediaStore.put(HASH, BYTES);

      expect(await readByteValues(HASH)).toEqual([...BYTES]);
    });

    it('accepts the same file twice', async () => {
      await mediaStore.put(HASH, BYTES);

      await mediaStore.put(HASH, BYTES);

      expect(await readByteValues(HASH)).toEqual([...BYTES]);
    });

    it('no longer has a removed file', async () => {
      await mediaStore.put(HASH, BYTES);

      await mediaStore.remove(HASH);

      expect(await mediaStore.has(HASH)).toBe(false);
    });

    it('keeps other files when one is removed', async () => {
      await mediaStore.put(HASH, BYTES);
      await mediaStore.put(OTHER_HASH, OTHER_BYTES);

      await mediaStore.remove(HASH);

      expect(await readByteValues(OTHER_HASH)).toEqual([1, 2, 3]);
    });

    it('accepts the removal of an unknown hash', async () => {
      await expect(mediaStore.remove(HASH)).resolves.toBeUndefined();
    });
  });
}
