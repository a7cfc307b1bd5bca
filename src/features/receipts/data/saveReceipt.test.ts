import { parseDecimalInput } from '@/core/numberInput';
import type { Receipt } from '@/core/records/receipt';
import { createFiledReceipt, createFolder, createReceipt } from '@test/factories/records';
import { openTestServices, reopenTestServices } from '@test/support/openTestServices';

import { createManualReceipt } from './createNewReceipt';
import { saveReceipt } from './saveReceipt';
import { applyRate } from '../domain/conversion';
import { getReceiptValues, type ReceiptValues } from '../domain/receiptValues';
import { createTombstone } from '../domain/trash';

const folder = createFolder();
const deletedFolder = createFolder({ deletedAt: 1 });
const usdReceipt = createReceipt({ currency: 'USD', grossAmount: 10800 });

function convertUsdReceipt(source: 'service' | 'manual'): Receipt {
  return applyRate(usdReceipt, { baseCurrency: 'EUR', rate: '1.08', source });
}

/** Saves the whole form of `openedReceipt` with `changes`, and resolves with the stored record. */
async function editReceipt(
  openedReceipt: Receipt,
  changes: Partial<ReceiptValues>,
  storedReceipt = openedReceipt,
): Promise<Receipt | null> {
  const services = await openTestServices({
    folders: [folder, deletedFolder],
    receipts: [storedReceipt],
  });
  const values = { ...getReceiptValues(openedReceipt, 'EUR'), ...changes };
  await saveReceipt(services, { openedReceipt, values });
  return services.database.receipts.getRecord(openedReceipt.id);
}

describe('saveReceipt', () => {
  it('files the receipt in the area of its folder', async () => {
    expect(await editReceipt(createReceipt(), { folderId: folder.id })).toMatchObject({
      status: 'filed',
      area: 'business',
    });
  });

  it.each([
    ['no folder', null],
    ['a deleted folder', deletedFolder.id],
  ])('leaves a receipt with %s in the Inbox', async (_description, folderId) => {
    expect(await editReceipt(createReceipt(), { folderId })).toMatchObject({
      status: 'inbox',
      folderId: null,
    });
  });

  it('marks an unread receipt as reviewed', async () => {
    const receipt = createReceipt({ needsReview: true, recognitionStatus: 'failed' });

    expect(await editReceipt(receipt, {})).toMatchObject({
      needsReview: false,
      recognitionStatus: 'skipped',
    });
  });

  it.each([-3570, 0])('saves a total of %i', async (grossAmount) => {
    expect(await editReceipt(createReceipt(), { grossAmount })).toMatchObject({ grossAmount });
  });

  it('keeps implausible VAT that the user did not edit', async () => {
    const vatLines = [{ vatRate: '19', grossAmount: 2380, vatAmount: 880 }];

    const receipt = await editReceipt(createReceipt({ vatLines }), { merchant: 'Kiosk' });

    expect(receipt).toMatchObject({ merchant: 'Kiosk', vatLines });
  });

  it('gives only the edited fields the origin user', async () => {
    const openedReceipt = createReceipt();
    const services = await openTestServices({ receipts: [openedReceipt] });

    await saveReceipt(services, {
      openedReceipt,
      values: { merchant: 'Kiosk', grossAmount: 2380 },
    });

    expect(services.database.receiptTexts.getRecord(openedReceipt.id)).toMatchObject({
      extractedFields: { merchant: { origin: 'user' }, grossAmount: null },
    });
  });

  it('saves a receipt whose text partition is unreadable', async () => {
    const openedReceipt = createReceipt();
    const services = await openTestServices({ receipts: [openedReceipt] });
    await services.keyValueStorage.multiSet([
      [`receiptTexts/${openedReceipt.id.slice(0, 2)}`, '[{'],
    ]);

    const result = await saveReceipt(await reopenTestServices(services), {
      openedReceipt,
      values: { merchant: 'Kiosk' },
    });

    expect(result.kind).toBe('saved');
  });

  it('rejects a value that violates the schema', async () => {
    await expect(editReceipt(createReceipt(), { note: 'x'.repeat(2001) })).rejects.toThrow('note');
  });
});

