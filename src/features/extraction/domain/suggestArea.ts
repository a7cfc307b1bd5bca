import { findVatIdCountries } from './findVatIdCountries';

export interface AreaSuggestion {
  area: 'business' | 'private';
  reason: 'vat-id' | 'invoice-word' | 'none';
}

/** "Berechnung" (calculation) and "Umrechnung" (conversion) are other words. */
const INVOICE_WORD = /rechnung(?<!\b(?:be|um)rechnung)|invoice/i;

export function suggestArea(ocrText: string): AreaSuggestion {
  if (findVatIdCountries(ocrText).length > 0) return { area: 'business', reason: 'vat-id' };
  if (INVOICE_WORD.test(ocrText)) return { area: 'business', reason: 'invoice-word' };
  return { area: 'private', reason: 'none' };
}
