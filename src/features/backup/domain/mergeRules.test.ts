import type { TaxSetting } from '@/core/records/taxSetting';
import { createReceipt } from '@test/factories/records';

import { mergeRecord, mergeTaxSetting } from './mergeRules';

const NOW = 900_000;
const backupReceipt = createReceipt({ updatedAt: 5000, note: 'Backup' });

describe('mergeRecord', () => {
  it('adds a missing record with the updatedAt of the backup', () => {
    expect(mergeRecord(null, backupReceipt, NOW)).toEqual({ action: 'add', record: backupReceipt });
  });

  it('replaces an older record', () => {
    const localReceipt = { ...backupReceipt, updatedAt: 4999, note: 'Local' };

    expect(mergeRecord(localReceipt, backupReceipt, NOW)).toEqual({
      action: 'update',
      record: backupReceipt,
    });
  });

  it.each([5000, 5001])('keeps a record whose updatedAt is %i', (updatedAt) => {
    expect(mergeRecord({ ...backupReceipt, updatedAt }, backupReceipt, NOW)).toBeNull();
  });

  it('keeps a record that a newer backup holds as deleted', () => {
    const deletedReceipt = { ...backupReceipt, updatedAt: 8000, deletedAt: 8000 };

    expect(mergeRecord(backupReceipt, deletedReceipt, NOW)).toBeNull();
  });

  it('stamps the return of a deleted record as a user edit', () => {
    const deletedReceipt = { ...backupReceipt, updatedAt: 8000, deletedAt: 8000 };

    expect(mergeRecord(deletedReceipt, backupReceipt, NOW)).toMatchObject({
      action: 'undelete',
      record: { updatedAt: 900_000, deletedAt: null },
    });
  });

  it.each([
    { updatedAt: 8000, isPurged: false, expectedNote: 'Local' },
    { updatedAt: 8000, isPurged: true, expectedNote: 'Backup' },
    { updatedAt: 4000, isPurged: false, expectedNote: 'Backup' },
  ])('undeletes with the newest content that still exists: %j', ({ expectedNote, ...fields }) => {
    const deletedReceipt = { ...backupReceipt, ...fields, deletedAt: 4000, note: 'Local' };

    expect(mergeRecord(deletedReceipt, backupReceipt, NOW)?.record.note).toBe(expectedNote);
  });
});

describe('mergeTaxSetting', () => {
  function createCurrencySetting(value: string, updatedAt = 0): TaxSetting {
    return { id: 'baseCurrency', updatedAt, deletedAt: null, value };
  }

  it('replaces a value from onboarding', () => {
    const merge = mergeTaxSetting(createCurrencySetting('EUR'), createCurrencySetting('USD'), NOW);

    expect(merge?.record).toMatchObject({ value: 'USD', updatedAt: 1 });
  });

  it('keeps a value that the user has edited', () => {
    const editedSetting = createCurrencySetting('EUR', 8000);

    expect(mergeTaxSetting(editedSetting, createCurrencySetting('USD'), NOW)).toBeNull();
  });
});
