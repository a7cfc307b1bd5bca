import times from 'lodash/times';

import { createJpegBytes } from '@test/factories/documentBytes';
import { createBusinessReceipt } from '@test/factories/figures';
import { storeOriginal } from '@test/factories/storeOriginal';
import {
  addBusinessReceipt,
  MISSING_FILE,
  openExportServices,
} from '@test/support/export/openExportServices';
import { readArchive } from '@test/support/export/readArchive';
import { readPdfText } from '@test/support/export/readPdf';
import { runExport } from '@test/support/export/runExport';
import type { TestServices } from '@test/support/openTestServices';

const JPEG_BYTES = createJpegBytes('original');

it('contains the originals, the CSV files and the summary', async () => {
  const services = await openExportServices();
  await addBusinessReceipt(services, JPEG_BYTES, { date: '2026-01-01' });

  const { bytes } = await runExport(services);

  expect(readArchive(bytes).paths).toEqual([
    'Operating-expenses/2026-01-01_Papeterie-Sommerfeld_119.00.jpg',
    'receipts.csv',
    'summary.pdf',
    'trips.csv',
  ]);
});

it('refers each of two equal receipts to its own unchanged original', async () => {
  const services = await openExportServices();
  await addBusinessReceipt(services, Buffer.from('first'), {
    merchant: 'Taller 24/7',
    createdAt: 1,
  });
  await addBusinessReceipt(services, Buffer.from('second'), {
    merchant: 'Taller 24/7',
    createdAt: 2,
  });

  const archive = readArchive((await runExport(services)).bytes);

  const rows = archive.readCsvRows('receipts.csv');
  expect(rows.map((row) => archive.readFile(row.File ?? '').toString())).toEqual([
    'first',
    'second',
  ]);
});

describe('a file that is on another device', () => {
  async function exportArchive(): Promise<ReturnType<typeof readArchive>> {
    const services = await openExportServices({ receipts: [createBusinessReceipt(MISSING_FILE)] });
    return readArchive((await runExport(services)).bytes);
  }

  it('is marked in the row of its receipt', async () => {
    const archive = await exportArchive();

    expect(archive.readCsvRows('receipts.csv')).toMatchObject([
      { Expenses: '119.00', File: '', Remarks: 'File is not on this device' },
    ]);
  });

  it('is listed in the summary', async () => {
    const archive = await exportArchive();

    expect(readPdfText(archive.readFile('summary.pdf'))).toMatch(
      /Papeterie Sommerfeld.*File is not on this device/s,
    );
  });
});

it('reports a file that cannot be copied', async () => {
  const services = await openExportServices();
  await addBusinessReceipt(services, JPEG_BYTES);
  jest.spyOn(services.fileSystem, 'copyFile').mockRejectedValue(new Error('EIO'));

  const { fileProblems } = await runExport(services);

  expect(fileProblems).toEqual(['unreadable']);
});

it('requires free space for the copies and for the archive', async () => {
  const services = await openExportServices();
  await addBusinessReceipt(services, new Uint8Array(3_000_000));
  services.fileSystem.freeByteCount = 25_000_000;

  await expect(runExport(services)).rejects.toMatchObject({ missingByteCount: 1_000_000 });
});

describe('an archive of 500 receipts', () => {
  async function openLargeServices(): Promise<TestServices> {
    const services = await openExportServices();
    const file = await storeOriginal(services, JPEG_BYTES);
    await services.database.saveChanges(() => ({
      receipts: times(500, () => createBusinessReceipt(file)),
    }));
    return services;
  }

  it('contains every image', async () => {
    const { bytes } = await runExport(await openLargeServices());

    expect(readArchive(bytes).paths.filter((path) => path.endsWith('.jpg'))).toHaveLength(500);
  });

  it('loads no original into memory', async () => {
    const services = await openLargeServices();
    const readBytes = jest.spyOn(services.fileSystem, 'readBytes');

    const { uri } = await runExport(services);

    expect(readBytes.mock.calls).toEqual([[uri]]);
  });
});
