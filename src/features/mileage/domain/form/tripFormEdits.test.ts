import { createTripFormContext } from '@test/factories/createTripFormContext';
import { createTrip } from '@test/factories/records';

import { chooseArea, chooseDate, chooseRoute, chooseVehicle } from './tripFormEdits';
import { createBlankValues } from './tripFormValues';

const context = createTripFormContext({ taxCountry: 'US', propertyIds: ['property-id'] });
const values = createBlankValues('2026-12-18', 'car', context);

describe('chooseDate', () => {
  it('replaces a default rate with the default rate of that date', () => {
    expect(chooseDate('2023-05-01')(values, context).ratePerUnit).toBe('0.655');
  });

  it('keeps a typed rate', () => {
    expect(chooseDate('2023-05-01')({ ...values, ratePerUnit: '0.5' }, context).ratePerUnit).toBe(
      '0.5',
    );
  });
});

describe('chooseVehicle', () => {
  it('clears the rate for a vehicle without a default rate', () => {
    expect(chooseVehicle('bike')(values, context).ratePerUnit).toBe('');
  });

  it('applies no rate in USD per mile to a trip in EUR and kilometers', () => {
    const germanTripContext = { ...context, currency: 'EUR', distanceUnit: 'km' } as const;

    expect(
      chooseVehicle('car')({ ...values, vehicle: 'bike' }, germanTripContext).ratePerUnit,
    ).toBe('');
  });
});

describe('chooseArea', () => {
  it('preselects the only property', () => {
    expect(chooseArea('rental')(values, context).folderId).toBe('property-id');
  });

  it('clears the property outside the rental area', () => {
    expect(
      chooseArea('private')({ ...values, folderId: 'property-id' }, context).folderId,
    ).toBeNull();
  });
});

describe('chooseRoute', () => {
  const trip = createTrip({
    date: '2023-05-01',
    distanceUnit: 'mi',
    currency: 'USD',
    ratePerUnit: '0.655',
  });

  it('copies the route and its purpose', () => {
    expect(chooseRoute(trip, [trip])(values, context)).toMatchObject({
      from: 'Köln',
      to: 'Düsseldorf',
      oneWayDistance: '42',
      purpose: 'Client workshop',
    });
  });

  it('keeps the date and the rate of that date', () => {
    expect(chooseRoute(trip, [trip])(values, context)).toMatchObject({
      date: '2026-12-18',
      ratePerUnit: '0.76',
    });
  });

  it('copies the rate if the vehicle has no default rate', () => {
    expect(chooseRoute({ ...trip, vehicle: 'bike' }, [])(values, context).ratePerUnit).toBe(
      '0.655',
    );
  });

  it('keeps a typed purpose', () => {
    expect(chooseRoute(trip, [trip])({ ...values, purpose: 'Delivery' }, context).purpose).toBe(
      'Delivery',
    );
  });

  it('does not copy kilometers as miles', () => {
    expect(chooseRoute(createTrip(), [])(values, context).oneWayDistance).toBe('');
  });
});
