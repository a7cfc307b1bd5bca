import { createTripFormContext } from '@test/factories/createTripFormContext';
import { createTrip } from '@test/factories/records';
import { openTestServices, reopenTestServices } from '@test/support/openTestServices';

import { saveTrip } from './saveTrip';
import { createTripFormSchema } from '../domain/form/tripFormSchema';
import { createTripValues } from '../domain/form/tripFormValues';

const trip = createTrip({
  distance: '123',
  distanceUnit: 'mi',
  currency: 'USD',
  ratePerUnit: '0.655',
});

it('stores the allowance rounded half up', async () => {
  const services = await openTestServices();

  await saveTrip(services, trip.id, trip);

  const { database } = await reopenTestServices(services);
  expect(database.trips.getRecord(trip.id)?.allowance).toBe(8057);
});

it('keeps the stored rate of an edited trip after the default rate has changed', async () => {
  const context = createTripFormContext({
    taxCountry: 'US',
    mileageRates: [
      { taxCountry: 'US', vehicle: 'car', startDate: '2020-01-01', ratePerUnit: '0.9' },
    ],
  });
  const services = await openTestServices({ trips: [trip], taxSettings: context.taxSettings });

  await saveTrip(
    services,
    trip.id,
    createTripFormSchema(context).parse(createTripValues(trip, context)),
  );

  expect(services.database.trips.getRecords()).toMatchObject([
    { distance: '123', distanceUnit: 'mi', allowance: 8057 },
  ]);
});

it('restores a trip that was deleted while it was being edited', async () => {
  const services = await openTestServices({ trips: [{ ...trip, deletedAt: 1 }] });

  await saveTrip(services, trip.id, trip);

  expect(services.database.trips.getRecord(trip.id)?.deletedAt).toBeNull();
});
