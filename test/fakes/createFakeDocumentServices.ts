import type { RecognizedLine } from '@/core/recognizedPage';
import type { RenderedImage } from '@/infrastructure/services/captureServices';
import type { Services } from '@/infrastructure/services/services';
import type { FileSystem } from '@/infrastructure/services/storageServices';

import { nodeCrypto } from './nodeCrypto';
import { createJpegBytes, readPrintedPages } from '../factories/documentBytes';

const PAGE_SIZE = { width: 600, height: 1200 };

function createLines(printedText: string): RecognizedLine[] {
  return printedText
    .split('\n')
    .filter(Boolean)
    .map((text, index) => ({
      text,
      confidence: 0.95,
      box: { x: 20, y: 20 + index * 30, width: text.length * 12, height: 20 },
    }));
}

/** Creates a renderer and a recognizer for the files from `factories/documentBytes`. */
export function createFakeDocumentServices(
  fileSystem: FileSystem,
): Pick<Services, 'documentRenderer' | 'textRecognizer'> {
  async function readPages(uri: string): Promise<string[]> {
    return readPrintedPages(await fileSystem.readBytes(uri));
  }

  async function renderPage(sourceUri: string, pageIndex: number): Promise<RenderedImage> {
    const printedText = (await readPages(sourceUri))[pageIndex];
    if (printedText === undefined) throw new Error(`${sourceUri} has no page ${pageIndex}`);

    const uri = `${fileSystem.cacheDirectoryUri}rendered/${nodeCrypto.createUuid()}.jpg`;
    await fileSystem.writeBytes(uri, createJpegBytes(printedText));
    return { uri, ...PAGE_SIZE };
  }

  return {
    documentRenderer: {
      renderImage: (uri) => renderPage(uri, 0),

      async renderPdfPage(uri, pageIndex) {
        return { ...(await renderPage(uri, pageIndex)), pageCount: (await readPages(uri)).length };
      },
    },

    textRecognizer: {
      async recognizeText(jpegUri) {
        const [printedText = ''] = await readPages(jpegUri);
        return { ...PAGE_SIZE, lines: createLines(printedText), barcodes: [] };
      },
    },
  };
}
