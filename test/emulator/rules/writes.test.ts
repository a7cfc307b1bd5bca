import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, Timestamp, writeBatch } from 'firebase/firestore';
import times from 'lodash/times';
import { randomUUID } from 'node:crypto';

import { convertToFirestore } from '@/infrastructure/firebase/documentConversion';
import { createReceiptDocument } from '@test/factories/syncDocuments';

import { createLargestReceiptDocument } from '../support/createLargestReceiptDocument';
import { setUpRulesEnvironment, type TestUser } from '../support/setUpRulesEnvironment';
import { getDocumentPath, writeDocument } from '../support/storedDocuments';

const FUTURE_TIMESTAMP = Timestamp.fromDate(new Date('2999-01-01'));

const environment = setUpRulesEnvironment();
let owner: TestUser;

beforeEach(async () => {
  owner = await environment.createEntitledUser();
});

describe('updatedAt', () => {
  const storedReceipt = createReceiptDocument({ updatedAt: 2000 });

  beforeEach(() => writeDocument(owner, storedReceipt));

  it('may increase', async () => {
    await assertSucceeds(writeDocument(owner, storedReceipt, { updatedAt: 2001 }));
  });

  it('may stay equal', async () => {
    await assertSucceeds(writeDocument(owner, storedReceipt, { note: 'Ink' }));
  });

  it('may not decrease', async () => {
    await assertFails(writeDocument(owner, storedReceipt, { updatedAt: 1999 }));
  });
});

describe('lastUploadAt', () => {
  function writeLastUploadAt(lastUploadAt: unknown, { firestore } = owner): Promise<void> {
    return setDoc(doc(firestore, 'users', owner.uid), { lastUploadAt });
  }

  it('may be set to the server time', async () => {
    await assertSucceeds(writeLastUploadAt(serverTimestamp()));
  });

  it('may not be chosen by the client', async () => {
    await assertFails(writeLastUploadAt(FUTURE_TIMESTAMP));
  });

  it('may not be set by another user', async () => {
    await assertFails(writeLastUploadAt(serverTimestamp(), await environment.createEntitledUser()));
  });

  it('may not decrease', async () => {
    await environment.writeAsServer(`users/${owner.uid}`, { lastUploadAt: FUTURE_TIMESTAMP });

    await assertFails(writeLastUploadAt(serverTimestamp()));
  });
});

it.each([
  ['a serverUpdatedAt that the client chose', { serverUpdatedAt: FUTURE_TIMESTAMP }],
  ['an unknown formatVersion', { formatVersion: 99 }],
  ['an id that differs from the path', { id: randomUUID() }],
  ['a fractional amount', { grossAmount: 23.8 }],
  ['a malformed date', { date: '16.08.2026' }],
  ['an unknown extracted field', { extractedFields: { role: 'admin' } }],
])('denies %s', async (_, overrides) => {
  await assertFails(writeDocument(owner, createReceiptDocument(), overrides));
});

it('denies an id that is not a UUID', async () => {
  await assertFails(writeDocument(owner, createReceiptDocument({ id: 'admin' })));
});

it('stays within the expression limit for an update of the largest receipt', async () => {
  await environment.writeAsServer(`sessions/${owner.uid}`, { activeIds: ['initial'] });
  const largestReceipt = createLargestReceiptDocument();
  await writeDocument(owner, largestReceipt);

  await assertSucceeds(writeDocument(owner, largestReceipt));
});

it('stays within the limit on document lookups for a batch of 200', async () => {
  await environment.writeAsServer(`sessions/${owner.uid}`, { activeIds: ['initial'] });
  const batch = writeBatch(owner.firestore);
  for (const receipt of times(200, () => createReceiptDocument())) {
    batch.set(
      doc(owner.firestore, getDocumentPath(owner.uid, receipt)),
      convertToFirestore(receipt),
    );
  }

  await assertSucceeds(batch.commit());
});
