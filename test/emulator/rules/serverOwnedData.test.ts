import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { createDocumentPerCollection } from '@test/factories/syncDocuments';

import { setUpRulesEnvironment } from '../support/setUpRulesEnvironment';
import { writeDocument } from '../support/storedDocuments';

const environment = setUpRulesEnvironment();

describe.each([
  ['entitlements', { purchaseId: 'purchase' }],
  ['recoveryCodes', { codeHash: 'hash' }],
  ['sessions', { activeIds: ['initial'] }],
])('%s', (collectionName, data) => {
  it("denies creating the user's own document", async () => {
    const { uid, firestore } = environment.signInUser();

    await assertFails(setDoc(doc(firestore, collectionName, uid), data));
  });

  it("denies changing the user's own document", async () => {
    const { uid, firestore } = await environment.createEntitledUser();
    await environment.writeAsServer(`${collectionName}/${uid}`, data);

    await assertFails(updateDoc(doc(firestore, collectionName, uid), data));
  });

  it("denies deleting the user's own document", async () => {
    const { uid, firestore } = await environment.createEntitledUser();
    await environment.writeAsServer(`${collectionName}/${uid}`, data);

    await assertFails(deleteDoc(doc(firestore, collectionName, uid)));
  });

  it("denies reading another user's document", async () => {
    const { uid } = environment.signInUser();
    await environment.writeAsServer(`${collectionName}/${uid}`, data);

    await assertFails(getDoc(doc(environment.signInUser().firestore, collectionName, uid)));
  });

  it('denies listing the collection', async () => {
    const { firestore } = await environment.createEntitledUser();

    await assertFails(getDocs(collection(firestore, collectionName)));
  });
});

it.each(['recoveryCodes', 'sessions'])(
  "denies reading the user's own document in %s",
  async (collectionName) => {
    const { uid, firestore } = await environment.createEntitledUser();

    await assertFails(getDoc(doc(firestore, collectionName, uid)));
  },
);

it("allows reading the user's own entitlement", async () => {
  const { uid, firestore } = await environment.createEntitledUser();

  await assertSucceeds(getDoc(doc(firestore, 'entitlements', uid)));
});

describe.each([{ proOwned: true }, { role: 'admin' }])('the field %j', (field) => {
  it.each(createDocumentPerCollection())('is denied in $collection', async (syncDocument) => {
    const owner = await environment.createEntitledUser();

    await assertFails(writeDocument(owner, syncDocument, field));
  });

  it('is denied in the user document', async () => {
    const { uid, firestore } = await environment.createEntitledUser();

    await assertFails(
      setDoc(doc(firestore, 'users', uid), { lastUploadAt: serverTimestamp(), ...field }),
    );
  });
});
