import { readFiscalCode } from './readFiscalCode';

const RUSSIAN_CODE = 't=20260314T1842&s=1249.50&fn=9999000011112222&i=731&fp=1234567890&n=1';
const GERMAN_CODE =
  'V0;K-1;Kassenbeleg-V1;Beleg^23.80_10.70_0.00_0.00_0.00^34.50:Bar;7;19;2026-08-16T09:11:00.000Z;2026-08-16T09:12:00.000Z;ecdsa-plain-SHA384;unixTime;c2ln;a2V5';
const AUSTRIAN_CODE =
  '_R1-AT1_K1_417_2026-08-16T09:12:00_24,00_0,00_0,00_0,00_0,00_Y291bnQ=_1a2b_Y2hhaW4=_c2ln';
const VERIFACTU_CODE =
  'https://www2.agenciatributaria.gob.es/wlpl/TIKE-CONT/ValidarQR?nif=B11222333&numserie=F26%2F417&fecha=16-08-2026&importe=60.5';
const TICKETBAI_CODE =
  'https://batuz.eus/QRTBAI/?id=TBAI-B11222333-160826-AbCdEfGhIjKlM-123&s=F&nf=417&i=60.50&cr=045';

describe('Russian codes', () => {
  it.each(['T1842', 'T184207'])('reads a sale at %s', (time) => {
    expect(readFiscalCode([RUSSIAN_CODE.replace('T1842', time)])).toEqual({
      date: '2026-03-14',
      grossAmount: 124950,
      currency: 'RUB',
      documentNumber: '731',
    });
  });

  it('reads a refund as negative', () => {
    expect(readFiscalCode([RUSSIAN_CODE.replace('&n=1', '&n=2')])?.grossAmount).toBe(-124950);
  });
});

describe('German codes', () => {
  it('reads one VAT line per rate', () => {
    expect(readFiscalCode([GERMAN_CODE])).toEqual({
      date: '2026-08-16',
      grossAmount: 3450,
      currency: 'EUR',
      vatLines: [
        { vatRate: '19', grossAmount: 2380, vatAmount: 380 },
        { vatRate: '7', grossAmount: 1070, vatAmount: 70 },
      ],
    });
  });

  it('applies the rates of the date', () => {
    const values = readFiscalCode([GERMAN_CODE.replaceAll('2026', '2020')]);

    expect(values?.vatLines?.map(({ vatRate }) => vatRate)).toEqual(['16', '5']);
  });

  it.each([
    ['2026-12-31T23:30', '2027-01-01'],
    ['2026-12-31T22:30', '2026-12-31'],
    ['2026-06-30T22:30', '2026-07-01'],
  ])('converts %s UTC to the German day %s', (time, expectedDate) => {
    expect(readFiscalCode([GERMAN_CODE.replace('2026-08-16T09:12', time)])?.date).toBe(
      expectedDate,
    );
  });

  it('leaves the VAT at a flat rate to the printed text', () => {
    expect(readFiscalCode([GERMAN_CODE.replace('10.70_0.00', '0.00_10.70')])).toMatchObject({
      grossAmount: 3450,
      vatLines: null,
    });
  });
});

describe('Austrian and Spanish codes', () => {
  it('reads an Austrian code', () => {
    expect(readFiscalCode([AUSTRIAN_CODE])).toEqual({
      date: '2026-08-16',
      grossAmount: 2400,
      currency: 'EUR',
      documentNumber: '417',
      vatLines: [{ vatRate: '20', grossAmount: 2400, vatAmount: 400 }],
    });
  });

  it.each([
    ['Verifactu', VERIFACTU_CODE, 'F26/417'],
    ['TicketBAI', TICKETBAI_CODE, 'F-417'],
  ])('reads a %s code', (_system, payload, documentNumber) => {
    expect(readFiscalCode([payload])).toEqual({
      date: '2026-08-16',
      grossAmount: 6050,
      currency: 'EUR',
      documentNumber,
    });
  });
});

describe('unusable codes', () => {
  it.each([
    ['a link', 'https://shop.example/survey?s=5&i=2'],
    ['a broken escape', 'fn=%E0%A4%A&s=%'],
    ['a day that does not exist', RUSSIAN_CODE.replace('0314', '0231')],
    ['an amount in words', RUSSIAN_CODE.replace('1249.50', 'many')],
    ['all-zero amounts', GERMAN_CODE.replace('23.80_10.70', '0.00_0.00')],
    ['a missing amount', GERMAN_CODE.replace('23.80_', '')],
    ['an invalid time', GERMAN_CODE.replace('T09:12', 'T99:12')],
    ['a German training receipt', GERMAN_CODE.replace(';Beleg', ';AVTraining')],
    ['an Austrian training receipt', AUSTRIAN_CODE.replace('Y291bnQ=', 'VFJB')],
  ])('ignores %s', (_description, payload) => {
    expect(readFiscalCode([payload])).toBeNull();
  });

  it('finds the fiscal code after another code', () => {
    expect(readFiscalCode(['https://shop.example', RUSSIAN_CODE])?.grossAmount).toBe(124950);
  });
});
