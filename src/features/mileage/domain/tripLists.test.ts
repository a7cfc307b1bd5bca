import { createTrip } from '@test/factories/records';

import { groupTripsByMonth, listActiveTrips, listRecentRoutes } from './tripLists';

it('groups trips by month with the latest month first', () => {
  const trips = ['2026-03-02', '2026-12-01', '2026-03-20'].map((date) => createTrip({ date }));

  expect(groupTripsByMonth(listActiveTrips(trips))).toMatchObject([
    { monthIndex: 11, totals: [{ distance: '42', allowance: 1260 }] },
    { trip: { date: '2026-12-01' } },
    { monthIndex: 2, totals: [{ distance: '84', allowance: 2520 }] },
    { trip: { date: '2026-03-20' } },
    { trip: { date: '2026-03-02' } },
  ]);
});

it('offers each route once, with its latest trip', () => {
  const trips = [
    createTrip({ to: 'Bonn', distance: '31' }),
    createTrip({ to: 'bonn', distance: '30' }),
  ];

  expect(listRecentRoutes(trips)).toMatchObject([{ distance: '31' }]);
});

it('offers no route for a trip without addresses', () => {
  expect(listRecentRoutes([createTrip({ from: '', to: '' })])).toEqual([]);
});
