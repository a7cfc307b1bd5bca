import type { Language } from '@/core/records/fields';

export const CSV_DIALECTS = {
  semicolon: { delimiter: ';', decimalSeparator: ',' },
  comma: { delimiter: ',', decimalSeparator: '.' },
};
export type CsvDialect = keyof typeof CSV_DIALECTS;

/** Returns the dialect that Excel expects in the regions of `language`. */
export function getDefaultCsvDialect(language: Language): CsvDialect {
  return language === 'en' ? 'comma' : 'semicolon';
}
