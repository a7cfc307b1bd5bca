import meanBy from 'lodash/meanBy';
import type { Word } from 'tesseract.js';

import { uniteBoxes } from '@/core/boxes';
import type { RecognizedLine } from '@/core/recognizedPage';
import type { Box } from '@/core/records/receiptText';

/** As a multiple of the tallest word's height. */
const MAX_WORD_GAP = 1.5;

type RecognizedWord = Pick<Word, 'text' | 'confidence' | 'bbox'>;

function getWordBox({ bbox: { x0, y0, x1, y1 } }: RecognizedWord): Box {
  return { x: x0, y: y0, width: x1 - x0, height: y1 - y0 };
}

function joinWords(words: readonly RecognizedWord[]): RecognizedLine {
  return {
    text: words.map((word) => word.text).join(' '),
    confidence: meanBy(words, 'confidence') / 100,
    box: uniteBoxes(words.map(getWordBox)),
  };
}

/** Tesseract returns whole rows; a phone's recognizer returns a label and its amount separately. */
export function splitAtWideGaps(rowWords: readonly RecognizedWord[]): RecognizedLine[] {
  const maxGap = MAX_WORD_GAP * Math.max(...rowWords.map((word) => getWordBox(word).height));
  const groups: RecognizedWord[][] = [];
  let previousRight = -Infinity;
  for (const word of rowWords) {
    if (word.bbox.x0 - previousRight > maxGap) groups.push([]);
    groups.at(-1)?.push(word);
    previousRight = word.bbox.x1;
  }
  return groups.map(joinWords);
}
