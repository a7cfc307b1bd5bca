import { act, fireEventAsync, screen } from '@testing-library/react-native';

import type { Language } from '@/core/records/fields';
import type { Receipt } from '@/core/records/receipt';
import type { ExtractedFields } from '@/core/records/receiptText';
import { createJpegBytes } from '@test/factories/documentBytes';
import {
  createFiledReceipt,
  createFolder,
  createReceipt,
  createReceiptText,
} from '@test/factories/records';
import { storeOriginal } from '@test/factories/storeOriginal';
import { openTestServices, type TestServices } from '@test/support/openTestServices';
import { fillField } from '@test/support/screens/fillField';
import { pressControl } from '@test/support/screens/pressControl';
import { renderEditor, type EditorDriver } from '@test/support/screens/renderEditor';

const INCOME_FOLDER = createFolder({ name: 'Rent', area: 'rental', defaultDirection: 'income' });

async function openReceipt(
  overrides: Partial<Receipt>,
  { language, fields }: { language?: Language; fields?: Partial<ExtractedFields> } = {},
): Promise<EditorDriver & { services: TestServices; receipt: Receipt }> {
  const receipt = createReceipt(overrides);
  const text = createReceiptText({ id: receipt.id });
  const services = await openTestServices({
    folders: [INCOME_FOLDER],
    receipts: [receipt],
    receiptTexts: [{ ...text, extractedFields: { ...text.extractedFields, ...fields } }],
  });
  const driver = await renderEditor(services, { receiptId: receipt.id, language });
  return { ...driver, services, receipt };
}

describe('amounts', () => {
  it('keeps a pasted total through two saves', async () => {
    const { saveForm } = await openReceipt({});

    await fillField('Total', '1.234,56');
    await saveForm();

    expect(await saveForm()).toMatchObject([{ grossAmount: 123456 }]);
  });

  it('explains an invalid total', async () => {
    await openReceipt({});

    await fillField('Total', '12.3.4');
    await pressControl('button', 'Save');

    expect(await screen.findByText('Enter an amount like 12.50.')).toBeOnTheScreen();
  });

  it('asks for the withholding of Spanish income without opening the details', async () => {
    const services = await openTestServices({
      folders: [INCOME_FOLDER],
      taxSettings: { jurisdiction: { taxCountry: 'ES', ruRegime: null } },
    });

    await renderEditor(services, { preselectedFolderId: INCOME_FOLDER.id });

    expect(await screen.findByLabelText('Tax withheld (IRPF)')).toBeOnTheScreen();
  });

  it('saves a refund without a minus key', async () => {
    const { saveForm } = await renderEditor(await openTestServices());

    await fillField('Total', '35,70');
    await pressControl('button', 'Add VAT line');
    await pressControl('checkbox', 'Refund');

    expect(await saveForm()).toMatchObject([
      { direction: 'expense', grossAmount: -3570, vatLines: [{ vatRate: '19', vatAmount: -570 }] },
    ]);
  });
});

describe('exchange rate', () => {
  it('converts at a manual rate', async () => {
    const { saveForm } = await openReceipt(
      { currency: 'USD', grossAmount: 10800 },
      { language: 'de' },
    );

    await fillField('USD je 1 EUR', '1,08');

    expect(await saveForm()).toMatchObject([{ baseAmount: 10000, fxRateSource: 'manual' }]);
  });

  it('fetches a missing rate on Retry', async () => {
    const { services } = await openReceipt({ currency: 'USD', grossAmount: 5000 });
    await screen.findByText('Rate missing');
    const quote = { date: '2026-08-16', currency: 'USD', rate: '1.25' };
    jest.spyOn(services.exchangeRateSource, 'fetchRate').mockResolvedValue(quote);

    await pressControl('button', 'Retry');

    expect(await screen.findByText('€40.00')).toBeOnTheScreen();
  });

  it('clears the rate when the currency is corrected to the base currency', async () => {
    const { saveForm } = await openReceipt({
      currency: 'USD',
      grossAmount: 5000,
      baseCurrency: 'EUR',
      fxRateToBase: '1.25',
      fxRateSource: 'service',
      baseAmount: 4000,
    });

    await pressControl('button', 'Currency, USD');
    await pressControl('radio', /Euro/);

    expect(await saveForm()).toMatchObject([
      { currency: 'EUR', grossAmount: 5000, fxRateToBase: null },
    ]);
  });
});

