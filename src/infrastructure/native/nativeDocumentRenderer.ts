import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { limitImageSize } from './limitImageSize';
import { runDiskWrite } from './runDiskWrite';
import { textRecognitionModule } from '../../../modules/text-recognition/textRecognitionModule';
import type { DocumentRenderer, RenderedImage } from '../services/captureServices';

const JPEG_QUALITY = 0.85;

async function saveJpeg(bitmap: ImageRef): Promise<RenderedImage> {
  // On Android, saveAsync encodes transparency as black and can leave a truncated file on a full
  // disk without an error.
  if (Platform.OS === 'android') return textRecognitionModule.saveJpeg(bitmap);

  const { uri, width, height } = await bitmap.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  return { uri, width, height };
}

/** Releases the bitmap at once: a batch of photos would exhaust memory before it is collected. */
async function runWithBitmap<TResult>(
  context: ImageManipulatorContext,
  runOperation: (bitmap: ImageRef) => TResult | Promise<TResult>,
): Promise<TResult> {
  const bitmap = await context.renderAsync();
  try {
    return await runOperation(bitmap);
  } finally {
    bitmap.release();
  }
}

export const nativeDocumentRenderer: DocumentRenderer = {
  async renderImage(uri, maxDimension) {
    const context = ImageManipulator.manipulate(uri);
    try {
      const size = await runWithBitmap(context, (bitmap) => limitImageSize(bitmap, maxDimension));
      context.resize(size);
      return await runDiskWrite(() => runWithBitmap(context, saveJpeg));
    } finally {
      context.release();
    }
  },

  renderPdfPage: (uri, pageIndex, maxDimension) =>
    runDiskWrite(() => textRecognitionModule.renderPdfPage(uri, pageIndex, maxDimension)),
};
