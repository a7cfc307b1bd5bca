import { GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';
import once from 'lodash/once';

import type { Box, ExtractedFieldName } from '@/core/records/receiptText';

import type { PrintedRow, TextRow } from './listPrintedRows';

const FONT_FILES = [
  '@expo-google-fonts/ibm-plex-mono/400Regular/IBMPlexMono_400Regular.ttf',
  '@expo-google-fonts/ibm-plex-mono/700Bold/IBMPlexMono_700Bold.ttf',
  '@expo-google-fonts/onest/400Regular/Onest_400Regular.ttf',
  '@expo-google-fonts/onest/700Bold/Onest_700Bold.ttf',
];
const TEXT_STYLES = {
  heading: { weight: 700, size: 36, height: 64 },
  body: { weight: 400, size: 28, height: 44 },
  small: { weight: 400, size: 24, height: 38 },
};
const RULE_HEIGHT = 32;

export type FieldBoxes = Partial<Record<ExtractedFieldName, Box>>;

interface Column {
  left: number;
  right: number;
  top: number;
  fontFamily: 'IBM Plex Mono' | 'Onest';
  /** Applies to the rows without a value. */
  isCentered: boolean;
}

const registerFonts = once(() => {
  for (const fontFile of FONT_FILES) GlobalFonts.registerFromPath(require.resolve(fontFile));
});

export function getRowHeight(row: PrintedRow): number {
  return row === 'rule' ? RULE_HEIGHT : TEXT_STYLES[row.style ?? 'body'].height;
}

/** Returns the box of the row's value, or of its label if it has no value. */
function drawTextRow(context: SKRSContext2D, row: TextRow, column: Column, centerY: number): Box {
  const { weight, size } = TEXT_STYLES[row.style ?? 'body'];
  context.font = `${weight} ${size}px "${column.fontFamily}"`;
  context.textBaseline = 'middle';
  context.fillStyle = '#262b36';

  function drawText(text: string, alignment: 0 | 0.5 | 1): Box {
    const { width } = context.measureText(text);
    const x = column.left + (column.right - column.left - width) * alignment;
    context.fillText(text, x, centerY);
    return { x, y: centerY - size / 2, width, height: size };
  }

  if (row.value === undefined) return drawText(row.label, column.isCentered ? 0.5 : 0);
  drawText(row.label, 0);
  return drawText(row.value, 1);
}

export function drawRows(
  context: SKRSContext2D,
  rows: readonly PrintedRow[],
  column: Column,
): FieldBoxes {
  registerFonts();
  const fieldBoxes: FieldBoxes = {};
  let rowTop = column.top;
  for (const row of rows) {
    const centerY = rowTop + getRowHeight(row) / 2;
    if (row === 'rule') {
      context.fillStyle = '#dddcd8';
      context.fillRect(column.left, centerY, column.right - column.left, 2);
    } else {
      const box = drawTextRow(context, row, column, centerY);
      if (row.fieldName) fieldBoxes[row.fieldName] ??= box;
    }
    rowTop += getRowHeight(row);
  }
  return fieldBoxes;
}
