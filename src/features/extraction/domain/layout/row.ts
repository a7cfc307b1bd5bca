import type { RecognizedLine } from '@/core/recognizedPage';

import type { TextSpan } from './textSpan';
import type { DocumentPage } from '../documentPage';
import type { Term } from '../vocabulary/findTerms';
import type { Word } from '../vocabulary/findWords';

/** One recognized line, and where its text is within the text of its row. */
export interface Cell extends TextSpan {
  line: RecognizedLine;
}

/** Everything that is printed at one height of a page. */
export interface Row {
  /** The index among the rows of all pages. */
  index: number;
  page: DocumentPage;
  /** The texts of the cells, separated by tabs. */
  text: string;
  cells: Cell[];
  words: Word[];
  terms: Term[];
}

export interface RowSpan extends TextSpan {
  row: Row;
}
