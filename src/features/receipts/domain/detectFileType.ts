import type { FileType } from '@/core/records/receipt';
import { parseEInvoice } from '@/features/extraction/domain/e-invoice/parseEInvoice';

/** PDF readers accept the signature anywhere within this many leading bytes. */
const HEADER_BYTE_COUNT = 1024;

/** Each pattern is tested against the header with one character per byte. */
const SIGNATURES: readonly { fileType: FileType; pattern: RegExp }[] = [
  { fileType: 'jpeg', pattern: /^\xff\xd8\xff/ },
  { fileType: 'png', pattern: /^\x89PNG\r\n/ },
  { fileType: 'heic', pattern: /^[\s\S]{4}ftyp(hei[cxms]|hev[cx]|mif1|msf1)/ },
  // A ZIP archive, which starts with PK, can hold an uncompressed PDF.
  { fileType: 'pdf', pattern: /^(?!PK)[\s\S]*%PDF-/ },
  { fileType: 'xml', pattern: /^(\xef\xbb\xbf)?\s*</ },
];

/** Returns null for unsupported content. XML is supported only if it is an e-invoice. */
export function detectFileType(bytes: Uint8Array): FileType | null {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_BYTE_COUNT));
  const fileType = SIGNATURES.find(({ pattern }) => pattern.test(header))?.fileType ?? null;
  return fileType === 'xml' && parseEInvoice(bytes) === null ? null : fileType;
}
