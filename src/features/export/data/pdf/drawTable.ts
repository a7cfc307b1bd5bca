import sumBy from 'lodash/sumBy';

import { type FractionControl, runStepsWithProgress } from '@/core/taskControl';

import type { PageFlow } from './createPageFlow';
import type { TextLine } from './openPdfCanvas';
import { FILL_COLORS, TEXT_STYLES } from './reportStyles';
import { BLOCK_GAP } from './textBlocks';
import type { ReportTable, TableColumn } from '../../domain/report/reportTable';

const CELL_PADDING = 6;
const ROW_PADDING = 4;
const LINE_HEIGHT = TEXT_STYLES.body.lineHeight;
const DIVIDER_HEIGHT = 0.5;
/** A table starts on the next page unless this many of its rows fit on the current one. */
const MIN_INITIAL_ROW_COUNT = 4;

interface ColumnLayout<TItem> {
  column: TableColumn<TItem>;
  x: number;
  width: number;
  /** Absent for a numeric column. */
  wrapWidth: number | undefined;
}

interface Cell {
  layout: ColumnLayout<never>;
  lines: TextLine[];
}

function layOutColumns<TItem>(
  flow: PageFlow,
  columns: TableColumn<TItem>[],
): ColumnLayout<TItem>[] {
  const remainingWidth = flow.contentBox.width - sumBy(columns, (column) => column.width ?? 0);
  const getOuterWidth = (column: TableColumn<TItem>): number => column.width ?? remainingWidth;

  return columns.map((column, index) => {
    const x = flow.contentBox.x + sumBy(columns.slice(0, index), getOuterWidth) + CELL_PADDING;
    const width = getOuterWidth(column) - 2 * CELL_PADDING;
    return { column, x, width, wrapWidth: column.isNumeric ? undefined : width };
  });
}

function createItemCell<TItem>(flow: PageFlow, layout: ColumnLayout<TItem>, item: TItem): Cell {
  const { column, wrapWidth } = layout;
  const lines = flow.createLines(column.getText?.(item) ?? null, TEXT_STYLES.body, wrapWidth);
  for (const detail of column.listDetails?.(item) ?? []) {
    lines.push(...flow.createLines(detail, TEXT_STYLES.detail, wrapWidth));
  }
  for (const warning of column.listWarnings?.(item) ?? []) {
    lines.push(...flow.createLines(warning, TEXT_STYLES.warning, wrapWidth));
  }
  return { layout, lines };
}

function createBoldCells(flow: PageFlow, layouts: Cell['layout'][], texts: string[]): Cell[] {
  return layouts.map((layout, index) => ({
    layout,
    lines: flow.createLines(texts[index] ?? null, TEXT_STYLES.strong, layout.wrapWidth),
  }));
}

function getLineCount(cells: Cell[]): number {
  return Math.max(...cells.map((cell) => cell.lines.length));
}

function getRowHeight(lineCount: number): number {
  return lineCount * LINE_HEIGHT + 2 * ROW_PADDING;
}

/** A row is split only if it is taller than a page. */
function drawRow(flow: PageFlow, cells: Cell[], startPage: () => void): void {
  const lineCount = getLineCount(cells);
  if (!flow.hasSpace(getRowHeight(lineCount))) startPage();

  flow.y += ROW_PADDING;
  for (let lineIndex = 0; lineIndex < lineCount; lineIndex += 1) {
    if (!flow.hasSpace(LINE_HEIGHT)) startPage();
    for (const { layout, lines } of cells) {
      const { x, width, column } = layout;
      const line = lines[lineIndex];
      if (line)
        flow.canvas.drawLine(line, { x, y: flow.y, width, isRightAligned: column.isNumeric });
    }
    flow.y += LINE_HEIGHT;
  }
  flow.y += ROW_PADDING;
}

function fillRow(flow: PageFlow, height: number, colorName: keyof typeof FILL_COLORS): void {
  const { x, width } = flow.contentBox;
  flow.canvas.fillBox({ x, y: flow.y, width, height }, FILL_COLORS[colorName]);
}

/** Repeats the header on every page. */
export async function drawTable<TItem>(
  flow: PageFlow,
  { columns, items, totalRows }: ReportTable<TItem>,
  control: FractionControl,
): Promise<void> {
  const layouts = layOutColumns(flow, columns);
  const headerCells = createBoldCells(
    flow,
    // The title of a numeric column wraps too.
    layouts.map((layout) => ({ ...layout, wrapWidth: layout.width })),
    columns.map((column) => column.title),
  );

  function drawHeader(): void {
    fillRow(flow, getRowHeight(getLineCount(headerCells)), 'muted');
    drawRow(flow, headerCells, flow.startPage);
  }

  function continueOnNextPage(): void {
    flow.startPage();
    drawHeader();
  }

  const initialRowCount = Math.min(items.length + totalRows.length, MIN_INITIAL_ROW_COUNT);
  flow.reserveSpace(getRowHeight(getLineCount(headerCells)) + initialRowCount * getRowHeight(1));
  drawHeader();

  await runStepsWithProgress(items, control, (item) => {
    const cells = layouts.map((layout) => createItemCell(flow, layout, item));
    drawRow(flow, cells, continueOnNextPage);
    fillRow(flow, DIVIDER_HEIGHT, 'divider');
  });

  for (const texts of totalRows) {
    fillRow(flow, DIVIDER_HEIGHT, 'primary');
    drawRow(flow, createBoldCells(flow, layouts, texts), continueOnNextPage);
  }
  flow.y += BLOCK_GAP;
}
