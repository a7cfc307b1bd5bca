import type { RecognizedLine } from '@/core/recognizedPage';

import { groupLinesIntoRows } from './groupLinesIntoRows';
import { repairText } from './repairText';
import type { Cell, Row } from './row';
import type { DocumentPage } from '../documentPage';
import { findTerms } from '../vocabulary/findTerms';
import { findWords } from '../vocabulary/findWords';

const CELL_SEPARATOR = '\t';
/** Up to 300 characters, ending at a space if there is one. */
const LINE_SEGMENT = /.{1,300}(?: |$)|.{1,300}/gu;
/** Rules and specks have none of these. */
const MEANINGFUL_TEXT = /[\d\p{L}\p{Sc}%#№&]/u;

/** Wraps an overlong line, which keeps the work per row constant. */
function normalizeLine({ text, confidence, box }: RecognizedLine): RecognizedLine[] {
  const segments = text.normalize().replace(/\s+/g, ' ').match(LINE_SEGMENT) ?? [];
  return segments
    .filter((segment) => MEANINGFUL_TEXT.test(segment))
    .map((segment) => ({ text: segment.trim(), confidence, box }));
}

function createCells(lines: readonly RecognizedLine[]): Cell[] {
  let start = 0;
  return lines.map((line) => {
    const cell = { line, start, end: start + line.text.length };
    start = cell.end + CELL_SEPARATOR.length;
    return cell;
  });
}

function createRow(lines: readonly RecognizedLine[], page: DocumentPage, index: number): Row {
  const text = repairText(lines.map((line) => line.text).join(CELL_SEPARATOR));
  const words = findWords(text);
  return { index, page, text, cells: createCells(lines), words, terms: findTerms(words) };
}

export function createRows(pages: readonly DocumentPage[]): Row[] {
  return pages
    .flatMap((page) =>
      groupLinesIntoRows(page.lines.flatMap(normalizeLine)).map((lines) => ({ lines, page })),
    )
    .map(({ lines, page }, index) => createRow(lines, page, index));
}
