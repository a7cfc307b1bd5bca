import type { RecognizedPage } from '@/core/recognizedPage';
import type { Language } from '@/core/records/fields';

/** A temporary copy that the app owns and removes after use. */
export interface PickedFile {
  uri: string;
  name: string;
}

export interface DocumentScanner {
  /** Resolves with true if camera access is granted. */
  requestCameraPermission(): Promise<boolean>;
  /** Resolves with one JPEG per page, or none on cancel. Rejects if the scanner cannot start. */
  scanPages(): Promise<PickedFile[]>;
}

/** Each method resolves with no file on cancel. */
export interface FilePicker {
  pickPhotos(): Promise<PickedFile[]>;
  pickDocuments(): Promise<PickedFile[]>;
  pickArchive(): Promise<PickedFile | null>;
}

export interface IncomingFile extends PickedFile {
  /** A UUID that stays the same across launches until the file is removed. */
  id: string;
  source: 'share' | 'shortcut';
}

/** A durable queue of the files that other apps share. */
export interface IncomingFileSource {
  listIncomingFiles(): Promise<IncomingFile[]>;
  removeIncomingFile(file: IncomingFile): Promise<void>;
  /**
   * Calls `listener` after each share, with the names of the files that could not be queued.
   * Returns the function that unsubscribes.
   */
  subscribeToArrivals(listener: (unreadableFileNames: string[]) => void): () => void;
}

/** An upright JPEG in the cache directory. The caller moves or removes it. */
export interface RenderedImage {
  uri: string;
  width: number;
  height: number;
}

export interface RenderedPdfPage extends RenderedImage {
  pageCount: number;
}

/**
 * `maxDimension` limits the longer side, in pixels. Source files have no extension. Both methods
 * reject for a damaged or password-protected file.
 */
export interface DocumentRenderer {
  /** Decodes JPEG, PNG or HEIC and applies the EXIF orientation. Never enlarges. */
  renderImage(uri: string, maxDimension: number): Promise<RenderedImage>;
  renderPdfPage(uri: string, pageIndex: number, maxDimension: number): Promise<RenderedPdfPage>;
}

export interface TextRecognizer {
  /** `languages` is in order of priority. */
  recognizeText(jpegUri: string, languages: readonly Language[]): Promise<RecognizedPage>;
}
