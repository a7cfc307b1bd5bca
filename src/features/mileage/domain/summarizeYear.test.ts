import { createTrip } from '@test/factories/records';

import { summarizeYear } from './summarizeYear';

it('keeps the totals of different currencies apart', () => {
  const trips = [
    createTrip({ currency: 'USD', distanceUnit: 'mi', allowance: 3192 }),
    createTrip(),
  ];

  expect(summarizeYear(trips)).toMatchObject({
    total: { allowance: 3192, currency: 'USD' },
    otherTotals: [{ allowance: 1260, currency: 'EUR' }],
  });
});

it('scales each month to the longest distance', () => {
  const trips = [
    createTrip({ date: '2026-03-05', distance: '100' }),
    createTrip({ date: '2026-01-05', distance: '25' }),
  ];

  expect(summarizeYear(trips)?.monthFractions).toEqual([0.25, 0, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
});
