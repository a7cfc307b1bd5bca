/**
 * Comma-separated words and phrases by meaning. Case, accents and punctuation are ignored, and the
 * longest phrase wins: "sub total" is a subtotal and no total.
 */
interface TermLists {
  /** A label of the final amount, which outranks a plain total. */
  finalTotal: string;
  total: string;
  /** A word for any amount, which card slips and tickets use for the total. */
  amount: string;
  subtotal: string;
  net: string;
  vat: string;
  included: string;
  excluded: string;
  withholding: string;
  /** Shipping, service and other charges on top of the items. */
  surcharge: string;
  tip: string;
  tipSuggestion: string;
  discount: string;
  rounding: string;
  /** A means of payment, or a word for handing money over. */
  payment: string;
  /** An earlier payment toward the total. */
  deposit: string;
  change: string;
  /** Cash that the customer withdraws along with a card payment. */
  cashWithdrawal: string;
  /** A label of a number that is no part of the price, such as a quantity or a point balance. */
  otherFigure: string;
  refund: string;
  /** What precedes the currency of the whole document. */
  currencyNote: string;

  issueDate: string;
  date: string;
  /** A label of a due date, a deadline, or a date of delivery or travel. */
  otherDate: string;

  invoiceTitle: string;
  receiptTitle: string;
  /** The title of a document that entitles to no VAT deduction. */
  simplifiedInvoice: string;
  /** What stands between a title and the document number. */
  numberSign: string;

  /** What precedes the seller's name. */
  seller: string;
  /** What precedes the person or company that runs a shop. */
  owner: string;
  buyer: string;
  legalForm: string;
  businessType: string;
  street: string;
  /** Phone numbers, tax IDs and register entries. */
  contact: string;
  /** What a company must state about itself on its letters. */
  registerEntry: string;
  bank: string;
  /** Greetings, staff roles and column headings. */
  boilerplate: string;
}

export type TermKind = keyof TermLists;

export interface Vocabulary {
  terms: Partial<TermLists>;
  /** The comma-separated spellings of each month, January first. */
  months: readonly string[];
}
