const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Returns the form in which text is compared: lower case, without accents, ß as ss. */
export function normalizeText(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(COMBINING_MARKS, '').replaceAll('ß', 'ss');
}
