import type { z } from 'zod';

import type { Language } from '@/core/records/fields';
import { createTripFormContext } from '@test/factories/createTripFormContext';
import { createTrip } from '@test/factories/records';

import { createTripFormSchema, type TripValues } from './tripFormSchema';
import { createTripValues, type TripFormValues } from './tripFormValues';

function parseForm(
  changes: Partial<TripFormValues>,
  language: Language = 'en',
): z.ZodSafeParseResult<TripValues> {
  const context = createTripFormContext({ language });
  return createTripFormSchema(context).safeParse({
    ...createTripValues(createTrip(), context),
    ...changes,
  });
}

function getErrorCode(changes: Partial<TripFormValues>): string | undefined {
  return parseForm(changes).error?.issues[0]?.message;
}

describe('the distance', () => {
  it.each([
    ['en', '42,5', '42.5'],
    ['de', '42.5', '42.5'],
    ['en', '2,000', '2000'],
    ['de', '1.200', '1200'],
    ['en', ' 42 km ', '42'],
    ['ru', '1 200,5 км', '1200.5'],
  ] as const)('in %s reads %j as %s', (language, oneWayDistance, expectedDistance) => {
    expect(parseForm({ oneWayDistance }, language).data?.distance).toBe(expectedDistance);
  });

  it.each(['', '0', '-5', '2000.1', '2,400', 'far', '42 mi', '1e3'])(
    'refuses %j',
    (oneWayDistance) => {
      expect(getErrorCode({ oneWayDistance })).toBe('invalidDistance');
    },
  );

  it('is doubled for a round trip', () => {
    expect(parseForm({ oneWayDistance: '21.5', isRoundTrip: true }).data?.distance).toBe('43');
  });

  it('is limited for both legs together', () => {
    expect(getErrorCode({ oneWayDistance: '1001', isRoundTrip: true })).toBe('roundTripTooLong');
  });

  it('is unchanged when a round trip is saved again', () => {
    const values = createTripValues(
      createTrip({ distance: '85', isRoundTrip: true }),
      createTripFormContext(),
    );

    expect(parseForm(values).data?.distance).toBe('85');
  });
});

describe('the rate', () => {
  it.each([
    ['0,655', '0.655'],
    ['0,30 €', '0.3'],
    ['', '0'],
  ])('reads %j as %s', (ratePerUnit, expectedRate) => {
    expect(parseForm({ ratePerUnit }).data?.ratePerUnit).toBe(expectedRate);
  });

  it.each(['30', '-0.3', 'standard'])('refuses %j', (ratePerUnit) => {
    expect(getErrorCode({ ratePerUnit })).toBe('invalidRate');
  });
});

it('requires the property of a rental trip', () => {
  expect(getErrorCode({ area: 'rental', folderId: null })).toBe('propertyRequired');
});

it('refuses a purpose above 200 characters', () => {
  expect(getErrorCode({ purpose: 'x'.repeat(201) })).toBe('tooLong');
});
