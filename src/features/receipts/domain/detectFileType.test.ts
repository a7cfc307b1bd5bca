import { detectFileType } from './detectFileType';

describe('detectFileType', () => {
  it.each([
    ['a JPEG', 'jpeg', '\xff\xd8\xff\xe0'],
    ['a PNG', 'png', '\x89PNG\r\n\x1a\n'],
    ['a HEIC photo', 'heic', '\0\0\0\x18ftypheic'],
    ['a PDF', 'pdf', '%PDF-1.7'],
    ['a PDF with leading bytes', 'pdf', '\r\n\r\n%PDF-1.4'],
    ['a video', null, '\0\0\0\x18ftypmp42'],
    ['a ZIP archive', null, 'PK\x03\x04'],
    ['a ZIP archive of uncompressed PDFs', null, 'PK\x03\x04invoice.pdf%PDF-1.7'],
    ['XML that is not an e-invoice', null, '<?xml version="1.0"?><note/>'],
  ])('detects %s as %p', (_description, expectedType, content) => {
    expect(detectFileType(Buffer.from(content, 'latin1'))).toBe(expectedType);
  });
});
