// Reads one recognized document per line of standard input and prints one result per line.
// docs/recognition.md describes both formats.
import { createInterface } from 'node:readline';

import { getLocalCalendarDate } from '@/core/calendarDate';
import { extractReceiptFields } from '@/features/extraction/domain/extractReceiptFields';

import { formatResultLine } from './extraction/formatResultLine';
import { parseInputLine } from './extraction/parseInputLine';

async function extractDocuments(): Promise<void> {
  const today = getLocalCalendarDate(Date.now());
  let lineNumber = 0;
  try {
    for await (const inputLine of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
      lineNumber += 1;
      if (inputLine.trim() === '') continue;

      const result = extractReceiptFields(parseInputLine(inputLine.trim(), today));
      console.log(formatResultLine(result, result.extractedFields));
    }
  } catch (error) {
    console.error(`Input line ${lineNumber}: ${String(error)}`);
    process.exitCode = 1;
  }
}

void extractDocuments();
