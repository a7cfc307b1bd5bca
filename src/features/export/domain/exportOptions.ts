import type { Period } from '@/core/figureQuery';

import type { CsvDialect } from './csv/csvDialects';

export const EXPORT_FORMATS = ['zip', 'pdf'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

/** A PDF is built in memory, so its images are limited. */
export const MAX_IMAGE_RECEIPT_COUNT = 250;
export const MAX_PAGES_PER_RECEIPT = 10;
export const MAX_IMAGE_BYTE_COUNT = 80_000_000;

export interface ExportOptions {
  format: ExportFormat;
  period: Period;
  folderIds: readonly string[];
  /** Applies to the ZIP archive. */
  csvDialect: CsvDialect;
  /** Applies to the PDF report. */
  hasImages: boolean;
}

/** Returns `Bonfolio-2026.zip` or `Bonfolio-2026-Q2.pdf`. */
export function getExportFileName({ format, period }: ExportOptions): string {
  const quarterSuffix = period.type === 'quarter' ? `-Q${period.quarter}` : '';
  return `Bonfolio-${period.year}${quarterSuffix}.${format}`;
}
