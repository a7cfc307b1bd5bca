const DIGITS_BY_LETTER: Record<string, string> = {
  O: '0',
  o: '0',
  I: '1',
  l: '1',
  S: '5',
  B: '8',
  // Cyrillic.
  О: '0',
  о: '0',
  З: '3',
  б: '6',
};
/** At either end of a number, S and B are rather a dollar sign or a VAT class. */
const MISREAD_DIGIT = /[OoIlОоЗб]|(?<=[\d.,/])[SB](?=[\d.,/])|(?<=[.,]\d)[SB]/g;
const NUMBER_WITH_SEPARATOR =
  /(?<![^\s:=$€£-])[\dOoIlSBОоЗб]{1,7}(?:[.,/][\dOoIlSBОоЗб]{2,4}){1,3}(?![^\s€-])/g;
/** The legal form `ООО` with zeros or Latin letters. Without quotes, it starts or ends the row. */
const MISREAD_OOO =
  /(?<!\d ?)[0OОо]{3}(?= ?["«“”][А-Я])|^[0OО]{3}(?= [А-Я][А-я])|(?<=[А-я]["»”]?, )[0OО]{3}$/g;
const MISREAD_GMBH = /\bG[nm][bh]H\b/g;

function repairDigits(number: string): string {
  if (!/\d/.test(number)) return number;
  return number.replace(MISREAD_DIGIT, (letter) => DIGITS_BY_LETTER[letter] ?? letter);
}

/** Corrects letters that were read for digits, as in `1O,5O`, and the reverse. Keeps the length. */
export function repairText(text: string): string {
  return text
    .replace(NUMBER_WITH_SEPARATOR, repairDigits)
    .replace(MISREAD_OOO, 'ООО')
    .replace(MISREAD_GMBH, 'GmbH');
}
