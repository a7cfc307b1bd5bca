import { FirebaseError } from 'firebase/app';
import {
  doc,
  type DocumentReference,
  getDocFromServer,
  serverTimestamp,
  writeBatch,
} from 'firebase/firestore';
import chunk from 'lodash/chunk';

import type { SyncDocument } from '@/core/records/syncDocument';

import { convertToFirestore } from './documentConversion';
import { runRequest } from './runRequest';
import { SyncError, type UploadResult } from '../services/syncServices';

/** Keeps a batch of receipts with the longest text below Firestore's request limit of 10 MiB. */
const MAX_BATCH_SIZE = 50;
const REFUSAL_CODES = ['permission-denied', 'invalid-argument'];

export async function uploadDocuments(
  userReference: DocumentReference,
  documents: readonly SyncDocument[],
): Promise<UploadResult> {
  const refusedDocuments = await uploadBatches(userReference, chunk(documents, MAX_BATCH_SIZE));
  return {
    rejectedKeys: refusedDocuments.map(({ collection, record }) => ({ collection, id: record.id })),
  };
}

/** Resolves with the documents that the server refused. It stored all others. */
async function uploadBatches(
  userReference: DocumentReference,
  batches: SyncDocument[][],
): Promise<SyncDocument[]> {
  const refusedDocuments: SyncDocument[] = [];
  for (const batch of batches) {
    const isStored = await commitBatch(userReference, batch);
    if (!isStored) refusedDocuments.push(...(await bisectRefusedBatch(userReference, batch)));
  }
  return refusedDocuments;
}

/** The server refuses a batch as a whole and names neither the document nor the reason. */
async function bisectRefusedBatch(
  userReference: DocumentReference,
  batch: SyncDocument[],
): Promise<SyncDocument[]> {
  await assertEntitlement(userReference);
  if (batch.length > 1) {
    return uploadBatches(userReference, chunk(batch, Math.ceil(batch.length / 2)));
  }
  // A valid document is refused too if another device's later upload commits first.
  const isStoredOnRetry = await commitBatch(userReference, batch);
  return isStoredOnRetry ? [] : batch;
}

async function assertEntitlement({ firestore, id: uid }: DocumentReference): Promise<void> {
  const entitlement = await runRequest(() => getDocFromServer(doc(firestore, 'entitlements', uid)));
  if (!entitlement.exists()) {
    throw new SyncError('permissionDenied', `${entitlement.ref.path} does not exist`);
  }
}

/** Resolves with false if the batch is refused. */
function commitBatch(
  userReference: DocumentReference,
  documents: SyncDocument[],
): Promise<boolean> {
  return runRequest(async () => {
    try {
      await writeDocuments(userReference, documents);
      return true;
    } catch (error) {
      if (error instanceof FirebaseError && REFUSAL_CODES.includes(error.code)) return false;
      throw error;
    }
  });
}

function writeDocuments(
  userReference: DocumentReference,
  documents: SyncDocument[],
): Promise<void> {
  const batch = writeBatch(userReference.firestore);
  // A server timestamp is the time of arrival, not of the commit. The rules require this one to
  // increase, so a slow batch cannot commit behind a cursor that has already passed its timestamp.
  batch.set(userReference, { lastUploadAt: serverTimestamp() });
  for (const syncDocument of documents) {
    const reference = doc(userReference, syncDocument.collection, syncDocument.record.id);
    batch.set(reference, convertToFirestore(syncDocument), { merge: true });
  }
  return batch.commit();
}
