import fc from 'fast-check';

import { TAX_COUNTRIES } from '@/core/records/fields';
import { receiptSchema } from '@/core/records/receipt';
import { receiptTextSchema } from '@/core/records/receiptText';
import {
  createPrintedLines,
  createPrintedPage,
  extractDocument,
  extractText,
} from '@test/factories/printedReceipt';
import { createReceipt, createReceiptText } from '@test/factories/records';
import { CII_INVOICE, UBL_INVOICE } from '@test/factories/sampleInvoices';

import { parseEInvoice } from './e-invoice/parseEInvoice';
import type { ExtractionResult } from './extractReceiptFields';
import { listLowConfidenceFields } from './listLowConfidenceFields';

describe('extractReceiptFields', () => {
  it.each(['16.08.26 Summe 23,80 MwSt 19%', '16.08.26 / Summe 23,80 / MwSt 19%'])(
    'reads date, total and VAT from %s',
    (text) => {
      expect(extractText(text)).toMatchObject({
        date: '2026-08-16',
        grossAmount: 2380,
        vatLines: [{ vatRate: '19', grossAmount: 2380, vatAmount: 380 }],
      });
    },
  );

  it('locates a value in fractions of the page that it is printed on', () => {
    const pages = [
      createPrintedPage('Hofladen Weber'),
      createPrintedPage('Danke / Summe | 23,80', { pageIndex: 11 }),
    ];

    expect(extractDocument({ pages }).extractedFields.grossAmount?.location).toEqual({
      pageIndex: 11,
      box: { x: 0.2, y: 0.03, width: expect.closeTo(0.1), height: expect.closeTo(0.02) },
    });
  });

  it('outlines only the part of a line that has the value', () => {
    const location = extractText('Summe 3,80').extractedFields.grossAmount?.location;

    expect(location?.box).toMatchObject({ x: 0.06, width: expect.closeTo(0.04) });
  });

  it('gives low confidence to unconfirmed values that the recognizer was unsure of', () => {
    const lines = createPrintedLines('16.08.26 / Summe 23,80').map((line) => ({
      ...line,
      confidence: 0.3,
    }));

    const { extractedFields } = extractDocument({ pages: [createPrintedPage('', { lines })] });

    expect(listLowConfidenceFields(extractedFields)).toEqual(['date', 'grossAmount']);
  });

  it('stores the text in reading order', () => {
    expect(extractText('Hofladen Weber / Summe | 23,80').ocrText).toBe(
      'Hofladen Weber\nSumme 23,80',
    );
  });

  it('caps the stored text without splitting a surrogate pair', () => {
    const text = `${'123456789 / '.repeat(1999)}123456789🧾`;

    expect(extractText(text).ocrText).toHaveLength(19_999);
  });

  it('returns no values for a blank page', () => {
    expect(extractText('')).toMatchObject({
      date: null,
      merchant: null,
      grossAmount: null,
      vatLines: [],
      ocrConfidence: null,
    });
  });
});

describe('arbitrary input', () => {
  const PROPERTY_OPTIONS = { seed: 20260816, numRuns: 400 };
  const amountText = fc.oneof(
    fc.constantFrom('0,00', '23,80', '3,80', '20,00', '-35,70', '999.999.999,99', '1 500'),
    fc.integer().map((cents) => (cents / 100).toFixed(2)),
  );
  const token = fc.oneof(
    amountText,
    fc.constantFrom(
      'Summe',
      'Subtotal',
      'MwSt',
      'Tax',
      'IRPF',
      'Bar',
      'Rückgeld',
      'Rabatt',
      'Retoure',
      'Rechnung',
      'Nr.',
      'GmbH',
      'Verkäufer',
    ),
    fc.constantFrom(
      '19%',
      '0%',
      '99%',
      '€',
      '¥',
      'KWD',
      '16.08.26',
      '31/02/2026',
      '7 мая 2026',
      'www.shop.example',
    ),
    fc.string({ unit: 'binary' }),
  );
  const coordinate = fc.integer({ min: -50, max: 400 });
  const line = fc.record({
    text: fc.array(token, { maxLength: 5 }).map((tokens) => tokens.join(' ')),
    confidence: fc.double({ min: 0, max: 1, noNaN: true }),
    box: fc.record({ x: coordinate, y: coordinate, width: fc.nat(200), height: fc.nat(30) }),
  });
  const barcode = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc
      .tuple(amountText, token)
      .map(([amount, text]) => `t=20260314T1842&fn=1&s=${amount}&i=${text.repeat(30)}`),
    fc
      .array(amountText, { minLength: 5, maxLength: 5 })
      .map((amounts) => `V0;;;Beleg^${amounts.join('_')};;;;2026-08-16T09:12:00Z`),
  );
  const page = fc.record({
    pageIndex: fc.nat(99),
    width: fc.nat(400),
    height: fc.nat(400),
    lines: fc.array(line, { maxLength: 30, size: 'max' }),
    barcodes: fc.array(barcode, { maxLength: 1 }),
  });

  function expectStorable(result: ExtractionResult): void {
    expect(receiptSchema.safeParse(createReceipt(result)).error).toBeUndefined();
    expect(receiptTextSchema.safeParse(createReceiptText(result)).error).toBeUndefined();
  }

  it('gives a storable result for any pages', () => {
    const input = fc.record({
      taxCountry: fc.constantFrom(...TAX_COUNTRIES),
      pages: fc.array(page, { maxLength: 2 }),
    });

    fc.assert(
      fc.property(input, (overrides) => expectStorable(extractDocument(overrides))),
      PROPERTY_OPTIONS,
    );
  });

  it('gives a storable result for an e-invoice with any value replaced', () => {
    const xmlText = fc
      .tuple(
        fc.constantFrom(UBL_INVOICE, CII_INVOICE),
        fc.constantFrom(
          '0417',
          '380',
          'EUR',
          '19.00',
          '38.00',
          '200.00',
          '238.00',
          '20260816',
          'Sommerfeld GmbH',
        ),
        fc.oneof(token, fc.nat().map(String)),
      )
      .map(([invoice, value, replacement]) =>
        invoice.replaceAll(`>${value}<`, () => `>${replacement}<`),
      );

    fc.assert(
      fc.property(xmlText, (text) =>
        expectStorable(
          extractDocument({ eInvoice: parseEInvoice(new TextEncoder().encode(text)) }),
        ),
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('reads no e-invoice from arbitrary bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array(), (bytes) => expect(parseEInvoice(bytes)).toBeNull()),
      PROPERTY_OPTIONS,
    );
  });
});
