import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEventAsync, screen } from '@testing-library/react-native';

import type { RootStackRoutes } from '@/core/routes';
import { createTrip } from '@test/factories/records';
import { createFakeClock } from '@test/fakes/createFakeClock';
import type { FakeServices } from '@test/fakes/createFakeServices';
import { openTestServices, type SeedData, type TestServices } from '@test/support/openTestServices';
import { pressControl } from '@test/support/screens/pressControl';
import { renderComponent } from '@test/support/screens/renderComponent';

import { MileageRatesScreen } from './MileageRatesScreen';
import { MileageScreen } from './MileageScreen';
import { TripEditorScreen } from './TripEditorScreen';

const Stack = createNativeStackNavigator<RootStackRoutes>();

async function renderMileage(
  seedData?: SeedData,
  overrides?: Partial<FakeServices>,
): Promise<TestServices> {
  const services = await openTestServices(seedData, overrides);
  await renderComponent(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={MileageScreen} />
      <Stack.Screen name="TripEditor" component={TripEditorScreen} />
      <Stack.Screen name="MileageRates" component={MileageRatesScreen} />
    </Stack.Navigator>,
    { services },
  );
  return services;
}

async function openNewTrip(
  seedData?: SeedData,
  overrides?: Partial<FakeServices>,
): Promise<TestServices> {
  const services = await renderMileage(seedData, overrides);
  await pressControl('button', 'Add trip');
  return services;
}

async function enterText(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

describe('a new trip', () => {
  it('has the local date when the UTC date is a day later', async () => {
    await openNewTrip({}, { clock: createFakeClock(Date.parse('2026-12-31T18:30:00-08:00')) });

    expect(screen.getByRole('button', { name: 'Date, 31 Dec 2026' })).toBeOnTheScreen();
  });

  it('starts in the area of the latest trip', async () => {
    await openNewTrip({ trips: [createTrip({ area: 'private' })] });

    expect(screen.getByRole('radio', { name: 'Private' })).toBeChecked();
  });

  it('names the range of a refused distance', async () => {
    await openNewTrip();
    await enterText('Distance', '2,400');

    await pressControl('button', 'Save trip');

    expect(
      await screen.findByText('Enter a distance above 0 and up to 2,000 km.'),
    ).toBeOnTheScreen();
  });

  it('keeps its values after a failed write', async () => {
    const { keyValueStorage } = await openNewTrip();
    jest.spyOn(keyValueStorage, 'multiSet').mockRejectedValueOnce(new Error('Write failed'));
    await enterText('Distance', '42');

    await pressControl('button', 'Save trip');

    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('42');
  });

  it.each([
    ['RU', /No standard rate is known/],
    ['ES', /only a reference value/],
    ['US', /This is the rate for 2026/],
  ] as const)('explains the default rate of %s in 2027', async (taxCountry, expectedNotice) => {
    const clock = createFakeClock(new Date(2027, 0, 15).getTime());

    await openNewTrip({ taxSettings: { jurisdiction: { taxCountry, ruRegime: null } } }, { clock });

    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
  });

  it('fills an address from the current location', async () => {
    const { locationProvider } = await openNewTrip();
    jest
      .spyOn(locationProvider, 'getCurrentAddress')
      .mockResolvedValue({ kind: 'found', address: 'Werkhof, Köln' });

    await pressControl('button', 'Use current location as the destination');

    expect(screen.getByLabelText('To')).toHaveDisplayValue('Werkhof, Köln');
  });

  it.each([
    ['denied', /Location is off/],
    ['unavailable', /Couldn’t find your address/],
  ] as const)('asks for a typed address when the location is %s', async (kind, expectedNotice) => {
    await openNewTrip({}, { locationProvider: { getCurrentAddress: async () => ({ kind }) } });

    await pressControl('button', 'Use current location as the starting point');

    expect(await screen.findByText(expectedNotice)).toBeOnTheScreen();
  });
});

describe('a saved trip', () => {
  async function deleteOnlyTrip(): Promise<void> {
    await renderMileage({ trips: [createTrip()] });
    await pressControl('button', /Köln → Düsseldorf/);
    await pressControl('button', 'Delete trip');
    await pressControl('button', 'Delete trip');
  }

  it('is deleted after confirmation', async () => {
    await deleteOnlyTrip();

    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
  });

  it('returns with Undo', async () => {
    await deleteOnlyTrip();

    await pressControl('button', 'Undo');

    expect(await screen.findByText('Köln → Düsseldorf')).toBeOnTheScreen();
  });

  it('switches the list to the year of its repetition', async () => {
    await renderMileage({ trips: [createTrip({ date: '2025-03-01' })] });
    await pressControl('button', 'Tax year 2026');
    await pressControl('radio', '2025');
    await pressControl('button', /Köln → Düsseldorf/);

    await pressControl('button', 'Repeat today');
    await pressControl('button', 'Save trip');

    expect(await screen.findByText('Allowance in 2026')).toBeOnTheScreen();
  });
});

describe('the default rate', () => {
  async function saveCarRate(text: string): Promise<void> {
    await renderMileage({ trips: [createTrip()] });
    await pressControl('button', /Car rate/);
    await pressControl('button', /Car/);
    await enterText('Rate per km', text);
    await pressControl('button', 'Save');
  }

  it('can be changed', async () => {
    await saveCarRate('0,38');

    expect(await screen.findByText('€0.38 / km')).toBeOnTheScreen();
  });

  it('can be reset', async () => {
    await saveCarRate('0,38');
    await pressControl('button', /Your rate/);

    await pressControl('button', 'Reset to default');

    expect(await screen.findByText('€0.30 / km')).toBeOnTheScreen();
  });
});
