/** The part after the country prefix, for the EU, the United Kingdom and Switzerland. */
const VAT_ID_FORMATS: Record<string, string> = {
  'DE|EE|EL|GB|PT': String.raw`\d{3} ?\d{3} ?\d{3}`,
  'DK|FI|HU|LU|MT|SI': String.raw`\d{8}`,
  'BE|BG|CZ|HR|IT|LT|LV|PL|RO|SE|SK': String.raw`\d{8,12}`,
  AT: String.raw`U ?\d{8}`,
  CH: String.raw`E[- ]?\d{3}\.?\d{3}\.?\d{3}`,
  CY: String.raw`\d{8}[A-Z]`,
  ES: String.raw`[A-Z\d]\d{7}[A-Z\d]`,
  FR: String.raw`[A-Z\d]{2} ?\d{3} ?\d{3} ?\d{3}`,
  IE: String.raw`\d[A-Z\d]\d{5}[A-Z]{1,2}`,
  NL: String.raw`\d{9}B\d\d`,
};

const PREFIXED_FORMATS = Object.entries(VAT_ID_FORMATS).map(
  ([prefixes, format]) => `(?:${prefixes})[ -]?${format}`,
);
const PREFIXED_VAT_ID = new RegExp(String.raw`\b(?:${PREFIXED_FORMATS.join('|')})\b`, 'g');

/** At home, the ID is printed after a label and without the prefix. */
const LABELED_VAT_IDS = Object.entries({
  DE: /\bUSt[. -]{0,2}Id[a-z. -]{0,8}[:\s]{0,3}(?:DE ?)?[\dIO]{9}\b/i,
  ES: /\b[CN]\.?I\.?F[.:\s]{0,4}[A-Z\d][- ]?\d[\d.]{6,8}-?[A-Z\d]\b|\b[AB]-?\d{8}\b/,
  RU: /ИНН[:\s]{0,3}\d{10}/i,
});

/** Returns the country codes of the VAT IDs in `text`. Check digits are ignored: one may be misread. */
export function findVatIdCountries(text: string): string[] {
  const prefixes = (text.match(PREFIXED_VAT_ID) ?? []).map((vatId) => vatId.slice(0, 2));
  const labeledCountries = LABELED_VAT_IDS.filter(([, pattern]) => pattern.test(text)).map(
    ([country]) => country,
  );
  return [...prefixes, ...labeledCountries];
}
