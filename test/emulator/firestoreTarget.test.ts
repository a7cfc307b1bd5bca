import { disableNetwork, enableNetwork, Timestamp } from 'firebase/firestore';
import times from 'lodash/times';

import type { SyncDocument } from '@/core/records/syncDocument';
import { convertToFirestore } from '@/infrastructure/firebase/documentConversion';
import type { SyncTarget } from '@/infrastructure/services/syncServices';
import { describeSyncTargetContract } from '@test/contracts/describeSyncTargetContract';
import { downloadAllChanges } from '@test/contracts/downloadAllChanges';
import { createReceiptDocument } from '@test/factories/syncDocuments';

import { createLargestReceiptDocument } from './support/createLargestReceiptDocument';
import { setUpRulesEnvironment } from './support/setUpRulesEnvironment';
import { getDocumentPath } from './support/storedDocuments';
import {
  createEntitledDevice,
  createPairedDevices,
  createSignedInDevice,
  shutDownDevices,
} from './support/testDevices';

const environment = setUpRulesEnvironment();

afterEach(shutDownDevices);

async function storeAsServer(
  target: SyncTarget,
  syncDocument: SyncDocument,
  overrides: object,
): Promise<void> {
  const path = getDocumentPath(await target.getDataSetId(), syncDocument);
  await environment.writeAsServer(path, { ...convertToFirestore(syncDocument), ...overrides });
}

function waitForNotification(target: SyncTarget, cursor: string | null): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = target.subscribeToChanges(cursor, () => {
      unsubscribe();
      resolve();
    });
  });
}

describeSyncTargetContract('Firestore', {
  hasNotifications: true,
  async createTargets() {
    const { phone, tablet } = await createPairedDevices();
    return [phone.target, tablet.target];
  },
});

describe('uploadDocuments', () => {
  it('names only the refused documents of a batch', async () => {
    const { target } = await createEntitledDevice();
    const invalidReceipt = createReceiptDocument({ currency: 'euro' });
    const batch = times(9, (index) => (index === 6 ? invalidReceipt : createReceiptDocument()));

    const { rejectedKeys } = await target.uploadDocuments(batch);

    expect(rejectedKeys).toEqual([{ collection: 'receipts', id: invalidReceipt.record.id }]);
  });

  it('rejects with permissionDenied if the entitlement is missing', async () => {
    const { target } = await createSignedInDevice();

    await expect(target.uploadDocuments([createReceiptDocument()])).rejects.toMatchObject({
      failureCause: 'permissionDenied',
    });
  });

  it('stores an amount of -0', async () => {
    const { target } = await createEntitledDevice();

    const { rejectedKeys } = await target.uploadDocuments([
      createReceiptDocument({ grossAmount: -0 }),
    ]);

    expect(rejectedKeys).toEqual([]);
  });

  it('stores 200 receipts of the largest size', async () => {
    const { target } = await createEntitledDevice();

    const { rejectedKeys } = await target.uploadDocuments(times(200, createLargestReceiptDocument));

    expect(rejectedKeys).toEqual([]);
  });

  it('refuses no document while two devices upload concurrently', async () => {
    const { phone, tablet } = await createPairedDevices();

    const results = await Promise.all([
      phone.target.uploadDocuments(times(100, () => createReceiptDocument())),
      tablet.target.uploadDocuments([createReceiptDocument()]),
    ]);

    expect(results).toEqual([{ rejectedKeys: [] }, { rejectedKeys: [] }]);
  });
});

describe('downloadChanges', () => {
  it('returns each document once if a page ends inside a batch', async () => {
    const { target } = await createEntitledDevice();
    await target.uploadDocuments(times(99, () => createReceiptDocument()));
    await target.uploadDocuments(times(3, () => createReceiptDocument()));

    const firstPage = await target.downloadChanges(null);
    const secondPage = await target.downloadChanges(firstPage.cursor);

    expect([firstPage.documents.length, secondPage.documents.length]).toEqual([100, 2]);
  });

  it('distinguishes server timestamps within one millisecond', async () => {
    const { target } = await createSignedInDevice();
    const earlierReceipt = createReceiptDocument();
    const laterReceipt = createReceiptDocument();
    await storeAsServer(target, earlierReceipt, { serverUpdatedAt: new Timestamp(100, 1000) });
    const { cursor } = await target.downloadChanges(null);
    await storeAsServer(target, laterReceipt, { serverUpdatedAt: new Timestamp(100, 2000) });

    const { documents } = await target.downloadChanges(cursor);

    expect(documents).toEqual([laterReceipt]);
  });

  it("returns the server's version of a document that has a pending stale write", async () => {
    const { phone, tablet } = await createPairedDevices();
    const newestVersion = createReceiptDocument({ updatedAt: 2000 });
    await phone.target.uploadDocuments([newestVersion]);
    await disableNetwork(tablet.getClients().firestore);
    const staleUpload = tablet.target.uploadDocuments([
      createReceiptDocument({ ...newestVersion.record, updatedAt: 1000 }),
    ]);
    await enableNetwork(tablet.getClients().firestore);

    const [{ documents }] = await Promise.all([downloadAllChanges(tablet.target), staleUpload]);

    expect(documents).toEqual([newestVersion]);
  });

  it('passes on a document of a newer format', async () => {
    const { target } = await createSignedInDevice();
    await storeAsServer(target, createReceiptDocument(), { formatVersion: 99 });

    const { documents } = await target.downloadChanges(null);

    expect(documents).toMatchObject([{ formatVersion: 99 }]);
  });

  it('rejects with unreachable while offline', async () => {
    const device = await createSignedInDevice();
    await disableNetwork(device.getClients().firestore);

    await expect(device.target.downloadChanges(null)).rejects.toMatchObject({
      failureCause: 'unreachable',
    });
  });
});

describe('subscribeToChanges', () => {
  it('reports an upload between the last download and the subscription', async () => {
    const { phone, tablet } = await createPairedDevices();
    await phone.target.uploadDocuments([createReceiptDocument()]);
    const { cursor } = await tablet.target.downloadChanges(null);
    await phone.target.uploadDocuments([createReceiptDocument()]);

    await expect(waitForNotification(tablet.target, cursor)).resolves.toBeUndefined();
  });

  it('reports nothing if the cursor is current', async () => {
    const { target } = await createEntitledDevice();
    await target.uploadDocuments([createReceiptDocument()]);
    const { cursor } = await target.downloadChanges(null);
    const listener = jest.fn();

    const unsubscribe = target.subscribeToChanges(cursor, listener);
    // Queries share one stream, so the first snapshots arrive before this response.
    await target.downloadChanges(cursor);
    unsubscribe();

    expect(listener).not.toHaveBeenCalled();
  });

  it('calls the listener if the subscription is denied', async () => {
    const { phone, tablet } = await createPairedDevices();
    await phone.createRecoveryCode();

    await expect(waitForNotification(tablet.target, null)).resolves.toBeUndefined();
  });
});
