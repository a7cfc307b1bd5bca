import type { FigureScope } from '@/core/figureQuery';
import type { Trip } from '@/core/records/trip';
import {
  BUSINESS_FOLDER,
  createFigureScope,
  createFigureSource,
  RENTAL_FOLDER,
} from '@test/factories/figures';
import { createTrip } from '@test/factories/records';

import { calculateTotals } from './calculateTotals';
import type { MileageTotals } from './sumMileage';

const BUSINESS_TRIP = createTrip();
const RENTAL_TRIP = createTrip({ area: 'rental', folderId: RENTAL_FOLDER.id, allowance: 300 });

function calculateMileage(trips: Trip[], scope: Partial<FigureScope> = {}): MileageTotals {
  return calculateTotals(createFigureSource({ trips }), createFigureScope(scope)).mileage;
}

describe('mileage totals', () => {
  it('sum distance and allowance', () => {
    expect(calculateMileage([createTrip(), createTrip()]).totals).toMatchObject([
      { distance: '84', allowance: 2520 },
    ]);
  });

  it.each<Partial<Trip>>([{ deletedAt: 1 }, { date: '2025-12-31' }, { area: 'private' }])(
    'omit a trip with %j from the business year',
    (overrides) => {
      expect(calculateMileage([createTrip(overrides)], { area: 'business' }).totals).toEqual([]);
    },
  );

  it('give the allowance per rental folder', () => {
    const { rentalFolders } = calculateMileage([BUSINESS_TRIP, RENTAL_TRIP]);

    expect([...rentalFolders]).toMatchObject([[RENTAL_FOLDER.id, [{ allowance: 300 }]]]);
  });

  it.each([BUSINESS_FOLDER, RENTAL_FOLDER])('follow a chosen $area folder', (folder) => {
    const { trips } = calculateMileage([BUSINESS_TRIP, RENTAL_TRIP], { folderIds: [folder.id] });

    expect(trips).toMatchObject([{ area: folder.area }]);
  });
});
