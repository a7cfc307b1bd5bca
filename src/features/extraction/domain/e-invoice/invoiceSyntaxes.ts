/** Where one XML syntax keeps each value. The paths in a group are relative to its `path`. */
export interface InvoiceSyntax {
  rootName: string;
  typeCode: string;
  documentNumber: string;
  issueDate: string;
  dueDate: string;
  currency: string;
  paymentTerms: string;
  iban: string;
  netAmount: string;
  vatAmount: string;
  grossAmount: string;
  dueAmount: string;
  seller: string;
  buyer: string;
  party: { names: string[]; street: string; postalCode: string; city: string; taxIds: string };
  vatLine: { path: string; vatRate: string; netAmount: string; vatAmount: string };
  lineItem: { path: string; name: string; quantity: string; vatRate: string; netAmount: string };
}

/** The element names in which ZUGFeRD 1 differs from the later Cross Industry Invoice. */
interface CiiNames {
  root: string;
  header: string;
  transaction: string;
  agreement: string;
  settlement: string;
  totals: string;
  vatRate: string;
  lineDelivery: string;
  lineSettlement: string;
  lineTotals: string;
}

function createCiiSyntax(names: CiiNames): InvoiceSyntax {
  const agreement = `${names.transaction}/${names.agreement}`;
  const settlement = `${names.transaction}/${names.settlement}`;
  const totals = `${settlement}/${names.totals}`;
  return {
    rootName: names.root,
    typeCode: `${names.header}/TypeCode`,
    documentNumber: `${names.header}/ID`,
    issueDate: `${names.header}/IssueDateTime/DateTimeString`,
    dueDate: `${settlement}/SpecifiedTradePaymentTerms/DueDateDateTime/DateTimeString`,
    currency: `${settlement}/InvoiceCurrencyCode`,
    paymentTerms: `${settlement}/SpecifiedTradePaymentTerms/Description`,
    iban: `${settlement}/SpecifiedTradeSettlementPaymentMeans/PayeePartyCreditorFinancialAccount/IBANID`,
    netAmount: `${totals}/TaxBasisTotalAmount`,
    vatAmount: `${totals}/TaxTotalAmount`,
    grossAmount: `${totals}/GrandTotalAmount`,
    dueAmount: `${totals}/DuePayableAmount`,
    seller: `${agreement}/SellerTradeParty`,
    buyer: `${agreement}/BuyerTradeParty`,
    party: {
      names: ['Name'],
      street: 'PostalTradeAddress/LineOne',
      postalCode: 'PostalTradeAddress/PostcodeCode',
      city: 'PostalTradeAddress/CityName',
      taxIds: 'SpecifiedTaxRegistration/ID',
    },
    vatLine: {
      path: `${settlement}/ApplicableTradeTax`,
      vatRate: names.vatRate,
      netAmount: 'BasisAmount',
      vatAmount: 'CalculatedAmount',
    },
    lineItem: {
      path: `${names.transaction}/IncludedSupplyChainTradeLineItem`,
      name: 'SpecifiedTradeProduct/Name',
      quantity: `${names.lineDelivery}/BilledQuantity`,
      vatRate: `${names.lineSettlement}/ApplicableTradeTax/${names.vatRate}`,
      netAmount: `${names.lineSettlement}/${names.lineTotals}/LineTotalAmount`,
    },
  };
}

/** The element names in which a UBL credit note differs from a UBL invoice. */
interface UblNames {
  root: string;
  dueDate: string;
  quantity: string;
}

function createUblSyntax(names: UblNames): InvoiceSyntax {
  return {
    rootName: names.root,
    typeCode: `${names.root}TypeCode`,
    documentNumber: 'ID',
    issueDate: 'IssueDate',
    dueDate: names.dueDate,
    currency: 'DocumentCurrencyCode',
    paymentTerms: 'PaymentTerms/Note',
    iban: 'PaymentMeans/PayeeFinancialAccount/ID',
    netAmount: 'LegalMonetaryTotal/TaxExclusiveAmount',
    vatAmount: 'TaxTotal/TaxAmount',
    grossAmount: 'LegalMonetaryTotal/TaxInclusiveAmount',
    dueAmount: 'LegalMonetaryTotal/PayableAmount',
    seller: 'AccountingSupplierParty/Party',
    buyer: 'AccountingCustomerParty/Party',
    party: {
      names: ['PartyLegalEntity/RegistrationName', 'PartyName/Name'],
      street: 'PostalAddress/StreetName',
      postalCode: 'PostalAddress/PostalZone',
      city: 'PostalAddress/CityName',
      taxIds: 'PartyTaxScheme/CompanyID',
    },
    vatLine: {
      path: 'TaxTotal/TaxSubtotal',
      vatRate: 'TaxCategory/Percent',
      netAmount: 'TaxableAmount',
      vatAmount: 'TaxAmount',
    },
    lineItem: {
      path: `${names.root}Line`,
      name: 'Item/Name',
      quantity: names.quantity,
      vatRate: 'Item/ClassifiedTaxCategory/Percent',
      netAmount: 'LineExtensionAmount',
    },
  };
}

export const INVOICE_SYNTAXES: readonly InvoiceSyntax[] = [
  createCiiSyntax({
    root: 'CrossIndustryInvoice',
    header: 'ExchangedDocument',
    transaction: 'SupplyChainTradeTransaction',
    agreement: 'ApplicableHeaderTradeAgreement',
    settlement: 'ApplicableHeaderTradeSettlement',
    totals: 'SpecifiedTradeSettlementHeaderMonetarySummation',
    vatRate: 'RateApplicablePercent',
    lineDelivery: 'SpecifiedLineTradeDelivery',
    lineSettlement: 'SpecifiedLineTradeSettlement',
    lineTotals: 'SpecifiedTradeSettlementLineMonetarySummation',
  }),
  createCiiSyntax({
    root: 'CrossIndustryDocument',
    header: 'HeaderExchangedDocument',
    transaction: 'SpecifiedSupplyChainTradeTransaction',
    agreement: 'ApplicableSupplyChainTradeAgreement',
    settlement: 'ApplicableSupplyChainTradeSettlement',
    totals: 'SpecifiedTradeSettlementMonetarySummation',
    vatRate: 'ApplicablePercent',
    lineDelivery: 'SpecifiedSupplyChainTradeDelivery',
    lineSettlement: 'SpecifiedSupplyChainTradeSettlement',
    lineTotals: 'SpecifiedTradeSettlementMonetarySummation',
  }),
  createUblSyntax({ root: 'Invoice', dueDate: 'DueDate', quantity: 'InvoicedQuantity' }),
  createUblSyntax({
    root: 'CreditNote',
    dueDate: 'PaymentMeans/PaymentDueDate',
    quantity: 'CreditedQuantity',
  }),
];
