import type { RGB } from 'pdf-lib';

import type { PageFlow } from './createPageFlow';
import type { LinePosition } from './openPdfCanvas';
import { TEXT_STYLES, type TextStyle } from './reportStyles';

export const BLOCK_GAP = 12;
const NOTICE_PADDING = 8;
/** Keeps a heading on the same page as the start of its content. */
const MIN_SECTION_HEIGHT = 190;

/** Draws one line outside the flow. It shrinks to fit. */
export function drawLabel(
  flow: PageFlow,
  text: string | null,
  style: TextStyle,
  position: LinePosition,
): void {
  for (const line of flow.createLines(text, style)) flow.canvas.drawLine(line, position);
}

export function drawParagraph(flow: PageFlow, text: string | null, style: TextStyle): void {
  const { x, width } = flow.contentBox;
  for (const line of flow.createLines(text, style, width)) {
    flow.reserveSpace(style.lineHeight);
    flow.canvas.drawLine(line, { x, y: flow.y, width });
    flow.y += style.lineHeight;
  }
}

export function drawHeading(flow: PageFlow, title: string, subtitle: string | null = null): void {
  flow.y += BLOCK_GAP;
  flow.reserveSpace(MIN_SECTION_HEIGHT);
  drawParagraph(flow, title, TEXT_STYLES.heading);
  drawParagraph(flow, subtitle, TEXT_STYLES.secondary);
  flow.y += BLOCK_GAP / 2;
}

export function drawNotice(flow: PageFlow, text: string, fillColor: RGB): void {
  const { x, width } = flow.contentBox;
  const style = TEXT_STYLES.body;
  const textWidth = width - 2 * NOTICE_PADDING;
  const lines = flow.createLines(text, style, textWidth);
  const height = lines.length * style.lineHeight + 2 * NOTICE_PADDING;

  flow.reserveSpace(height);
  flow.canvas.fillBox({ x, y: flow.y, width, height }, fillColor);
  lines.forEach((line, index) => {
    const y = flow.y + NOTICE_PADDING + index * style.lineHeight;
    flow.canvas.drawLine(line, { x: x + NOTICE_PADDING, y, width: textWidth });
  });
  flow.y += height + BLOCK_GAP / 2;
}
