import type { FileType } from './records/receipt';

export const BYTES_PER_MEGABYTE = 1_000_000;
export const MAX_FILE_SIZE_BYTES = 25 * 1024 * 1024;

interface FileFormat {
  extension: string;
  mimeType: string;
}

export const FILE_FORMATS: Record<FileType | 'zip', FileFormat> = {
  pdf: { extension: 'pdf', mimeType: 'application/pdf' },
  jpeg: { extension: 'jpg', mimeType: 'image/jpeg' },
  png: { extension: 'png', mimeType: 'image/png' },
  heic: { extension: 'heic', mimeType: 'image/heic' },
  xml: { extension: 'xml', mimeType: 'application/xml' },
  zip: { extension: 'zip', mimeType: 'application/zip' },
};
