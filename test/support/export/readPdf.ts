import { execFileSync } from 'node:child_process';
import { PDFDocument, PDFName, PDFNumber, PDFRawStream } from 'pdf-lib';

const EXTRACTION_SCRIPT = `
  import { buffer } from 'node:stream/consumers';
  import { extractText, getDocumentProxy } from 'unpdf';
  const bytes = new Uint8Array(await buffer(process.stdin));
  const { text } = await extractText(await getDocumentProxy(bytes, { verbosity: 0 }));
  process.stdout.write(JSON.stringify(text));
`;

/** Returns the text of each page. pdf.js is an ES module, which Jest cannot load in its process. */
export function readPdfPages(bytes: Uint8Array): string[] {
  const nodeArguments = ['--input-type=module', '--eval', EXTRACTION_SCRIPT];
  return JSON.parse(
    execFileSync(process.execPath, nodeArguments, { input: bytes, encoding: 'utf8' }),
  );
}

export function readPdfText(bytes: Uint8Array): string {
  return readPdfPages(bytes).join('\n');
}

/** Returns the width and height of each embedded image, in pixels. */
export async function readPdfImageSizes(bytes: Uint8Array): Promise<number[][]> {
  const { context } = await PDFDocument.load(bytes);
  return context
    .enumerateIndirectObjects()
    .map(([, object]) => object)
    .filter((object) => object instanceof PDFRawStream)
    .filter(({ dict }) => dict.get(PDFName.of('Subtype')) === PDFName.of('Image'))
    .map(({ dict }) =>
      ['Width', 'Height'].map((key) => dict.lookup(PDFName.of(key), PDFNumber).asNumber()),
    );
}
