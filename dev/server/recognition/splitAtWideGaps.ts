import meanBy from 'lodash/meanBy';
import type { Word } from 'tesseract.js';

import type { RecognizedLine } from '@/core/recognizedPage';

/** As a multiple of the tallest word's height. */
const MAX_WORD_GAP = 1.5;

type RecognizedWord = Pick<Word, 'text' | 'confidence' | 'bbox'>;

function joinWords(words: readonly RecognizedWord[]): RecognizedLine {
  const left = Math.min(...words.map(({ bbox }) => bbox.x0));
  const top = Math.min(...words.map(({ bbox }) => bbox.y0));
  const right = Math.max(...words.map(({ bbox }) => bbox.x1));
  const bottom = Math.max(...words.map(({ bbox }) => bbox.y1));
  return {
    text: words.map((word) => word.text).join(' '),
    confidence: meanBy(words, 'confidence') / 100,
    box: { x: left, y: top, width: right - left, height: bottom - top },
  };
}

/** Tesseract returns whole rows; a phone's recognizer returns a label and its amount separately. */
export function splitAtWideGaps(rowWords: readonly RecognizedWord[]): RecognizedLine[] {
  const maxGap = MAX_WORD_GAP * Math.max(...rowWords.map(({ bbox }) => bbox.y1 - bbox.y0));
  const groups: RecognizedWord[][] = [];
  let previousRight = -Infinity;
  for (const word of rowWords) {
    if (word.bbox.x0 - previousRight > maxGap) groups.push([]);
    groups.at(-1)?.push(word);
    previousRight = word.bbox.x1;
  }
  return groups.map(joinWords);
}
