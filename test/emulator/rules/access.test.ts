import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
} from 'firebase/firestore';

import { createDocumentPerCollection, createReceiptDocument } from '@test/factories/syncDocuments';

import {
  setUpRulesEnvironment,
  type TestFirestore,
  type TestUser,
} from '../support/setUpRulesEnvironment';
import { getDocumentPath, writeDocument } from '../support/storedDocuments';

const environment = setUpRulesEnvironment();
const storedReceipt = createReceiptDocument();
let owner: TestUser;

beforeEach(async () => {
  owner = await environment.createEntitledUser();
  await writeDocument(owner, storedReceipt);
});

const RECEIPT_REQUESTS: [string, (firestore: TestFirestore) => Promise<unknown>][] = [
  ['read', (firestore) => getDoc(doc(firestore, getDocumentPath(owner.uid, storedReceipt)))],
  ['list', (firestore) => getDocs(collection(firestore, `users/${owner.uid}/receipts`))],
  ['create', (firestore) => writeDocument({ ...owner, firestore }, createReceiptDocument())],
  ['update', (firestore) => writeDocument({ ...owner, firestore }, storedReceipt)],
  ['delete', (firestore) => deleteDoc(doc(firestore, getDocumentPath(owner.uid, storedReceipt)))],
];

describe.each(RECEIPT_REQUESTS)('a request to %s a receipt', (_, sendRequest) => {
  it('is allowed for the owner', async () => {
    await assertSucceeds(sendRequest(owner.firestore));
  });

  it('is denied for another entitled user', async () => {
    const otherUser = await environment.createEntitledUser();

    await assertFails(sendRequest(otherUser.firestore));
  });

  it('is denied for a signed-out client', async () => {
    await assertFails(sendRequest(environment.getSignedOutFirestore()));
  });

  it('is allowed for an active session of the owner', async () => {
    await environment.writeAsServer(`sessions/${owner.uid}`, { activeIds: ['tablet'] });
    const tablet = environment.signInUser(owner.uid, { sessionId: 'tablet' });

    await assertSucceeds(sendRequest(tablet.firestore));
  });

  it('is denied for a revoked session of the owner', async () => {
    await environment.writeAsServer(`sessions/${owner.uid}`, { activeIds: ['tablet'] });

    await assertFails(sendRequest(owner.firestore));
  });
});

describe.each(createDocumentPerCollection())('a write to $collection', (syncDocument) => {
  it('is allowed with an entitlement', async () => {
    await assertSucceeds(writeDocument(owner, syncDocument));
  });

  it('is denied without an entitlement', async () => {
    await assertFails(writeDocument(environment.signInUser(), syncDocument));
  });
});

it('lets an owner without an entitlement read', async () => {
  const { uid, firestore } = environment.signInUser();

  await assertSucceeds(getDocs(collection(firestore, `users/${uid}/receipts`)));
});

it('denies a query over the receipts of all users', async () => {
  await assertFails(getDocs(collectionGroup(owner.firestore, 'receipts')));
});

it('denies listing the users', async () => {
  await assertFails(getDocs(collection(owner.firestore, 'users')));
});

it('denies a write to an unknown collection of the owner', async () => {
  await assertFails(setDoc(doc(owner.firestore, `users/${owner.uid}/roles/admin`), {}));
});

it('denies a write to an unknown top-level collection', async () => {
  await assertFails(setDoc(doc(owner.firestore, `roles/${owner.uid}`), { role: 'admin' }));
});
