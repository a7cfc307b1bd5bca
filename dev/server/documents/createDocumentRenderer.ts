import type { Canvas } from '@napi-rs/canvas';
import { randomUUID } from 'node:crypto';

import type { DocumentRenderer, RenderedImage } from '@/infrastructure/services/captureServices';
import type { FileSystem } from '@/infrastructure/services/storageServices';

import { decodeImage } from './decodeImage';
import { drawPdfPage } from './drawPdfPage';
import { drawScaledImage } from './drawScaledImage';

const JPEG_QUALITY = 90;

export function createDocumentRenderer(fileSystem: FileSystem): DocumentRenderer {
  async function saveCanvas(canvas: Canvas): Promise<RenderedImage> {
    const uri = `${fileSystem.cacheDirectoryUri}rendered/${randomUUID()}.jpg`;
    await fileSystem.writeBytes(uri, new Uint8Array(await canvas.encode('jpeg', JPEG_QUALITY)));
    return { uri, width: canvas.width, height: canvas.height };
  }

  return {
    async renderImage(uri, maxDimension) {
      const image = await decodeImage(await fileSystem.readBytes(uri));
      const scale = Math.min(1, maxDimension / Math.max(image.width, image.height));
      return saveCanvas(drawScaledImage(image, scale));
    },

    async renderPdfPage(uri, pageIndex, maxDimension) {
      const bytes = await fileSystem.readBytes(uri);
      const { canvas, pageCount } = await drawPdfPage(bytes, pageIndex, maxDimension);
      return { ...(await saveCanvas(canvas)), pageCount };
    },
  };
}
