import fontkit from '@pdf-lib/fontkit';
import memoize from 'lodash/memoize';
import {
  beginText,
  endText,
  fill,
  moveText,
  PDFDocument,
  type PDFImage,
  type PDFOperator,
  type PDFPage,
  rectangle,
  type RGB,
  setFillingColor,
  setFontAndSize,
  showText,
} from 'pdf-lib';

import type { PdfFontSource } from '@/infrastructure/services/deviceServices';

import { embedReportFont, type ReportFont } from './embedReportFont';
import type { TextStyle } from './reportStyles';

/** In points from the top left corner of the page. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface TextLine {
  /** Normalized by the font of `style`. */
  text: string;
  style: TextStyle;
}

export interface LinePosition extends Omit<Box, 'height'> {
  isRightAligned?: boolean;
}

export interface PdfCanvas {
  pdfDocument: PDFDocument;
  fonts: Record<TextStyle['weight'], ReportFont>;
  /** Directs the following calls to `page`. */
  selectPage(page: PDFPage): void;
  /** Shrinks a line that is wider than `position.width`. */
  drawLine(line: TextLine, position: LinePosition): void;
  fillBox(box: Box, color: RGB): void;
  /** Scales `image` to fit `box`, and aligns it to the top center. */
  drawImage(image: PDFImage, box: Box): void;
  saveDocument(): Promise<Uint8Array>;
}

/** The baseline's distance from the top of its line, as a fraction of the line height. */
const BASELINE_RATIO = 0.77;

/** pdf-lib would write every digit of a coordinate. */
function roundPoints(value: number): number {
  return Math.round(value * 100) / 100;
}

async function embedFonts(
  pdfDocument: PDFDocument,
  fontSource: PdfFontSource,
): Promise<PdfCanvas['fonts']> {
  pdfDocument.registerFontkit(fontkit);
  const embedFont = async (weight: TextStyle['weight']): Promise<ReportFont> =>
    embedReportFont(pdfDocument, weight, await fontSource.readFontBytes(weight));
  return { regular: await embedFont('regular'), semibold: await embedFont('semibold') };
}

/** Opens a document with one empty page, which is selected. */
export async function openPdfCanvas(
  fontSource: PdfFontSource,
  pageSize: [width: number, height: number],
): Promise<PdfCanvas> {
  const pdfDocument = await PDFDocument.create({ updateMetadata: false });
  const fonts = await embedFonts(pdfDocument, fontSource);

  const [, pageHeight] = pageSize;
  const getColorOperator = memoize(setFillingColor);
  let page = pdfDocument.addPage(pageSize);
  let operators: PDFOperator[] = [];

  /** `page.drawText` would keep several objects per text in memory until the document is saved. */
  function flushOperators(): void {
    const { context } = pdfDocument;
    const stream = context.stream(new TextEncoder().encode(operators.join('\n')));
    page.node.addContentStream(context.register(stream));
    for (const font of Object.values(fonts))
      page.node.setFontDictionary(font.resourceName, font.ref);
    operators = [];
  }

  return {
    pdfDocument,
    fonts,

    selectPage(nextPage) {
      flushOperators();
      page = nextPage;
    },

    drawLine({ text, style }, { x, y, width, isRightAligned }) {
      const font = fonts[style.weight];
      const textWidth = font.measureWidth(text, style.size);
      const scale = Math.min(1, width / textWidth);
      const left = isRightAligned ? x + width - textWidth * scale : x;
      const baseline = pageHeight - y - style.lineHeight * BASELINE_RATIO;
      operators.push(
        beginText(),
        getColorOperator(style.color),
        setFontAndSize(font.resourceName, roundPoints(style.size * scale)),
        moveText(roundPoints(left), roundPoints(baseline)),
        showText(font.encodeText(text)),
        endText(),
      );
    },

    fillBox({ x, y, width, height }, color) {
      const bottom = roundPoints(pageHeight - y - height);
      operators.push(getColorOperator(color), rectangle(x, bottom, width, height), fill());
    },

    drawImage(image, { x, y, width, height }) {
      const size = image.scaleToFit(width, height);
      page.drawImage(image, {
        ...size,
        x: x + (width - size.width) / 2,
        y: pageHeight - y - size.height,
      });
    },

    saveDocument() {
      flushOperators();
      return pdfDocument.save({ useObjectStreams: false });
    },
  };
}
