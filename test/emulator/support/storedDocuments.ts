import { doc, type DocumentData, setDoc } from 'firebase/firestore';

import type { SyncDocument } from '@/core/records/syncDocument';
import { convertToFirestore } from '@/infrastructure/firebase/documentConversion';

import type { TestUser } from './setUpRulesEnvironment';

export function getDocumentPath(uid: string, { collection, record }: SyncDocument): string {
  return `users/${uid}/${collection}/${record.id}`;
}

/** Writes `syncDocument` under `uid` in the app's format, with `overrides` applied unchecked. */
export function writeDocument(
  { uid, firestore }: TestUser,
  syncDocument: SyncDocument,
  overrides: DocumentData = {},
): Promise<void> {
  const data = { ...convertToFirestore(syncDocument), ...overrides };
  return setDoc(doc(firestore, getDocumentPath(uid, syncDocument)), data, { merge: true });
}
