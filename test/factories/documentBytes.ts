import { PDFDocument } from 'pdf-lib';

const BLANK_JPEG = Buffer.from(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAFA3PEY8MlBGQUZaVVBfeMiCeG5uePWvuZHI////////////////////////////////////////////////////wAALCAAQAAgBAREA/8QAFQABAQAAAAAAAAAAAAAAAAAAAAT/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/9oACAEBAAA/ALR//9k=',
  'base64',
);
const START_OF_IMAGE_LENGTH = 2;
const COMMENT_MARKER = [0xff, 0xfe];
const PRINTED_TEXT = /<printed>(.*?)<\/printed>/gs;

/** Returns a valid JPEG from which the fake recognizer reads `printedText`. */
export function createJpegBytes(printedText: string): Uint8Array {
  const comment = Buffer.from(`<printed>${printedText}</printed>`);
  const segmentLength = Buffer.alloc(2);
  segmentLength.writeUInt16BE(segmentLength.length + comment.length);
  return new Uint8Array(
    Buffer.concat([
      BLANK_JPEG.subarray(0, START_OF_IMAGE_LENGTH),
      Buffer.from(COMMENT_MARKER),
      segmentLength,
      comment,
      BLANK_JPEG.subarray(START_OF_IMAGE_LENGTH),
    ]),
  );
}

/** Returns a valid PDF with one page per printed text. Equal texts give equal bytes. */
export async function createPdfBytes(...printedTexts: string[]): Promise<Uint8Array> {
  const pdfDocument = await PDFDocument.create({ updateMetadata: false });
  for (const printedText of printedTexts) {
    pdfDocument.addPage().drawImage(await pdfDocument.embedJpg(createJpegBytes(printedText)));
  }
  return pdfDocument.save();
}

/** Returns the printed text of each page of a file that this module created. */
export function readPrintedPages(bytes: Uint8Array): string[] {
  return Array.from(Buffer.from(bytes).toString().matchAll(PRINTED_TEXT), ([, text = '']) => text);
}
