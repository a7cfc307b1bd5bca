import {
  BUSINESS_FOLDER,
  createBusinessReceipt,
  createFigureSource,
  PRIVATE_FOLDER,
  RENTAL_FOLDER,
} from '@test/factories/figures';
import { createFiledReceipt, createTrip } from '@test/factories/records';

import { findJustEndedYear, listDefaultFolderIds, listFolderOptions } from './exportSelection';

describe('listDefaultFolderIds', () => {
  it.each([
    ['receipt', { receipts: [createBusinessReceipt()] }],
    ['trip', { trips: [createTrip()] }],
  ])('omits private folders if there is a business %s', (_name, records) => {
    expect(listDefaultFolderIds(createFigureSource(records))).toEqual([
      BUSINESS_FOLDER.id,
      RENTAL_FOLDER.id,
    ]);
  });

  it('includes private folders if every record is private', () => {
    const source = createFigureSource({ receipts: [createFiledReceipt(PRIVATE_FOLDER)] });

    expect(listDefaultFolderIds(source)).toContain(PRIVATE_FOLDER.id);
  });
});

describe('listFolderOptions', () => {
  it('counts an excluded receipt, because it is exported too', () => {
    const source = createFigureSource({ receipts: [createBusinessReceipt({ grossAmount: null })] });

    const [option] = listFolderOptions(source, { type: 'year', year: 2026 });

    expect(option).toEqual({ folder: BUSINESS_FOLDER, receiptCount: 1 });
  });
});

describe('findJustEndedYear', () => {
  it.each([
    ['2027-01-31', 2026],
    ['2027-02-01', undefined],
    ['2026-01-15', undefined],
  ])('on %s, with receipts of 2026 only, returns %s', (today, expectedYear) => {
    const source = createFigureSource({
      receipts: [createBusinessReceipt({ date: '2026-01-10' })],
    });

    expect(findJustEndedYear(source, today)).toBe(expectedYear);
  });
});
