import { randomBytes } from 'node:crypto';

const CODE_BYTE_COUNT = 16;
/** Spaces, dashes of any kind, and the invisible characters that copying can add. */
const SEPARATOR_PATTERN = /[\s\p{Dash}\p{Format}]/gu;

const LATIN_LOOKALIKES = { O: '0', I: '1', L: '1' };
const CYRILLIC_LOOKALIKES = { А: 'A', В: 'B', С: 'C', Е: 'E', О: '0' };
const DIGITS_BY_LOOKALIKE: Record<string, string> = { ...LATIN_LOOKALIKES, ...CYRILLIC_LOOKALIKES };

/** Returns 128 random bits as eight groups of four hexadecimal digits. */
export function generateRecoveryCode(): string {
  const digits = randomBytes(CODE_BYTE_COUNT).toString('hex').toUpperCase();
  return digits.replace(/.{4}(?!$)/g, '$&-');
}

/** Returns the digits of a code, whatever the case, separators and lookalikes in `typedCode`. */
export function normalizeRecoveryCode(typedCode: string): string {
  const characters = typedCode.toUpperCase().replace(SEPARATOR_PATTERN, '');
  return characters.replace(
    /[^0-9A-F]/g,
    (character) => DIGITS_BY_LOOKALIKE[character] ?? character,
  );
}
