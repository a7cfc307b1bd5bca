import compact from 'lodash/compact';

import { CURRENCY_CODES, type CurrencyCode } from '@/core/currencies';
import type { DecimalString, MinorUnits } from '@/core/money';
import type { VatLine } from '@/core/records/receipt';

import type { EInvoice, InvoiceLineItem, InvoiceParty } from './eInvoice';
import { INVOICE_SYNTAXES, type InvoiceSyntax } from './invoiceSyntaxes';
import { findElements, findText, getText, parseXml, type XmlElement } from './xmlElement';
import { parseExactAmount, parseExactDate, parseExactDecimal } from '../exactValues';

/** By UNTDID 1001 code. A correction (384) is an invoice whose amounts carry their own sign. */
const KINDS_BY_TYPE_CODE = new Map<string | null, EInvoice['kind']>([
  ['81', 'credit-note'],
  ['83', 'credit-note'],
  ['381', 'credit-note'],
  ['396', 'credit-note'],
  ['389', 'self-billed'],
]);
const XML_DATE = /^(?<year>\d{4})-?(?<month>\d{2})-?(?<day>\d{2})/;
const COUNTRY_PREFIX = /^[A-Z]{2}/;
const MAX_VAT_RATE = 100;

interface InvoiceSource {
  root: XmlElement;
  syntax: InvoiceSyntax;
  currency: CurrencyCode;
  /** True for a credit note that states the refund in positive numbers, as the standard asks. */
  isNegated: boolean;
}

function readKind(root: XmlElement, syntax: InvoiceSyntax): EInvoice['kind'] {
  if (syntax.rootName === 'CreditNote') return 'credit-note';
  return KINDS_BY_TYPE_CODE.get(findText(root, syntax.typeCode)) ?? 'invoice';
}

function parseSignedAmount(text: string | null, source: InvoiceSource): MinorUnits | null {
  const amount = parseExactAmount(text, source.currency);
  return amount && source.isNegated ? -amount : amount;
}

function parseVatRate(text: string | null): DecimalString | null {
  const vatRate = parseExactDecimal(text);
  return Number(vatRate) >= 0 && Number(vatRate) <= MAX_VAT_RATE ? vatRate : null;
}

function readParty(path: string, { root, syntax: { party } }: InvoiceSource): InvoiceParty {
  const [element = {}] = findElements(root, path);
  const cityLine = compact([findText(element, party.postalCode), findText(element, party.city)]);
  const taxIds = compact(findElements(element, party.taxIds).map(getText));
  return {
    name: findText(element, ...party.names),
    addressLines: compact([findText(element, party.street), cityLine.join(' ')]),
    vatId: taxIds.find((taxId) => COUNTRY_PREFIX.test(taxId)) ?? null,
  };
}

function readLineItems(source: InvoiceSource): InvoiceLineItem[] {
  const { lineItem } = source.syntax;
  return findElements(source.root, lineItem.path).map((element) => ({
    name: findText(element, lineItem.name),
    quantity: parseExactDecimal(findText(element, lineItem.quantity)),
    vatRate: parseVatRate(findText(element, lineItem.vatRate)),
    netAmount: parseSignedAmount(findText(element, lineItem.netAmount), source),
  }));
}

function readVatBreakdown(source: InvoiceSource): VatLine[] {
  const { vatLine } = source.syntax;
  return findElements(source.root, vatLine.path).flatMap((element) => {
    const netAmount = parseSignedAmount(findText(element, vatLine.netAmount), source);
    const vatAmount = parseSignedAmount(findText(element, vatLine.vatAmount), source);
    if (netAmount === null || vatAmount === null) return [];

    const vatRate = parseVatRate(findText(element, vatLine.vatRate));
    return { vatRate, grossAmount: netAmount + vatAmount, vatAmount };
  });
}

/** The total can be stated a second time, in the currency of the seller's tax return. */
function readVatTotal(source: InvoiceSource): MinorUnits | null {
  const { root, syntax, currency } = source;
  const vatTotal = findElements(root, syntax.vatAmount).find(
    (element) => (element['@currencyID'] ?? currency) === currency,
  );
  return parseSignedAmount(getText(vatTotal), source);
}

/** The MINIMUM profile of ZUGFeRD has a VAT total but no breakdown. */
function readVatLines(grossAmount: MinorUnits, source: InvoiceSource): VatLine[] {
  const vatLines = readVatBreakdown(source);
  if (vatLines.length > 0) return vatLines;

  const vatAmount = readVatTotal(source);
  return vatAmount ? [{ vatRate: null, grossAmount, vatAmount }] : [];
}

function readInvoice(root: XmlElement, syntax: InvoiceSyntax): EInvoice | null {
  const currency = findText(root, syntax.currency);
  if (currency === null || !CURRENCY_CODES.includes(currency)) return null;

  const kind = readKind(root, syntax);
  const grossText = findText(root, syntax.grossAmount);
  const isNegated = kind === 'credit-note' && Number(grossText) > 0;
  const source = { root, syntax, currency, isNegated };
  const grossAmount = parseSignedAmount(grossText, source);
  if (grossAmount === null) return null;

  return {
    kind,
    documentNumber: findText(root, syntax.documentNumber),
    issueDate: parseExactDate(findText(root, syntax.issueDate), XML_DATE),
    dueDate: parseExactDate(findText(root, syntax.dueDate), XML_DATE),
    currency,
    seller: readParty(syntax.seller, source),
    buyer: readParty(syntax.buyer, source),
    lineItems: readLineItems(source),
    vatLines: readVatLines(grossAmount, source),
    netAmount: parseSignedAmount(findText(root, syntax.netAmount), source),
    grossAmount,
    dueAmount: parseSignedAmount(findText(root, syntax.dueAmount), source),
    paymentTerms: findText(root, syntax.paymentTerms),
    iban: findText(root, syntax.iban),
  };
}

/** Returns null unless `xmlBytes` is a CII, ZUGFeRD 1 or UBL document with a currency and a total. */
export function parseEInvoice(xmlBytes: Uint8Array): EInvoice | null {
  const xmlDocument = parseXml(xmlBytes);
  if (xmlDocument === null) return null;

  for (const syntax of INVOICE_SYNTAXES) {
    const [root] = findElements(xmlDocument, syntax.rootName);
    if (root) return readInvoice(root, syntax);
  }
  return null;
}