describe('saveReceipt with a foreign currency', () => {
  it.each(['1,08', '1.08'])('converts at the manual rate %s', async (text) => {
    const receipt = await editReceipt(usdReceipt, { manualRate: parseDecimalInput(text) });

    expect(receipt).toMatchObject({ baseAmount: 10000, fxRateSource: 'manual' });
  });

  it.each([
    ['service', { currency: 'EUR' }, null],
    ['service', { date: '2026-08-17' }, null],
    ['service', { grossAmount: 5400 }, 5000],
    ['manual', { currency: 'GBP', manualRate: null }, null],
    ['manual', { currency: 'CHF', manualRate: '1.08' }, 10000],
    ['manual', { date: '2026-08-17' }, 10000],
    ['manual', { manualRate: null }, null],
  ] as const)(
    'with a %s rate and the change %j has the base amount %p',
    async (source, changes, baseAmount) => {
      expect(await editReceipt(convertUsdReceipt(source), changes)).toMatchObject({ baseAmount });
    },
  );
});

describe('saveReceipt after a concurrent change', () => {
  const blankReceipt = createReceipt({ grossAmount: null, merchant: null });

  it('keeps a recognized value', async () => {
    const storedReceipt = { ...blankReceipt, grossAmount: 2380, merchant: 'Kiosc' };

    const receipt = await editReceipt(blankReceipt, { merchant: 'Kiosk' }, storedReceipt);

    expect(receipt).toMatchObject({ grossAmount: 2380, merchant: 'Kiosk' });
  });

  it('keeps a fetched rate', async () => {
    const receipt = await editReceipt(
      usdReceipt,
      { note: 'Hosting' },
      convertUsdReceipt('service'),
    );

    expect(receipt).toMatchObject({ note: 'Hosting', baseAmount: 10000 });
  });

  it('saves a typed total in the currency that the form showed', async () => {
    const storedReceipt = { ...blankReceipt, currency: 'JPY', grossAmount: 800 };

    const receipt = await editReceipt(blankReceipt, { grossAmount: 500 }, storedReceipt);

    expect(receipt).toMatchObject({ currency: 'EUR', grossAmount: 500 });
  });

  it('restores a purged receipt', async () => {
    const tombstone = createTombstone({ ...usdReceipt, deletedAt: 1 });

    const receipt = await editReceipt(usdReceipt, {}, tombstone);

    expect(receipt).toMatchObject({ deletedAt: null, isPurged: false, grossAmount: 10800 });
  });
});

describe('saveReceipt with a file for an entry that has none', () => {
  it.each([
    ['asks before filing it', { values: { folderId: folder.id } }, 'duplicate'],
    [
      'files it once confirmed',
      { values: { folderId: folder.id }, isDuplicateConfirmed: true },
      'saved',
    ],
    ['keeps it in the Inbox without asking', { values: {} }, 'saved'],
  ])('%s', async (_description, edit, expectedKind) => {
    const entry = createFiledReceipt(folder, { merchant: 'Office supplies' });
    const openedReceipt = createReceipt({ fileHash: 'a'.repeat(64), fileType: 'pdf' });
    const services = await openTestServices({
      folders: [folder],
      receipts: [entry, openedReceipt],
    });

    const result = await saveReceipt(services, { openedReceipt, ...edit });

    expect(result.kind).toBe(expectedKind);
  });
});

describe('saveReceipt with a possible duplicate', () => {
  it('stores nothing until the user confirms', async () => {
    const receipts = [createReceipt()];
    const services = await openTestServices({ receipts });

    const result = await saveReceipt(services, { openedReceipt: createReceipt(), values: {} });

    expect(result.kind).toBe('duplicate');
    expect(services.database.receipts.getRecords()).toEqual(receipts);
  });

  it('remembers the confirmation', async () => {
    const services = await openTestServices({ receipts: [createReceipt()] });
    const edit = { openedReceipt: createReceipt(), values: {} };
    await saveReceipt(services, { ...edit, isDuplicateConfirmed: true });

    expect((await saveReceipt(services, edit)).kind).toBe('saved');
  });

  it('accepts fileless entries of the same amount in different months', async () => {
    const services = await openTestServices();

    for (const date of ['2026-05-01', '2026-06-01']) {
      const values = { date, merchant: 'Rent', grossAmount: 78000 };
      await saveReceipt(services, { openedReceipt: createManualReceipt(services), values });
    }

    expect(services.database.receipts.getRecords()).toHaveLength(2);
  });
});
