import { expect, test } from '@playwright/test';
import { PDFDocument, PDFHexString } from 'pdf-lib';

import { drawPdfPage } from '../../dev/server/documents/drawPdfPage';

// PDF.js is an ES module that Jest cannot load, so the dev server's PDF rendering is tested here.

/** Returns a blank page followed by a black page of 200 by 100 points. */
async function createTwoPageDocument(): Promise<PDFDocument> {
  const pdfDocument = await PDFDocument.create();
  pdfDocument.addPage();
  pdfDocument.addPage([200, 100]).drawRectangle({ width: 200, height: 100 });
  return pdfDocument;
}

async function createPdfBytes(): Promise<Uint8Array> {
  return (await createTwoPageDocument()).save();
}

async function createPasswordProtectedBytes(): Promise<Uint8Array> {
  const pdfDocument = await createTwoPageDocument();
  const { context } = pdfDocument;
  const hash = PDFHexString.of('ab'.repeat(32));
  context.trailerInfo.Encrypt = context.obj({
    Filter: 'Standard',
    V: 1,
    R: 2,
    P: -4,
    O: hash,
    U: hash,
  });
  return pdfDocument.save({ useObjectStreams: false });
}

test('draws the page with the given index', async () => {
  const { canvas } = await drawPdfPage(await createPdfBytes(), 1, 400);

  expect([...canvas.getContext('2d').getImageData(10, 10, 1, 1).data]).toEqual([0, 0, 0, 255]);
});

test('scales the longer side to maxDimension', async () => {
  const { canvas } = await drawPdfPage(await createPdfBytes(), 1, 400);

  expect([canvas.width, canvas.height]).toEqual([400, 200]);
});

test('rejects a truncated PDF', async () => {
  const bytes = (await createPdfBytes()).slice(0, 200);

  await expect(drawPdfPage(bytes, 0, 400)).rejects.toThrow('Invalid PDF');
});

test('rejects a password-protected PDF', async () => {
  await expect(drawPdfPage(await createPasswordProtectedBytes(), 0, 400)).rejects.toThrow(
    'password',
  );
});
