import { nativeLocationProvider } from './nativeLocationProvider';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  reverseGeocodeAsync: jest.fn(),
}));

const { getCurrentPositionAsync, requestForegroundPermissionsAsync, reverseGeocodeAsync } =
  jest.requireMock('expo-location');

jest.useFakeTimers();

beforeEach(() => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 50.94, longitude: 6.96 } });
});

it.each([
  [
    { formattedAddress: 'Marktweg 5, 50667 Köln', name: '5', city: 'Köln' },
    'Marktweg 5, 50667 Köln',
  ],
  [{ name: 'Marktweg 5', city: 'Köln' }, 'Marktweg 5, Köln'],
  [{ name: 'Köln', city: 'Köln' }, 'Köln'],
  [{ name: null, city: 'Köln' }, 'Köln'],
])('formats %j as "%s"', async (match, address) => {
  reverseGeocodeAsync.mockResolvedValue([match]);

  expect(await nativeLocationProvider.getCurrentAddress()).toEqual({ kind: 'found', address });
});

it('reports a denied permission', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativeLocationProvider.getCurrentAddress()).toEqual({ kind: 'denied' });
});

it('is unavailable where the geocoder has no address', async () => {
  reverseGeocodeAsync.mockResolvedValue([]);

  expect(await nativeLocationProvider.getCurrentAddress()).toEqual({ kind: 'unavailable' });
});

it('is unavailable without a position after 15 seconds', async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(jest.fn()));

  const result = nativeLocationProvider.getCurrentAddress();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual({ kind: 'unavailable' });
});
