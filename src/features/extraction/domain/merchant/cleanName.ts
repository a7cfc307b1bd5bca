/** Asterisks around a name are misread as `44x` or `kk*`. `4x4` and `4k` do not match. */
const MISREAD_ASTERISKS = '[4xk*#%]{2,6}[xk*]';

/** Removed in this order. */
const DECORATIONS: readonly RegExp[] = [
  new RegExp(`^${MISREAD_ASTERISKS} | ${MISREAD_ASTERISKS}$`, 'g'),
  // A label that no vocabulary has.
  /^[\p{L} ]{3,30}: /u,
  // Punctuation that cannot start or end a name.
  /^[^\p{L}\d("«“]+|[^\p{L}\d.)"»”]{1,20}$/gu,
  // A store number, which would make each branch another merchant.
  / # ?\d+$/,
  // A parenthesis that is never closed.
  /^\((?!.*\))/,
];
const QUOTED_NAME = /^["«“]([^"«“»”]+)["»”]$/;

/** Removes what is printed or misread around a name. */
export function cleanName(text: string): string {
  return DECORATIONS.reduce((name, pattern) => name.replace(pattern, ''), text).replace(
    QUOTED_NAME,
    '$1',
  );
}
