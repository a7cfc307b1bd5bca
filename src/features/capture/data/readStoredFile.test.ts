import { PDFDocument } from 'pdf-lib';

import { detectFileType } from '@/features/receipts/domain/detectFileType';
import { createPickedFile } from '@test/factories/createPickedFile';
import { createJpegBytes } from '@test/factories/documentBytes';
import { createFakeServices } from '@test/fakes/createFakeServices';

import { readStoredFile } from './readStoredFile';

const INVOICE_BYTES = new TextEncoder().encode(`<?xml version="1.0" encoding="UTF-8"?>
<Invoice xmlns="urn:oasis:names:specification:ubl:schema:xsd:Invoice-2">
  <IssueDate>2026-08-16</IssueDate>
  <DocumentCurrencyCode>EUR</DocumentCurrencyCode>
  <LegalMonetaryTotal><TaxInclusiveAmount>119.00</TaxInclusiveAmount></LegalMonetaryTotal>
</Invoice>`);

async function readFile(
  bytes: Uint8Array,
  services = createFakeServices(),
): ReturnType<typeof readStoredFile> {
  const fileType = detectFileType(bytes);
  if (fileType === null) throw new TypeError('bytes has no supported file type');

  const { uri } = await createPickedFile(services, 'file', bytes);
  return readStoredFile(services, { uri, fileType, taxCountry: 'RU' });
}

describe('readStoredFile', () => {
  it('reads an XML e-invoice', async () => {
    expect(await readFile(INVOICE_BYTES)).toMatchObject({ date: '2026-08-16', grossAmount: 11900 });
  });

  it('reads the e-invoice of a PDF whose pages cannot be rendered', async () => {
    const pdfDocument = await PDFDocument.create();
    await pdfDocument.attach(new Uint8Array(INVOICE_BYTES), 'xrechnung.xml');

    expect(await readFile(await pdfDocument.save())).toMatchObject({ grossAmount: 11900 });
  });

  it("gives the tax country's language priority", async () => {
    const services = createFakeServices();
    const recognizeText = jest.spyOn(services.textRecognizer, 'recognizeText');

    await readFile(createJpegBytes('Итого 100,00'), services);

    expect(recognizeText).toHaveBeenCalledWith(expect.any(String), ['ru', 'de', 'en', 'es']);
  });
});
