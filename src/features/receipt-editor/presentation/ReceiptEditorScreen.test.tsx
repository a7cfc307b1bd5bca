import { screen } from '@testing-library/react-native';

import { createPickedFile } from '@test/factories/createPickedFile';
import { createJpegBytes } from '@test/factories/documentBytes';
import { createReceipt } from '@test/factories/records';
import { UBL_INVOICE } from '@test/factories/sampleInvoices';
import { storeOriginal } from '@test/factories/storeOriginal';
import {
  openTestServices,
  reopenTestServices,
  type TestServices,
} from '@test/support/openTestServices';
import { fillField } from '@test/support/screens/fillField';
import { pressControl } from '@test/support/screens/pressControl';
import { renderApp } from '@test/support/screens/renderApp';

const RECEIPTS = [
  createReceipt({ merchant: 'Baumarkt Eichhorn', createdAt: 2 }),
  createReceipt({ merchant: 'Taxi Nordstern', createdAt: 1 }),
];

async function reviewInbox(services: TestServices): Promise<void> {
  await renderApp(services);
  await pressControl('tab', /Inbox/);
  await pressControl('button', /Baumarkt Eichhorn/);
}

async function openInvoiceServices(): Promise<TestServices> {
  const services = await openTestServices();
  const file = await storeOriginal(services, Buffer.from(UBL_INVOICE), 'xml');
  const receipts = [createReceipt({ ...file, merchant: 'Baumarkt Eichhorn' })];
  await services.database.saveChanges(() => ({ receipts }));
  return services;
}

it('continues with the next inbox receipt', async () => {
  await reviewInbox(await openTestServices({ receipts: RECEIPTS }));

  await pressControl('button', 'Save and next');

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Merchant')).toHaveDisplayValue('Taxi Nordstern');
});

it('asks before it discards typed text', async () => {
  await reviewInbox(await openTestServices({ receipts: RECEIPTS }));
  await fillField('Note', 'Paint');

  await pressControl('button', 'Close');
  await pressControl('button', 'Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Paint');
});

it('restores a deleted receipt on Undo', async () => {
  await reviewInbox(await openTestServices({ receipts: RECEIPTS }));

  await pressControl('button', 'Delete receipt');
  await pressControl('button', 'Delete receipt');
  await screen.findByText('1 receipt, not in your totals yet');
  await pressControl('button', 'Undo');

  expect(await screen.findByText('2 receipts, not in your totals yet')).toBeOnTheScreen();
});

it('shows an XML invoice as readable text', async () => {
  await reviewInbox(await openInvoiceServices());

  await pressControl('button', 'View full screen');

  expect(await screen.findByText('Schreibtischlampe')).toBeOnTheScreen();
});

it('shares the original file', async () => {
  const services = await openInvoiceServices();
  const shareFile = jest.spyOn(services.shareSheet, 'shareFile');
  await reviewInbox(services);

  await pressControl('button', 'Share the original');

  expect(shareFile).toHaveBeenCalledWith(expect.stringMatching(/\.xml$/), 'application/xml');
});

describe('attachment', () => {
  async function enterEntryWithFile(services: TestServices, bytes: Uint8Array): Promise<void> {
    const file = await createPickedFile(services, 'photo.jpg', bytes);
    jest.spyOn(services.filePicker, 'pickDocuments').mockResolvedValue([file]);
    await renderApp(services);
    await pressControl('button', 'Add receipt');
    await pressControl('button', /^Enter manually/);
    await fillField('Total', '12');
    await pressControl('button', /Attach a file/);
    await pressControl('button', /Choose a file/);
  }

  it('is saved with a new entry, whose values stay', async () => {
    const services = await openTestServices();
    await enterEntryWithFile(services, createJpegBytes('Summe 99,00'));

    await pressControl('button', 'Save');

    await screen.findByText('Saved to your Inbox');
    const { database } = await reopenTestServices(services);
    expect(database.receipts.getRecords()).toMatchObject([{ grossAmount: 1200, fileType: 'jpeg' }]);
  });

  it('causes a duplicate warning if another receipt has the same file', async () => {
    await enterEntryWithFile(await openInvoiceServices(), Buffer.from(UBL_INVOICE));

    await pressControl('button', 'Save');

    expect(await screen.findByText(/with the same file/)).toBeOnTheScreen();
  });

  it('is kept for another attempt after a failed write', async () => {
    const services = await openTestServices();
    await enterEntryWithFile(services, createJpegBytes(''));
    jest.spyOn(services.fileSystem, 'writeBytes').mockRejectedValueOnce(new Error('EIO'));
    await pressControl('button', 'Save');
    await screen.findByText(/Saved, but without the file/);

    await pressControl('button', 'Save');

    await screen.findByText('Saved to your Inbox');
    const { database } = await reopenTestServices(services);
    expect(database.receipts.getRecords()).toMatchObject([{ fileType: 'jpeg' }]);
  });

  it('is refused at once if it is empty', async () => {
    await enterEntryWithFile(await openTestServices(), new Uint8Array());

    expect(await screen.findByText(/This file is empty/)).toBeOnTheScreen();
  });
});
