import type { Box } from './records/receiptText';

export interface RecognizedLine {
  text: string;
  /** From 0 to 1. */
  confidence: number;
  /** In pixels. */
  box: Box;
}

/** The output of text recognition for one image. */
export interface RecognizedPage {
  width: number;
  height: number;
  lines: RecognizedLine[];
  /** The payloads of the QR codes on the page. */
  barcodes: string[];
}
