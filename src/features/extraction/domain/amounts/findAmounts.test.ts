import { extractText } from '@test/factories/printedReceipt';

describe('printed amounts', () => {
  it.each([
    '1234,56',
    '1234.56',
    '1.234,56',
    '1,234.56',
    '1 234,56',
    '1\u202f234,56',
    "1'234.56",
    '1234, 56',
    '1234 .56',
    '=1234.56',
    '€1.234,56',
    '1234,56EUR',
    '*1234,56',
    '.......1234,56',
    '------1234,56',
  ])('reads %s as 1234.56', (amountText) => {
    expect(extractText(`Summe ${amountText}`).grossAmount).toBe(123456);
  });

  it.each([
    ['1O,5O', 1050],
    ['l2,30', 1230],
    ['2S,8B', 2588],
    ['1З,б0', 1360],
  ])('repairs the letters in %s', (amountText, expectedAmount) => {
    expect(extractText(`Summe ${amountText}`).grossAmount).toBe(expectedAmount);
  });

  it.each(['Summe 1.500 €', 'Summe 1500,-', 'Total EUR 1,500', 'Итого: 1 500'])(
    'reads the whole amount in %s',
    (text) => {
      expect(extractText(text).grossAmount).toBe(150000);
    },
  );

  it.each(["Total 12'50 €", 'Итого 12 руб. 50 коп.'])('reads the fraction in %s', (text) => {
    expect(extractText(text).grossAmount).toBe(1250);
  });

  it.each(['Total 3 items', 'Summe 19,00 %', '16.08.26', '16. 08. 2026', '0,485 kg', '14.30 Uhr'])(
    'finds no amount in %s',
    (text) => {
      expect(extractText(text).grossAmount).toBeNull();
    },
  );

  it('ignores an amount that a receipt cannot store', () => {
    expect(extractText('Summe 999.999.999.999,00').grossAmount).toBeNull();
  });
});
