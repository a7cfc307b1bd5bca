import { CII_INVOICE, UBL_INVOICE } from '@test/factories/sampleInvoices';

import type { EInvoice } from './eInvoice';
import { parseEInvoice } from './parseEInvoice';

const ZUGFERD_1_INVOICE = CII_INVOICE.replaceAll(
  'rsm:CrossIndustryInvoice',
  'rsm:CrossIndustryDocument',
)
  .replaceAll('rsm:ExchangedDocument', 'rsm:HeaderExchangedDocument')
  .replaceAll('rsm:SupplyChain', 'rsm:SpecifiedSupplyChain')
  .replace(/(Header|Line)Trade/g, 'SupplyChainTrade')
  .replace(/(Header|Line)Monetary/g, 'Monetary')
  .replaceAll('RateApplicablePercent', 'ApplicablePercent');

const ATTACHMENT =
  '<cbc:EmbeddedDocumentBinaryObject mimeCode="text/csv">QQ==</cbc:EmbeddedDocumentBinaryObject>';

const EXPECTED_INVOICE: EInvoice = {
  kind: 'invoice',
  documentNumber: '0417',
  issueDate: '2026-08-16',
  dueDate: null,
  currency: 'EUR',
  seller: {
    name: 'Sommerfeld GmbH',
    addressLines: ['Lindenweg 4', '50667 Köln'],
    vatId: 'DE111222333',
  },
  buyer: { name: 'Federkiel Design', addressLines: [], vatId: null },
  lineItems: [{ name: 'Schreibtischlampe', quantity: '2', vatRate: '19', netAmount: 20000 }],
  vatLines: [{ vatRate: '19', grossAmount: 23800, vatAmount: 3800 }],
  netAmount: 20000,
  grossAmount: 23800,
  dueAmount: 13800,
  paymentTerms: 'Ohne Abzug',
  iban: null,
};

function parseText(xmlText: string): EInvoice | null {
  return parseEInvoice(new TextEncoder().encode(xmlText));
}

describe('parseEInvoice', () => {
  it.each([
    ['UBL', UBL_INVOICE],
    ['CII', CII_INVOICE],
    ['ZUGFeRD 1', ZUGFERD_1_INVOICE],
    ['a byte order mark', `\ufeff${UBL_INVOICE}`],
    ['CRLF line endings', UBL_INVOICE.replaceAll('\n', '\r\n')],
    ['a leading empty line', `\n${UBL_INVOICE}`],
    ['an attachment', UBL_INVOICE.replace('</cbc:ID>', `$&${ATTACHMENT}`)],
    ['other namespace prefixes', UBL_INVOICE.replaceAll('cbc', 'ns2')],
  ])('reads an invoice with %s', (_description, xmlText) => {
    expect(parseText(xmlText)).toEqual(EXPECTED_INVOICE);
  });

  it('reads the due date', () => {
    const xmlText = UBL_INVOICE.replace(
      '</cbc:IssueDate>',
      '$&<cbc:DueDate>2026-08-30</cbc:DueDate>',
    );

    expect(parseText(xmlText)?.dueDate).toBe('2026-08-30');
  });

  it.each([
    ['CII', CII_INVOICE.replace('>380<', '>381<')],
    ['UBL', UBL_INVOICE.replace('>380<', '>381<').replaceAll('Invoice', 'CreditNote')],
  ])('negates the amounts of a %s credit note', (_syntax, xmlText) => {
    expect(parseText(xmlText)).toMatchObject({
      kind: 'credit-note',
      grossAmount: -23800,
      vatLines: [{ grossAmount: -23800, vatAmount: -3800 }],
      lineItems: [{ netAmount: -20000 }],
    });
  });

  it('keeps a credit note negative that states a negative total', () => {
    const xmlText = CII_INVOICE.replace('>380<', '>381<').replace('>238.00<', '>-238.00<');

    expect(parseText(xmlText)?.grossAmount).toBe(-23800);
  });

  it('keeps the sign of a correction', () => {
    const xmlText = CII_INVOICE.replace('>380<', '>384<').replace('>238.00<', '>-238.00<');

    expect(parseText(xmlText)?.grossAmount).toBe(-23800);
  });

  it('takes the VAT total in the invoice currency if there is no breakdown', () => {
    const xmlText = CII_INVOICE.replace(/<ApplicableTradeTax>.*?<\/ApplicableTradeTax>/gs, '');

    expect(parseText(xmlText)?.vatLines).toEqual([
      { vatRate: null, grossAmount: 23800, vatAmount: 3800 },
    ]);
  });

  it('decodes character references', () => {
    const xmlText = UBL_INVOICE.replace('Sommerfeld GmbH', 'M&#252;hle &amp; S&#xF6;hne');

    expect(parseText(xmlText)?.seller.name).toBe('Mühle & Söhne');
  });

  it.each([
    ['an empty file', ''],
    ['plain text', 'Rechnung'],
    ['other XML', '<svg><title>Invoice</title></svg>'],
    ['another format with the same root', '<Invoice><Total>238.00</Total></Invoice>'],
    ['a truncated file', UBL_INVOICE.slice(0, -200)],
    ['an unknown currency', UBL_INVOICE.replace('>EUR<', '>Taler<')],
    ['a total with a decimal comma', UBL_INVOICE.replace('238.00', '238,00')],
    [
      'declared entities',
      UBL_INVOICE.replace('?>', '?><!DOCTYPE Invoice [<!ENTITY name "Sommerfeld">]>'),
    ],
  ])('returns null for %s', (_description, xmlText) => {
    expect(parseText(xmlText)).toBeNull();
  });
});
