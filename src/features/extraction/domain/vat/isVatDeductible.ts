import { COUNTRY_PROFILES } from '@/features/tax/domain/countryProfiles';
import { listVatRates } from '@/features/tax/domain/vatRates';

import type { FieldReadings } from '../fieldReading';
import { findVatIdCountries } from '../findVatIdCountries';
import type { PrintedDocument } from '../parseDocument';
import { hasTerm } from '../vocabulary/findTerms';

function hasForeignRate(
  { date, vatLines }: FieldReadings,
  { taxCountry, today }: PrintedDocument,
): boolean {
  const countryRates = listVatRates(taxCountry, date?.value ?? today);
  return (vatLines?.value ?? []).some(
    ({ vatRate }) => vatRate !== null && !countryRates.includes(vatRate),
  );
}

/** A foreign seller who charges domestic VAT prints a domestic ID as well. */
function hasOnlyForeignVatIds(text: string, { taxCountry }: PrintedDocument): boolean {
  const countries = findVatIdCountries(text);
  return countries.length > 0 && !countries.includes(taxCountry);
}

/** `sellerText` is the seller's VAT ID if that is known, or else the whole text. */
export function isVatDeductible(
  readings: FieldReadings,
  printedDocument: PrintedDocument,
  sellerText: string,
): boolean {
  const { taxCountry, currency, rows } = printedDocument;
  return (
    currency === COUNTRY_PROFILES[taxCountry].currency &&
    !hasForeignRate(readings, printedDocument) &&
    !hasOnlyForeignVatIds(sellerText, printedDocument) &&
    !rows.some(({ terms }) => hasTerm(terms, 'simplifiedInvoice'))
  );
}
