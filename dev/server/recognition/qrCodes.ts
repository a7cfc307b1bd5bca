import once from 'lodash/once';
import { readFileSync } from 'node:fs';
import {
  type BarcodeSymbol,
  prepareZXingModule,
  readBarcodes,
  type ReadResult,
  writeBarcode,
} from 'zxing-wasm';

// By default the library downloads its WebAssembly module from a CDN.
const prepareLocalModule = once(() => {
  const wasmFile = readFileSync(require.resolve('zxing-wasm/full/zxing_full.wasm'));
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmFile).buffer } });
});

export async function readQrCodes(imageBytes: Uint8Array): Promise<ReadResult[]> {
  prepareLocalModule();
  return readBarcodes(imageBytes, { formats: ['QRCode'], tryDenoise: true });
}

/** Resolves with one byte per module: 0 for black, 255 for white. */
export async function createQrCode(payload: string): Promise<BarcodeSymbol> {
  prepareLocalModule();
  return (await writeBarcode(payload, { format: 'QRCode' })).symbol;
}
