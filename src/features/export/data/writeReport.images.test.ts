import times from 'lodash/times';

import { importFiles } from '@/features/capture/data/importFiles';
import { moveReceipts } from '@/features/receipts/data/moveReceipts';
import { addExifOrientation } from '@test/factories/addExifOrientation';
import { createPickedFile } from '@test/factories/createPickedFile';
import { createJpegBytes, createPdfBytes } from '@test/factories/documentBytes';
import { BUSINESS_FOLDER, createBusinessReceipt } from '@test/factories/figures';
import {
  addBusinessReceipt,
  MISSING_FILE,
  openExportServices,
} from '@test/support/export/openExportServices';
import { readPdfImageSizes, readPdfPages, readPdfText } from '@test/support/export/readPdf';
import { runExport } from '@test/support/export/runExport';
import type { TestServices } from '@test/support/openTestServices';

import { createDocumentRenderer } from '../../../../dev/server/documents/createDocumentRenderer';

const WITH_IMAGES = { format: 'pdf', hasImages: true } as const;
/** 8 by 16 pixels. */
const JPEG_BYTES = createJpegBytes('receipt');

let services: TestServices;

beforeEach(async () => {
  services = await openExportServices();
});

it('shows each page of a PDF under the number of its receipt', async () => {
  await addBusinessReceipt(services, await createPdfBytes('first', 'second'), { fileType: 'pdf' });

  const { bytes } = await runExport(services, WITH_IMAGES);

  expect(readPdfPages(bytes).slice(-2)).toEqual([
    expect.stringMatching(/^No\. 1 · Papeterie Sommerfeld.*Page 1 of 2/s),
    expect.stringMatching(/^No\. 1 · Papeterie Sommerfeld.*Page 2 of 2/s),
  ]);
});

it('embeds a HEIC photo as the JPEG that the renderer returns', async () => {
  const heicBytes = Buffer.from('\0\0\0\x18ftypheic<printed>receipt</printed>');
  await addBusinessReceipt(services, heicBytes, { fileType: 'heic' });

  const { bytes } = await runExport(services, WITH_IMAGES);

  expect(await readPdfImageSizes(bytes)).toEqual([[8, 16]]);
});

it('embeds no image unless images are requested', async () => {
  await addBusinessReceipt(services, JPEG_BYTES);

  const { bytes } = await runExport(services, { format: 'pdf' });

  expect(await readPdfImageSizes(bytes)).toEqual([]);
});

it.each([
  [10, []],
  [11, ['pagesOmitted']],
])('reports for a PDF of %d pages the problems %j', async (pageCount, expectedProblems) => {
  await addBusinessReceipt(services, await createPdfBytes(...times(pageCount, String)), {
    fileType: 'pdf',
  });

  const { fileProblems } = await runExport(services, WITH_IMAGES);

  expect(fileProblems).toEqual(expectedProblems);
});

it('omits further images once they total 80 MB', async () => {
  await addBusinessReceipt(services, JPEG_BYTES);
  await addBusinessReceipt(services, JPEG_BYTES);
  const { uri } = await createPickedFile(
    services,
    'large.jpg',
    Buffer.concat([JPEG_BYTES], 80_000_000),
  );
  jest
    .spyOn(services.documentRenderer, 'renderImage')
    .mockResolvedValueOnce({ uri, width: 8, height: 16 });

  const { fileProblems } = await runExport(services, WITH_IMAGES);

  expect(fileProblems).toEqual(['pagesOmitted']);
});

it('reports an XML invoice, which has no image', async () => {
  await addBusinessReceipt(services, Buffer.from('<Invoice/>'), { fileType: 'xml' });

  const { fileProblems } = await runExport(services, WITH_IMAGES);

  expect(fileProblems).toEqual(['notPrintable']);
});

it('reports a file that is on another device', async () => {
  await services.database.saveChanges(() => ({ receipts: [createBusinessReceipt(MISSING_FILE)] }));

  const { fileProblems } = await runExport(services, WITH_IMAGES);

  expect(fileProblems).toEqual(['missing']);
});

describe('with a decoding renderer', () => {
  beforeEach(() => {
    services.documentRenderer = createDocumentRenderer(services.fileSystem);
  });

  it.each([
    [3, [8, 16]],
    [6, [16, 8]],
    [8, [16, 8]],
  ])('applies EXIF orientation %d', async (orientation, expectedSize) => {
    await addBusinessReceipt(services, addExifOrientation(JPEG_BYTES, orientation));

    const { bytes } = await runExport(services, WITH_IMAGES);

    expect(await readPdfImageSizes(bytes)).toEqual([expectedSize]);
  });

  it('embeds a JPEG that was imported under a .png name', async () => {
    const file = await createPickedFile(services, 'receipt.png', JPEG_BYTES);
    const { receipts } = await importFiles(services, [file], { source: 'import' });
    await moveReceipts(services, {
      receiptIds: receipts.map(({ id }) => id),
      folderId: BUSINESS_FOLDER.id,
    });

    const { bytes } = await runExport(services, WITH_IMAGES);

    expect(await readPdfImageSizes(bytes)).toEqual([[8, 16]]);
  });

  describe('and a truncated image', () => {
    beforeEach(async () => {
      await addBusinessReceipt(services, JPEG_BYTES.subarray(0, -20), {
        merchant: 'Taxi Nordstern',
        date: '2026-01-05',
      });
      await addBusinessReceipt(services, JPEG_BYTES);
    });

    it('names the receipt of that image', async () => {
      const { bytes } = await runExport(services, WITH_IMAGES);

      expect(readPdfText(bytes)).toContain('1 2026-01-05 Taxi Nordstern File can’t be read');
    });

    it('embeds the other image', async () => {
      const { bytes } = await runExport(services, WITH_IMAGES);

      expect(await readPdfImageSizes(bytes)).toEqual([[8, 16]]);
    });
  });
});
