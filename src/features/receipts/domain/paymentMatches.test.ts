import type { Receipt } from '@/core/records/receipt';
import { createReceipt, createRecurringEntry } from '@test/factories/records';

import { findInboxDuplicates } from './findInboxDuplicates';
import { findFiledPayment, findFilelessEntry } from './paymentMatches';

const FILE_HASH = 'a'.repeat(64);
const invoice = createReceipt({ date: '2026-03-05', fileHash: FILE_HASH, fileType: 'pdf' });

describe('findFilelessEntry', () => {
  it.each(['2026-02-23', '2026-03-15'])('matches an entry 10 days away, on %s', (date) => {
    const entry = createReceipt({ date });

    expect(findFilelessEntry(invoice, [invoice, entry])).toBe(entry);
  });

  it.each<[string, Partial<Receipt>]>([
    ['is 11 days earlier', { date: '2026-02-22' }],
    ['is 11 days later', { date: '2026-03-16' }],
    ['has no date', { date: null }],
    ['has another total', { grossAmount: 2381 }],
    ['has another currency', { currency: 'USD' }],
    ['has a file', { fileHash: 'b'.repeat(64) }],
    ['is deleted', { deletedAt: 1 }],
  ])('ignores an entry that %s', (_description, overrides) => {
    const entry = createReceipt({ date: '2026-03-05', ...overrides });

    expect(findFilelessEntry(invoice, [entry])).toBeNull();
  });

  it('prefers the nearest date', () => {
    const entries = ['2026-03-01', '2026-03-06', '2026-03-12'].map((date) =>
      createReceipt({ date }),
    );

    expect(findFilelessEntry(invoice, entries)?.date).toBe('2026-03-06');
  });
});

describe('findFiledPayment', () => {
  const occurrence = createReceipt({ source: 'recurring', merchant: 'Hosting' });

  it.each<[string, Partial<Receipt>]>([
    ['an entry with the same merchant', { merchant: 'HOSTING' }],
    ['a document in the same category', { merchant: 'Pinecrest', fileHash: FILE_HASH }],
  ])('matches %s', (_description, overrides) => {
    const payment = createReceipt({ status: 'filed', ...overrides });

    expect(findFiledPayment(occurrence, [payment])).toBe(payment);
  });

  it.each<[string, Partial<Receipt>]>([
    ['an entry with another merchant', { merchant: 'Gym' }],
    ['a receipt of another recurring entry', { recurringEntryId: createRecurringEntry().id }],
    ['a receipt in the other direction', { direction: 'income' }],
    ['an Inbox receipt', { status: 'inbox' }],
  ])('ignores %s', (_description, overrides) => {
    const payment = createReceipt({ status: 'filed', merchant: 'Hosting', ...overrides });

    expect(findFiledPayment(occurrence, [payment])).toBeNull();
  });
});

describe('findInboxDuplicates', () => {
  const entry = createReceipt({ status: 'filed', date: '2026-03-01' });

  it('reports a document whose payment is already entered', () => {
    const duplicates = findInboxDuplicates([invoice], [invoice, entry]);

    expect(duplicates.get(invoice.id)).toEqual({ existingReceipt: entry, reason: 'samePayment' });
  });

  it('does not report a confirmed duplicate again', () => {
    const confirmedInvoice = { ...invoice, isDuplicateConfirmed: true };

    expect(findInboxDuplicates([confirmedInvoice], [confirmedInvoice, entry]).size).toBe(0);
  });
});
