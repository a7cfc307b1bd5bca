import { createPrintedPage, extractDocument } from '@test/factories/printedReceipt';
import { UBL_INVOICE } from '@test/factories/sampleInvoices';

import type { DocumentPage } from './documentPage';
import { parseEInvoice } from './e-invoice/parseEInvoice';
import type { ExtractionResult } from './extractReceiptFields';
import { listLowConfidenceFields } from './listLowConfidenceFields';

const FISCAL_CODE = 't=20260314T1842&s=1220.00&fn=9999000011112222&i=731&fp=1234567890&n=1';
const PAYMENT_CODE =
  'BCD\r\n002\r\n1\r\nSCT\r\n\r\nSommerfeld GmbH\r\nDE11222333444555666777\r\nEUR119';

function extractWithCode(printedText: string, payload: string): ExtractionResult {
  return extractDocument({ pages: [createPrintedPage(printedText, { barcodes: [payload] })] });
}

function extractInvoice(xmlText: string, ...pages: DocumentPage[]): ExtractionResult {
  return extractDocument({ eInvoice: parseEInvoice(new TextEncoder().encode(xmlText)), pages });
}

describe('a fiscal code', () => {
  it('outranks the printed text', () => {
    expect(extractWithCode('19.03.26 / ИТОГ 21220.00', FISCAL_CODE)).toMatchObject({
      date: '2026-03-14',
      grossAmount: 122000,
      currency: 'RUB',
    });
  });

  it('marks its values as exact and locates them in the text', () => {
    const { grossAmount } = extractWithCode('ИТОГ | 1220.00', FISCAL_CODE).extractedFields;

    expect(grossAmount).toMatchObject({
      origin: 'qr',
      confidence: 1,
      location: { pageIndex: 0, box: { x: 0.2, y: 0 } },
    });
  });

  it('supplies the total to which the printed rate applies', () => {
    expect(extractWithCode('ИТОГ 21220.00 / НДС 22%', FISCAL_CODE).vatLines).toEqual([
      { vatRate: '22', grossAmount: 122000, vatAmount: 22000 },
    ]);
  });

  it('has low confidence if the text confirms another total', () => {
    const { extractedFields } = extractWithCode('ИТОГ =990.00 / НАЛИЧНЫМИ =990.00', FISCAL_CODE);

    expect(listLowConfidenceFields(extractedFields)).toEqual(['grossAmount']);
  });

  it('gives way to the text if its amount is zero', () => {
    expect(
      extractWithCode('ИТОГ =990.00', FISCAL_CODE.replace('1220.00', '0.00')).grossAmount,
    ).toBe(99000);
  });

  it('keeps the VAT as the till rounded it', () => {
    const payload =
      'V0;K-1;Kassenbeleg-V1;Beleg^23.80_0.00_0.00_0.00_0.00^;7;19;;2026-08-16T09:12:00.000Z';

    expect(extractWithCode('Summe 23,80 / MwSt 19% 3,81', payload).vatLines[0]?.vatAmount).toBe(
      381,
    );
  });

  it('keeps the printed total if the code states it before withholding', () => {
    const payload = 'https://tax.example/ValidarQR?numserie=417&fecha=16-08-2026&importe=1210.00';

    expect(
      extractWithCode('Base 1.000,00 / IVA 21% 210,00 / IRPF 150,00 / Total 1.060,00', payload),
    ).toMatchObject({
      grossAmount: 106000,
      withholdingAmount: 15000,
      vatLines: [{ vatRate: '21', grossAmount: 121000, vatAmount: 21000 }],
    });
  });
});

describe('a payment code', () => {
  it('supplies the payee and a missing total', () => {
    expect(extractWithCode('', PAYMENT_CODE)).toMatchObject({
      merchant: 'Sommerfeld GmbH',
      grossAmount: 11900,
    });
  });

  it('does not replace a reliable total with an installment', () => {
    expect(extractWithCode('Gesamt 238,00 / MwSt 19%', PAYMENT_CODE)).toMatchObject({
      grossAmount: 23800,
      vatLines: [{ vatAmount: 3800 }],
    });
  });
});

describe('an e-invoice', () => {
  it('fills in seller, date, total and VAT without any page', () => {
    expect(extractInvoice(UBL_INVOICE)).toMatchObject({
      merchant: 'Sommerfeld GmbH',
      date: '2026-08-16',
      grossAmount: 23800,
      documentNumber: '0417',
      vatLines: [{ vatRate: '19', grossAmount: 23800, vatAmount: 3800 }],
      suggestedArea: 'business',
      statedDirection: null,
    });
  });

  it('outranks a fiscal code and the text', () => {
    const result = extractInvoice(
      UBL_INVOICE,
      createPrintedPage('Summe 99,00', { barcodes: [FISCAL_CODE] }),
    );

    expect(result).toMatchObject({
      grossAmount: 23800,
      extractedFields: { grossAmount: { origin: 'e-invoice', confidence: 1 } },
    });
  });

  it('can be searched by its items', () => {
    expect(extractInvoice(UBL_INVOICE).ocrText).toContain('Schreibtischlampe');
  });

  it('is income from the buyer if it is self-billed', () => {
    expect(extractInvoice(UBL_INVOICE.replace('>380<', '>389<'))).toMatchObject({
      statedDirection: 'income',
      merchant: 'Federkiel Design',
      grossAmount: 23800,
    });
  });

  it('has an overlong seller name truncated', () => {
    expect(
      extractInvoice(UBL_INVOICE.replace('Sommerfeld', 'S'.repeat(500))).merchant,
    ).toHaveLength(200);
  });

  it('keeps the VAT total of more rates than a receipt can store', () => {
    const xmlText = UBL_INVOICE.replace(/<cac:TaxSubtotal>.*<\/cac:TaxSubtotal>/s, (subtotal) =>
      Array.from({ length: 11 }, (_item, rate) => subtotal.replace('19.00', String(rate))).join(''),
    );

    expect(extractInvoice(xmlText).vatLines).toEqual([
      { vatRate: null, grossAmount: 261800, vatAmount: 41800 },
    ]);
  });
});
