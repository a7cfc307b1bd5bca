import { generateRecoveryCode, normalizeRecoveryCode } from './recoveryCodeFormat';

describe('generateRecoveryCode', () => {
  it('returns eight groups of four hexadecimal digits', () => {
    expect(generateRecoveryCode()).toMatch(/^[0-9A-F]{4}(-[0-9A-F]{4}){7}$/);
  });

  it('returns a different code each time', () => {
    expect(generateRecoveryCode()).not.toBe(generateRecoveryCode());
  });
});

describe('normalizeRecoveryCode', () => {
  it.each([
    ['the displayed form', '01AB-CE79'],
    ['lower case', '01ab-ce79'],
    ['no separators', '01ABCE79'],
    ['spaces and line breaks', ' 01 AB\u00A0CE\n79 '],
    ['typographic dashes', '01–AB—CE−79'],
    ['invisible characters', '\u200E01AB\u200BCE79'],
    ['O for 0 and I for 1', 'OIAB-CE79'],
    ['o for 0 and l for 1', 'olAB-CE79'],
    ['Cyrillic lookalikes', 'О1АВ-се79'],
  ])('accepts %s', (_, typedCode) => {
    expect(normalizeRecoveryCode(typedCode)).toBe('01ABCE79');
  });

  it('keeps a character that stands for no digit', () => {
    expect(normalizeRecoveryCode('01AB-CE79X')).toBe('01ABCE79X');
  });
});
