import { normalizeText } from '@/core/normalizeText';

export interface AreaSuggestion {
  area: 'business' | 'private';
  reason: 'vat-id' | 'invoice-word' | 'none';
}

export function suggestArea(ocrText: string): AreaSuggestion {
  if (/\bDE ?\d{9}\b/.test(ocrText)) return { area: 'business', reason: 'vat-id' };
  if (/rechnung|invoice/.test(normalizeText(ocrText))) {
    return { area: 'business', reason: 'invoice-word' };
  }
  return { area: 'private', reason: 'none' };
}
