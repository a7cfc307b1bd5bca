import chunk from 'lodash/chunk';
import times from 'lodash/times';

import { syncDocumentSchema } from '@/core/records/syncDocument';
import { MAX_UPLOAD_BATCH_SIZE, type SyncTarget } from '@/infrastructure/services/syncServices';

import { downloadAllChanges } from './downloadAllChanges';
import { createDocumentPerCollection, createReceiptDocument } from '../factories/syncDocuments';

interface SyncTargetContractOptions {
  /** Resolves with two connections to one new, empty data set. Called before each test. */
  createTargets(): Promise<[SyncTarget, SyncTarget]>;
  hasNotifications: boolean;
}

/** Declares the tests for everything that the sync engine assumes about a `SyncTarget`. */
export function describeSyncTargetContract(
  targetName: string,
  { createTargets, hasNotifications }: SyncTargetContractOptions,
): void {
  describe(`${targetName} as a SyncTarget`, () => {
    let writer: SyncTarget;
    let reader: SyncTarget;

    beforeEach(async () => {
      [writer, reader] = await createTargets();
      // Every sync starts with this call.
      await writer.getDataSetId();
      await reader.getDataSetId();
    });

    it('gives every connection the same data set id', async () => {
      expect(await reader.getDataSetId()).toBe(await writer.getDataSetId());
    });

    it('keeps the data set id after an upload', async () => {
      const dataSetId = await writer.getDataSetId();

      await writer.uploadDocuments([createReceiptDocument()]);

      expect(await writer.getDataSetId()).toBe(dataSetId);
    });

    it('gives another data set another id', async () => {
      const dataSetId = await writer.getDataSetId();

      const [otherTarget] = await createTargets();

      expect(await otherTarget.getDataSetId()).not.toBe(dataSetId);
    });

    it('starts without documents', async () => {
      expect((await downloadAllChanges(reader)).documents).toEqual([]);
    });

    it('accepts a document of every collection', async () => {
      const result = await writer.uploadDocuments(createDocumentPerCollection());

      expect(result.rejectedKeys).toEqual([]);
    });

    it.each(createDocumentPerCollection())(
      'returns a document of $collection unchanged',
      async (syncDocument) => {
        await writer.uploadDocuments([syncDocument]);

        expect((await downloadAllChanges(reader)).documents).toEqual([syncDocument]);
      },
    );

    it('returns nothing after the cursor of the last page', async () => {
      await writer.uploadDocuments(createDocumentPerCollection());
      const { cursor } = await downloadAllChanges(reader);

      expect((await downloadAllChanges(reader, cursor)).documents).toEqual([]);
    });

    it('returns a late upload whose updatedAt precedes those already downloaded', async () => {
      await writer.uploadDocuments([createReceiptDocument({ updatedAt: 9000 })]);
      const { cursor } = await downloadAllChanges(reader);
      const lateDocument = createReceiptDocument({ updatedAt: 1000 });

      await writer.uploadDocuments([lateDocument]);

      expect((await downloadAllChanges(reader, cursor)).documents).toContainEqual(lateDocument);
    });

    it.each([
      ['a higher', 2000],
      ['an equal', 1000],
    ])('returns a second version with %s updatedAt', async (_, updatedAt) => {
      const firstVersion = createReceiptDocument({ updatedAt: 1000 });
      await writer.uploadDocuments([firstVersion]);
      const { cursor } = await downloadAllChanges(reader);
      const secondVersion = createReceiptDocument({
        ...firstVersion.record,
        updatedAt,
        note: 'Ink',
      });

      await writer.uploadDocuments([secondVersion]);

      expect((await downloadAllChanges(reader, cursor)).documents).toContainEqual(secondVersion);
    });

    it('keeps the newest version after a stale upload', async () => {
      const newestVersion = createReceiptDocument({ updatedAt: 2000 });
      await writer.uploadDocuments([newestVersion]);

      await writer.uploadDocuments([
        createReceiptDocument({ ...newestVersion.record, updatedAt: 1 }),
      ]);

      expect((await downloadAllChanges(reader)).documents).toContainEqual(newestVersion);
    });

    it('stores the other documents of a batch that contains a stale one', async () => {
      const newestVersion = createReceiptDocument({ updatedAt: 2000 });
      await writer.uploadDocuments([newestVersion]);
      const staleVersion = createReceiptDocument({ ...newestVersion.record, updatedAt: 1 });
      const otherDocument = createReceiptDocument();

      await writer.uploadDocuments([staleVersion, otherDocument]);

      expect((await downloadAllChanges(reader)).documents).toContainEqual(otherDocument);
    });

    it('keeps both of two concurrent uploads', async () => {
      const firstDocument = createReceiptDocument();
      const secondDocument = createReceiptDocument();

      await Promise.all([
        writer.uploadDocuments([firstDocument]),
        reader.uploadDocuments([secondDocument]),
      ]);

      expect((await downloadAllChanges(reader)).documents).toEqual(
        expect.arrayContaining([firstDocument, secondDocument]),
      );
    });

    it('returns every document of several full batches', async () => {
      const uploadedDocuments = times(600, () => createReceiptDocument());
      for (const batch of chunk(uploadedDocuments, MAX_UPLOAD_BATCH_SIZE)) {
        await writer.uploadDocuments(batch);
      }

      const { documents } = await downloadAllChanges(reader);

      const ids = documents.map((value) => syncDocumentSchema.parse(value).record.id);
      expect(new Set(ids).size).toBe(600);
    });

    if (!hasNotifications) return;

    it('notifies a subscriber once an upload can be downloaded', async () => {
      const { cursor } = await downloadAllChanges(reader);
      const syncDocument = createReceiptDocument();
      let unsubscribe = (): void => {};
      const notification = new Promise<void>((resolve) => {
        unsubscribe = reader.subscribeToChanges(cursor, resolve);
      });

      await writer.uploadDocuments([syncDocument]);
      await notification.finally(unsubscribe);

      expect((await downloadAllChanges(reader, cursor)).documents).toEqual([syncDocument]);
    });
  });
}
