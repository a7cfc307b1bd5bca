import max from 'lodash/max';
import { z } from 'zod';

import type { CalendarDate } from '@/core/calendarDate';
import { TAX_COUNTRIES } from '@/core/records/fields';
import type { ExtractionInput } from '@/features/extraction/domain/extractReceiptFields';

const lineSchema = z.object({
  text: z.string(),
  confidence: z.number().min(0).max(1).default(1),
  box: z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() }),
});

const documentSchema = z.object({
  taxCountry: z.enum(TAX_COUNTRIES),
  pages: z.array(z.object({ lines: z.array(lineSchema) })),
  barcodes: z.array(z.string()).default([]),
});

/** Throws an error that names the invalid property if `inputLine` is no recognized document. */
export function parseInputLine(inputLine: string, today: CalendarDate): ExtractionInput {
  const result = documentSchema.safeParse(JSON.parse(inputLine));
  if (!result.success) throw new TypeError(z.prettifyError(result.error));

  const { taxCountry, pages, barcodes } = result.data;
  // QR codes belong to a page, so a document without text still needs one.
  const [firstPage = { lines: [] }, ...otherPages] = pages;
  return {
    taxCountry,
    today,
    eInvoice: null,
    pages: [firstPage, ...otherPages].map(({ lines }, pageIndex) => ({
      pageIndex,
      lines,
      width: max(lines.map(({ box }) => box.x + box.width)) ?? 0,
      height: max(lines.map(({ box }) => box.y + box.height)) ?? 0,
      barcodes: pageIndex === 0 ? barcodes : [],
    })),
  };
}
