import type { Box, PdfCanvas, TextLine } from './openPdfCanvas';
import type { TextStyle } from './reportStyles';
import { wrapText } from '../../domain/report/wrapText';

const SIDE_MARGIN = 42;
const TOP_MARGIN = 44;
const BOTTOM_MARGIN = 56;

/** Lays content out from top to bottom, over as many pages as it needs. */
export interface PageFlow {
  canvas: PdfCanvas;
  /** The part of a page inside the margins. */
  contentBox: Box;
  /** The top of the next content. */
  y: number;
  startPage(): void;
  hasSpace(height: number): boolean;
  /** Starts a page unless `height` fits on the current one. */
  reserveSpace(height: number): void;
  /** Returns no line for an empty text, and one line if `maxWidth` is absent. */
  createLines(text: string | null, style: TextStyle, maxWidth?: number): TextLine[];
}

export function createPageFlow(canvas: PdfCanvas): PageFlow {
  const { pdfDocument, fonts } = canvas;
  const { width, height } = pdfDocument.getPage(0).getSize();

  const flow: PageFlow = {
    canvas,
    contentBox: {
      x: SIDE_MARGIN,
      y: TOP_MARGIN,
      width: width - 2 * SIDE_MARGIN,
      height: height - TOP_MARGIN - BOTTOM_MARGIN,
    },
    y: TOP_MARGIN,

    hasSpace: (contentHeight) => flow.y + contentHeight <= height - BOTTOM_MARGIN,

    startPage() {
      canvas.selectPage(pdfDocument.addPage([width, height]));
      flow.y = TOP_MARGIN;
    },

    reserveSpace(contentHeight) {
      if (!flow.hasSpace(contentHeight)) flow.startPage();
    },

    createLines(text, style, maxWidth) {
      if (!text) return [];
      const font = fonts[style.weight];
      const normalizedText = font.normalizeText(text);
      if (maxWidth === undefined) return [{ text: normalizedText, style }];

      const measureWidth = (part: string): number => font.measureWidth(part, style.size);
      return wrapText(normalizedText, maxWidth, measureWidth).map((line) => ({
        text: line,
        style,
      }));
    },
  };
  return flow;
}