describe('filing', () => {
  it('says that an income folder has made the receipt income', async () => {
    await openReceipt({ area: 'rental' });

    await pressControl('button', /^Folder/);
    await pressControl('radio', 'Rent');

    expect(await screen.findByText('This receipt now counts as income.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Income' })).toBeChecked();
  });

  it('suggests the folder of a typed merchant', async () => {
    const folder = createFolder();
    const receipts = [createFiledReceipt(folder, { merchant: 'Velora Bahn' })];
    await renderEditor(await openTestServices({ folders: [folder], receipts }));

    await fillField('Merchant', 'velora bahn');

    expect(screen.getByRole('button', { name: 'Folder, Operating expenses' })).toBeOnTheScreen();
  });

  it('saves the same fileless rent for another month without a duplicate warning', async () => {
    const rent = { merchant: 'Ground floor', grossAmount: 78000, direction: 'income' } as const;
    const receipts = [createFiledReceipt(INCOME_FOLDER, rent)];
    const services = await openTestServices({ folders: [INCOME_FOLDER], receipts });
    const { saveForm } = await renderEditor(services, { preselectedFolderId: INCOME_FOLDER.id });

    await fillField('Received from', 'Ground floor');
    await fillField('Total', '780');

    const filedRent = { ...rent, status: 'filed' };
    expect(await saveForm()).toMatchObject([filedRent, filedRent]);
  });
});

describe('markers', () => {
  it('marks a low-confidence value until it is visited', async () => {
    const merchant = { origin: 'text', confidence: 0.2, location: null } as const;
    const reliableField = { ...merchant, confidence: 1 };
    const fields = { merchant, date: reliableField, grossAmount: reliableField };
    await openReceipt({ needsReview: true }, { fields });
    expect(screen.getByText('Check this')).toBeOnTheScreen();

    await fireEventAsync(screen.getByLabelText('Merchant'), 'focus');

    expect(screen.queryByText('Check this')).not.toBeOnTheScreen();
  });

  it('marks an exact value until it is edited', async () => {
    const vatLines = [{ vatRate: '19', grossAmount: 2380, vatAmount: 380 }];
    const exactField = { origin: 'qr', confidence: 1, location: null } as const;
    await openReceipt({ vatLines }, { fields: { vatLines: exactField } });
    await pressControl('radio', 'Business');
    expect(screen.getByText('From QR code')).toBeOnTheScreen();

    await fillField('VAT 19%', '3.81');

    expect(screen.queryByText('From QR code')).not.toBeOnTheScreen();
  });
});

describe('changes while open', () => {
  it('fills only untouched fields when a retried recognition succeeds', async () => {
    const services = await openTestServices();
    const file = await storeOriginal(services, createJpegBytes('Hofladen Weber\nSumme 34,50'));
    const receipt = createReceipt({
      ...file,
      recognitionStatus: 'failed',
      merchant: null,
      grossAmount: null,
    });
    await services.database.saveChanges(() => ({ receipts: [receipt] }));
    await renderEditor(services, { receiptId: receipt.id });

    await fillField('Merchant', 'Farm shop');
    await pressControl('button', 'Retry');

    expect(await screen.findByDisplayValue('34.50')).toBeOnTheScreen();
    expect(screen.getByLabelText('Merchant')).toHaveDisplayValue('Farm shop');
  });

  it('saves a typed note together with a synced total', async () => {
    const { services, receipt, saveForm } = await openReceipt({});
    await fillField('Note', 'Workshop');

    const receipts = [{ ...receipt, grossAmount: 4000, note: 'Synced' }];
    await act(() => services.database.saveChanges(() => ({ receipts })));

    expect(await saveForm()).toMatchObject([{ grossAmount: 4000, note: 'Workshop' }]);
  });

  it('keeps the form when the storage is full', async () => {
    const { services } = await openReceipt({});
    await fillField('Note', 'Workshop');
    services.keyValueStorage.capacityByteCount = 0;

    await pressControl('button', 'Save');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Workshop');
  });
});

describe('recurring entries', () => {
  it('starts a repetition on save', async () => {
    const { services, saveForm } = await openReceipt({});

    await pressControl('button', /^Repeat/);
    await pressControl('radio', 'Monthly');
    await saveForm();

    expect(services.database.recurringEntries.getRecords()).toMatchObject([
      { interval: 'monthly', startDate: '2026-08-16' },
    ]);
  });

  it('points to a fileless entry with the corrected total', async () => {
    const entry = createReceipt({ merchant: 'Hosting plan', grossAmount: 4900 });
    const receipt = createReceipt({ fileHash: 'a'.repeat(64), fileType: 'pdf' });
    await renderEditor(await openTestServices({ receipts: [entry, receipt] }), {
      receiptId: receipt.id,
    });

    await fillField('Total', '49');

    expect(screen.getByText(/Hosting plan/)).toBeOnTheScreen();
  });
});
