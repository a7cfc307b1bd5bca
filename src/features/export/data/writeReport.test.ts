import times from 'lodash/times';

import type { Receipt } from '@/core/records/receipt';
import {
  BUSINESS_FOLDER,
  createBusinessReceipt,
  PRIVATE_FOLDER,
  RENTAL_FOLDER,
} from '@test/factories/figures';
import { createFiledReceipt, createTrip } from '@test/factories/records';
import { corruptPartition } from '@test/faults/corruptStorage';
import { openExportServices } from '@test/support/export/openExportServices';
import { readPdfPages } from '@test/support/export/readPdf';
import { runExport } from '@test/support/export/runExport';

async function exportPages(receipts: Receipt[]): Promise<string[]> {
  const services = await openExportServices({ receipts, trips: [createTrip()] });
  const folderIds = [BUSINESS_FOLDER.id, RENTAL_FOLDER.id];
  return readPdfPages((await runExport(services, { format: 'pdf', folderIds })).bytes);
}

describe('an English report for Germany', () => {
  let text: string;

  beforeAll(async () => {
    const pages = await exportPages([
      createBusinessReceipt({ merchant: 'Muñoz, Lange Straße' }),
      createBusinessReceipt({ merchant: 'Аптека №7', note: '500 ₽', currency: 'RUB' }),
      createFiledReceipt(RENTAL_FOLDER, {
        merchant: '茶 Cafe\u0301 🍵',
        direction: 'income',
        grossAmount: 78000,
      }),
      createFiledReceipt(PRIVATE_FOLDER, { merchant: 'Praxis Lindner' }),
    ]);
    text = pages.join('\n');
  });

  it.each(['Аптека №7', '500 ₽', 'Muñoz, Lange Straße'])('keeps the text %s', (expectedText) => {
    expect(text).toContain(expectedText);
  });

  it('writes the code point of a character that the font lacks', () => {
    expect(text).toContain('[U+8336] Café [U+1F375]');
  });

  it('explains the code points', () => {
    expect(text).toContain('stands for a character that this font lacks');
  });

  it('gives the profit under its native term', () => {
    expect(text).toContain('Profit / loss, without VAT · Gewinn / Verlust\n−€100.00');
  });

  it('adds the areas up', () => {
    expect(text).toContain('Total €780.00 €119.00 €661.00');
  });

  it('contains the disclaimer', () => {
    expect(text).toContain('Bonfolio does not give tax advice');
  });

  it('lists an excluded receipt with its reason', () => {
    expect(text).toMatch(/Аптека №7 Not counted: exchange rate missing/);
  });

  it('lists the trips', () => {
    expect(text).toContain('2026-08-16 Köln → Düsseldorf 42 km €0.30 €12.60');
  });

  it('contains nothing from an unselected folder', () => {
    expect(text).not.toMatch(/Praxis Lindner|Household/);
  });
});

describe('a receipt table of several pages', () => {
  let tablePages: string[];

  beforeAll(async () => {
    const pages = await exportPages(
      times(60, (index) => createBusinessReceipt({ merchant: `Shop #${index}` })),
    );
    tablePages = pages.filter((page) => page.includes('Shop #'));
  });

  it('has a row for every receipt', () => {
    expect(new Set(tablePages.join().match(/Shop #\d+/g)).size).toBe(60);
  });

  it('repeats the header on each page', () => {
    expect(tablePages.map((page) => page.includes('No. Date Merchant or client'))).toEqual([
      true,
      true,
      true,
    ]);
  });
});

it('continues a row that is taller than a page', async () => {
  const pages = await exportPages([
    createBusinessReceipt({ note: `${'WWWWWWWWWWWW '.repeat(150)}end` }),
  ]);

  expect(pages.join().match(/W{12}/g)).toHaveLength(150);
});

it.each([
  ['receipts/aa', true],
  ['trips/aa', true],
  ['fxRates/2026-08', false],
])('with %s unreadable, states that it is incomplete: %s', async (partitionKey, isIncomplete) => {
  const services = await corruptPartition(await openExportServices(), partitionKey);

  const [firstPage] = await readPdfPages((await runExport(services, { format: 'pdf' })).bytes);

  expect(firstPage?.includes('This export is incomplete')).toBe(isIncomplete);
});
