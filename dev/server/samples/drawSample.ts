import type { Canvas, SKRSContext2D } from '@napi-rs/canvas';
import sumBy from 'lodash/sumBy';
import type { BarcodeSymbol } from 'zxing-wasm';

import { BUSINESS_TYPES } from './businessTypes';
import { createFiscalQrPayload } from './createFiscalQrPayload';
import type { SampleDocument } from './createSampleDocument';
import { drawRows, type FieldBoxes, getRowHeight } from './drawRows';
import { listPrintedRows } from './listPrintedRows';
import { createWhiteCanvas } from '../documents/createWhiteCanvas';
import { createQrCode } from '../recognition/qrCodes';

const BACKGROUND_COLORS = ['#d9ceb9', '#c9d1de', '#cfd8cb'];
const BRAND_COLORS = ['#6a3fd0', '#0e7c6b', '#1d63b8', '#c8551b'];
const RECEIPT = { width: 760, paperMargin: 56, textMargin: 100, zigzagWidth: 24, qrModuleSize: 4 };
/** A4 at 120 dpi. */
const INVOICE = { width: 992, height: 1403, margin: 96, bannerHeight: 48 };

export interface DrawnSample {
  canvas: Canvas;
  fieldBoxes: FieldBoxes;
}

function selectColor(colors: readonly string[], { merchant }: SampleDocument): string {
  return colors[merchant.length % colors.length] ?? 'gray';
}

function drawTornPaper(context: SKRSContext2D, bottom: number): void {
  const { width, paperMargin, zigzagWidth } = RECEIPT;
  context.beginPath();
  context.moveTo(paperMargin, bottom);
  for (let x = paperMargin; x < width - paperMargin; x += zigzagWidth) {
    context.lineTo(x + zigzagWidth / 2, bottom + zigzagWidth / 2);
    context.lineTo(x + zigzagWidth, bottom);
  }
  context.lineTo(width - paperMargin, paperMargin);
  context.lineTo(paperMargin, paperMargin);
  context.fillStyle = '#fdfcf7';
  context.fill();
}

function drawQrCode(context: SKRSContext2D, { data, width }: BarcodeSymbol, top: number): void {
  const size = RECEIPT.qrModuleSize;
  const left = (RECEIPT.width - width * size) / 2;
  context.fillStyle = '#262b36';
  data.forEach((brightness, index) => {
    if (brightness > 0) return;
    context.fillRect(
      left + (index % width) * size,
      top + Math.floor(index / width) * size,
      size,
      size,
    );
  });
}

async function drawTillReceipt(sample: SampleDocument): Promise<DrawnSample> {
  const { width, paperMargin, textMargin, qrModuleSize } = RECEIPT;
  const rows = listPrintedRows(sample);
  const qrPayload = createFiscalQrPayload(sample);
  const qrCode = qrPayload === null ? null : await createQrCode(qrPayload);
  const qrCodeTop = textMargin + sumBy(rows, getRowHeight) + 4 * qrModuleSize;
  const height = qrCodeTop + (qrCode?.height ?? 0) * qrModuleSize + textMargin;

  const canvas = createWhiteCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = selectColor(BACKGROUND_COLORS, sample);
  context.fillRect(0, 0, width, height);
  drawTornPaper(context, height - paperMargin);
  if (qrCode) drawQrCode(context, qrCode, qrCodeTop);
  const fieldBoxes = drawRows(context, rows, {
    left: textMargin,
    right: width - textMargin,
    top: textMargin,
    fontFamily: 'IBM Plex Mono',
    isCentered: true,
  });
  return { canvas, fieldBoxes };
}

function drawInvoice(sample: SampleDocument): DrawnSample {
  const { width, height, margin, bannerHeight } = INVOICE;
  const canvas = createWhiteCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = selectColor(BRAND_COLORS, sample);
  context.fillRect(0, 0, width, bannerHeight);
  const fieldBoxes = drawRows(context, listPrintedRows(sample), {
    left: margin,
    right: width - margin,
    top: margin + bannerHeight,
    fontFamily: 'Onest',
    isCentered: false,
  });
  return { canvas, fieldBoxes };
}

export async function drawSample(sample: SampleDocument): Promise<DrawnSample> {
  const { layout } = BUSINESS_TYPES[sample.businessType];
  return layout === 'invoice' ? drawInvoice(sample) : drawTillReceipt(sample);
}
