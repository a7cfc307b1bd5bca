import { createTrip } from '@test/factories/records';

import { sumTrips } from './sumTrips';

describe('sumTrips', () => {
  it('adds decimal distances exactly', () => {
    const trips = [createTrip({ distance: '0.1' }), createTrip({ distance: '0.2' })];

    expect(sumTrips(trips)).toMatchObject([{ distance: '0.3' }]);
  });

  it('keeps different units and currencies apart', () => {
    const usTrip = createTrip({
      distance: '123',
      distanceUnit: 'mi',
      allowance: 8057,
      currency: 'USD',
    });

    expect(sumTrips([createTrip(), usTrip, createTrip()])).toEqual([
      { distance: '84', distanceUnit: 'km', allowance: 2520, currency: 'EUR', tripCount: 2 },
      { distance: '123', distanceUnit: 'mi', allowance: 8057, currency: 'USD', tripCount: 1 },
    ]);
  });
});
