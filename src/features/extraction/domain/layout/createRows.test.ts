import type { RecognizedLine } from '@/core/recognizedPage';
import { createPrintedLines, createPrintedPage } from '@test/factories/printedReceipt';

import { createRows } from './createRows';

function listRowTexts(lines: RecognizedLine[]): string[] {
  return createRows([createPrintedPage('', { lines })]).map(({ text }) => text);
}

function skewLine(line: RecognizedLine, slope: number): RecognizedLine {
  return { ...line, box: { ...line.box, y: line.box.y + slope * line.box.x } };
}

describe('createRows', () => {
  it('pairs labels and amounts by position, whatever their order', () => {
    const lines = createPrintedLines('Summe | 17,40 / Bar | 20,00').sort(
      (first, second) => first.box.x - second.box.x,
    );

    expect(listRowTexts(lines)).toEqual(['Summe\t17,40', 'Bar\t20,00']);
  });

  it.each([-0.1, -0.06, 0.06, 0.1])('pairs them on a page with a slope of %d', (slope) => {
    const lines = createPrintedLines('Summe | 17,40 / Bar | 20,00 / Rückgeld | 2,60').map((line) =>
      skewLine(line, slope),
    );

    expect(listRowTexts(lines)).toEqual(['Summe\t17,40', 'Bar\t20,00', 'Rückgeld\t2,60']);
  });

  it('keeps lines apart that overlap horizontally', () => {
    const lines = [...createPrintedLines('Summe'), ...createPrintedLines('Bar')];

    expect(listRowTexts(lines)).toEqual(['Summe', 'Bar']);
  });

  it('drops rules and specks', () => {
    expect(listRowTexts(createPrintedLines('------ / Summe | ~ | 17,40'))).toEqual([
      'Summe\t17,40',
    ]);
  });

  it('wraps an overlong line between words', () => {
    const lines = createPrintedLines(`${'x'.repeat(298)} 17,40`);

    expect(listRowTexts(lines).at(-1)).toBe('17,40');
  });
});
