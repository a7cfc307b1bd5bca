import { type Image, loadImage } from '@napi-rs/canvas';
import convertHeic from 'heic-convert';

const JPEG_START_OF_IMAGE = 0xffd8;
const JPEG_START_OF_SCAN = 0xffda;
const JPEG_END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
const JPEG_MARKER_LENGTH = 2;

/** Skips the header segments, because an EXIF thumbnail has an end marker of its own. */
function isTruncatedJpeg(buffer: Buffer): boolean {
  if (buffer.readUInt16BE(0) !== JPEG_START_OF_IMAGE) return false;

  let offset = JPEG_MARKER_LENGTH;
  while (offset + 4 <= buffer.length && buffer.readUInt16BE(offset) !== JPEG_START_OF_SCAN) {
    offset += JPEG_MARKER_LENGTH + buffer.readUInt16BE(offset + JPEG_MARKER_LENGTH);
  }
  return !buffer.includes(JPEG_END_OF_IMAGE, offset);
}

function isTruncatedPng(buffer: Buffer): boolean {
  return buffer.toString('latin1', 1, 4) === 'PNG' && !buffer.includes('IEND');
}

function isHeic(buffer: Buffer): boolean {
  return buffer.toString('latin1', 4, 8) === 'ftyp';
}

/** Decodes a JPEG, PNG or HEIC file to an upright image. */
export async function decodeImage(bytes: Uint8Array): Promise<Image> {
  const buffer = Buffer.from(bytes);
  if (isHeic(buffer)) return loadImage(await convertHeic({ buffer, format: 'PNG' }));

  // The decoder would fill the missing rows and report no error.
  if (isTruncatedJpeg(buffer) || isTruncatedPng(buffer)) {
    throw new Error(`The image is truncated after ${buffer.length} bytes`);
  }
  return loadImage(buffer);
}
