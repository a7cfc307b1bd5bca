import type { RecognizedPage } from '@/core/recognizedPage';

export interface DocumentPage extends RecognizedPage {
  /** The index within the file. The middle pages of a long PDF are not recognized. */
  pageIndex: number;
}
