import type { FigureScope } from '@/core/figureQuery';
import type { Receipt } from '@/core/records/receipt';
import type { FigureSource } from '@/features/summary/domain/figureSource';

import { createFiledReceipt, createFolder, createTaxSettings } from './records';

export const BUSINESS_FOLDER = createFolder({ area: 'business' });
export const PRIVATE_FOLDER = createFolder({ name: 'Household', area: 'private' });
export const RENTAL_FOLDER = createFolder({ name: 'Lindenweg 12', area: 'rental' });

/** Returns a filed business expense of 119.00 EUR that contains 19.00 EUR of VAT. */
export function createBusinessReceipt(overrides: Partial<Receipt> = {}): Receipt {
  return createFiledReceipt(BUSINESS_FOLDER, {
    grossAmount: 11900,
    vatLines: [{ vatRate: '19', grossAmount: 11900, vatAmount: 1900 }],
    ...overrides,
  });
}

export function createFigureSource(overrides: Partial<FigureSource> = {}): FigureSource {
  return {
    receipts: [],
    trips: [],
    folders: [BUSINESS_FOLDER, PRIVATE_FOLDER, RENTAL_FOLDER],
    taxSettings: createTaxSettings(),
    ...overrides,
  };
}

/** Returns the scope of all areas in 2026. */
export function createFigureScope(overrides: Partial<FigureScope> = {}): FigureScope {
  return { period: { type: 'year', year: 2026 }, area: 'overall', ...overrides };
}
