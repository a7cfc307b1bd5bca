import mapValues from 'lodash/mapValues';
import { PageSizes, PDFDocument } from 'pdf-lib';

import type { FileType } from '@/core/records/receipt';
import { nodeCrypto } from '@test/fakes/nodeCrypto';

import { BUSINESS_TYPES } from './businessTypes';
import type { SampleDocument } from './createSampleDocument';
import type { FieldBoxes } from './drawRows';
import { type DrawnSample, drawSample } from './drawSample';

const JPEG_QUALITY = 80;

export interface SampleFile {
  bytes: Uint8Array;
  fileHash: string;
  fileType: FileType;
  /** In fractions of the page size. */
  fieldBoxes: FieldBoxes;
}

async function convertToPdf(jpegBytes: Uint8Array): Promise<Uint8Array> {
  const pdfDocument = await PDFDocument.create({ updateMetadata: false });
  const page = pdfDocument.addPage(PageSizes.A4);
  page.drawImage(await pdfDocument.embedJpg(jpegBytes), page.getSize());
  return pdfDocument.save();
}

function getRelativeBoxes({ canvas, fieldBoxes }: DrawnSample): FieldBoxes {
  return mapValues(
    fieldBoxes,
    (box) =>
      box && {
        x: box.x / canvas.width,
        y: box.y / canvas.height,
        width: box.width / canvas.width,
        height: box.height / canvas.height,
      },
  );
}

/** Creates a PDF of an invoice, or a JPEG of a till receipt. */
export async function createSampleFile(sample: SampleDocument): Promise<SampleFile> {
  const drawnSample = await drawSample(sample);
  const jpegBytes = new Uint8Array(await drawnSample.canvas.encode('jpeg', JPEG_QUALITY));
  const isPdf = BUSINESS_TYPES[sample.businessType].layout === 'invoice';
  const bytes = isPdf ? await convertToPdf(jpegBytes) : jpegBytes;
  return {
    bytes,
    fileHash: await nodeCrypto.computeSha256(bytes),
    fileType: isPdf ? 'pdf' : 'jpeg',
    fieldBoxes: getRelativeBoxes(drawnSample),
  };
}
