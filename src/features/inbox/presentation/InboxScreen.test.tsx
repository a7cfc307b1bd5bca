import { screen, userEvent } from '@testing-library/react-native';
import times from 'lodash/times';

import type { Receipt } from '@/core/records/receipt';
import { createJpegBytes } from '@test/factories/documentBytes';
import { createFiledReceipt, createFolder, createReceipt } from '@test/factories/records';
import { storeOriginal } from '@test/factories/storeOriginal';
import {
  openTestServices,
  reopenTestServices,
  type TestServices,
} from '@test/support/openTestServices';
import { pressControl } from '@test/support/screens/pressControl';
import { renderApp } from '@test/support/screens/renderApp';

const expenseFolder = createFolder({ name: 'Expenses' });
const incomeFolder = createFolder({ name: 'Invoices', defaultDirection: 'income' });
const stationeryReceipt = createReceipt({ merchant: 'Papeterie Sommerfeld' });
const taxiReceipt = createReceipt({ merchant: 'Taxi Nordstern', grossAmount: 2740 });
const identicalFiledReceipt = createFiledReceipt(expenseFolder);
const earlierFiledReceipt = createFiledReceipt(expenseFolder, { date: '2026-01-10' });

async function openInbox(receipts: Receipt[]): Promise<TestServices> {
  const services = await openTestServices({ folders: [expenseFolder, incomeFolder], receipts });
  await renderApp(services);
  await pressControl('tab', /Inbox/);
  return services;
}

async function selectAllReceipts(): Promise<void> {
  await pressControl('button', 'Select');
  await pressControl('button', 'Select all');
}

async function chooseMoveTarget(folderName: string): Promise<void> {
  await selectAllReceipts();
  await pressControl('button', 'Move to folder');
  await pressControl('radio', folderName);
}

it('retries a failed recognition', async () => {
  const services = await openTestServices();
  const file = await storeOriginal(services, createJpegBytes('Summe 17,40'));
  const receipt = createReceipt({ ...file, recognitionStatus: 'failed', grossAmount: null });
  await services.database.saveChanges(() => ({ receipts: [receipt] }));
  await renderApp(services);
  await pressControl('tab', /Inbox/);

  await pressControl('button', 'Read again');

  expect(await screen.findByText('−€17.40')).toBeOnTheScreen();
});

it('marks a receipt while its file is being read', async () => {
  const services = await openTestServices();
  const file = await storeOriginal(services, createJpegBytes('Summe 17,40'));
  const receipt = createReceipt({ ...file, recognitionStatus: 'pending', grossAmount: null });
  await services.database.saveChanges(() => ({ receipts: [receipt] }));
  jest.spyOn(services.textRecognizer, 'recognizeText').mockReturnValue(new Promise(() => {}));
  await renderApp(services);

  await pressControl('tab', /Inbox/);

  expect(await screen.findByText('Reading…')).toBeOnTheScreen();
});

describe('a pending receipt whose file is on another device', () => {
  const syncedReceipt = createReceipt({
    recognitionStatus: 'pending',
    fileHash: 'a'.repeat(64),
    fileType: 'pdf',
    grossAmount: null,
  });

  it('is marked as not read', async () => {
    await openInbox([syncedReceipt]);

    expect(await screen.findByText('Not read')).toBeOnTheScreen();
  });

  it('opens in the editor without the recognition banner', async () => {
    await openInbox([syncedReceipt]);

    await pressControl('button', /Papeterie Sommerfeld/);

    await screen.findByText('The file is on another device');
    expect(screen.queryByText(/Still reading/)).not.toBeOnTheScreen();
  });
});

describe('the folder chip', () => {
  it('returns the filed receipt to the Inbox on Undo', async () => {
    await openInbox([earlierFiledReceipt, stationeryReceipt]);
    await pressControl('button', 'Move to Expenses');
    await screen.findByText('Nothing to review');

    await pressControl('button', 'Undo');

    expect(await screen.findByText('1 receipt, not in your totals yet')).toBeOnTheScreen();
  });

  it('leaves a duplicate in the Inbox on Cancel', async () => {
    await openInbox([identicalFiledReceipt, stationeryReceipt]);

    await pressControl('button', 'Move to Expenses');
    await pressControl('button', 'Cancel');

    expect(await screen.findByRole('button', { name: /Possible duplicate/ })).toBeOnTheScreen();
  });

  it('files a duplicate on Save anyway', async () => {
    await openInbox([identicalFiledReceipt, stationeryReceipt]);

    await pressControl('button', 'Move to Expenses');
    await pressControl('button', 'Save anyway');

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  });
});

describe('the selection', () => {
  it('starts with a long press and shows its total', async () => {
    await openInbox([stationeryReceipt, taxiReceipt]);

    await userEvent.longPress(screen.getByRole('button', { name: /Taxi Nordstern/ }));

    expect(screen.getByText('−€27.40 in total')).toBeOnTheScreen();
  });

  it('can be moved without its duplicates', async () => {
    const services = await openInbox([identicalFiledReceipt, stationeryReceipt, taxiReceipt]);
    await chooseMoveTarget('Expenses');

    await pressControl('button', 'Move 2 receipts');
    await pressControl('button', 'Skip duplicates');
    await screen.findByText('1 receipt moved');

    const { database } = await reopenTestServices(services);
    expect(database.receipts.getRecord(taxiReceipt.id)?.status).toBe('filed');
    expect(database.receipts.getRecord(stationeryReceipt.id)?.status).toBe('inbox');
  });

  it('receives the category that is chosen for the move', async () => {
    const services = await openInbox([taxiReceipt]);
    await chooseMoveTarget('Expenses');

    await pressControl('button', /^Category/);
    await pressControl('radio', /^Travel/);
    await pressControl('button', 'Move 1 receipt');
    await screen.findByText('1 receipt moved');

    const { database } = await reopenTestServices(services);
    expect(database.receipts.getRecord(taxiReceipt.id)?.category).toBe('travel');
  });

  it('is reported as income after a move to an income folder', async () => {
    await openInbox([taxiReceipt]);
    await chooseMoveTarget('Invoices');

    await pressControl('button', 'Move 1 receipt');

    expect(await screen.findByText('1 receipt moved · 1 now counts as income')).toBeOnTheScreen();
  });

  it('keeps the chosen folder after a failed write', async () => {
    const { keyValueStorage } = await openInbox([taxiReceipt]);
    await chooseMoveTarget('Expenses');
    keyValueStorage.capacityByteCount = 0;

    await pressControl('button', 'Move 1 receipt');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Expenses' })).toBeChecked();
  });

  it('cannot be moved above 500 receipts', async () => {
    await openInbox(times(501, (grossAmount) => createReceipt({ grossAmount })));

    await selectAllReceipts();

    expect(screen.getByText('You can move up to 500 receipts at a time.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Move to folder' })).toBeDisabled();
  });

  it('is restored by Undo after a deletion', async () => {
    await openInbox([stationeryReceipt, taxiReceipt]);
    await selectAllReceipts();
    await pressControl('button', 'Delete');
    await pressControl('button', 'Delete 2 receipts');
    await screen.findByText('Nothing to review');

    await pressControl('button', 'Undo');

    expect(await screen.findByText('2 receipts, not in your totals yet')).toBeOnTheScreen();
  });
});
