import { type CsvColumn, formatCsvRows } from './formatCsv';

function formatCell(type: CsvColumn<string>['type'], value: string): string {
  return formatCsvRows([value], [{ title: 'Value', type, getValue: (item) => item }], 'semicolon');
}

it.each(['=SUM(A1)', '+49 221', '-Rabatt', '@home', '＝1+1', '\t=1', '\r=1', ' =1', '=1\n2'])(
  'prefixes the text %j with an apostrophe',
  (text) => {
    expect(formatCell('text', text)).toBe(`"'${text}"\r\n`);
  },
);

it('leaves text with an operator after its first character unchanged', () => {
  expect(formatCell('text', 'A+B')).toBe('"A+B"\r\n');
});

it('leaves a negative number a number', () => {
  expect(formatCell('number', '-8.79')).toBe('-8,79\r\n');
});
