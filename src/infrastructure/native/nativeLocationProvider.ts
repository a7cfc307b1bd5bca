import {
  Accuracy,
  getCurrentPositionAsync,
  type LocationGeocodedAddress,
  requestForegroundPermissionsAsync,
  reverseGeocodeAsync,
} from 'expo-location';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import { applyTimeout } from '@/core/timeout';

import type { AddressResult, LocationProvider } from '../services/deviceServices';

const LOOKUP_TIMEOUT_MS = 15_000;

/** Only Android has `formattedAddress`. On iOS, `name` is the street and number in local order. */
function formatAddress({ formattedAddress, name, city }: LocationGeocodedAddress): string {
  return formattedAddress ?? uniq(compact([name, city])).join(', ');
}

async function lookUpAddress(): Promise<AddressResult> {
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
  const [match] = await reverseGeocodeAsync(coords);
  const address = match && formatAddress(match);
  return address ? { kind: 'found', address } : { kind: 'unavailable' };
}

export const nativeLocationProvider: LocationProvider = {
  async getCurrentAddress() {
    const permission = await requestForegroundPermissionsAsync();
    if (!permission.granted) return { kind: 'denied' };

    try {
      return await applyTimeout(lookUpAddress(), LOOKUP_TIMEOUT_MS);
    } catch {
      // Location services are off, there is no position fix, or the geocoder is offline.
      return { kind: 'unavailable' };
    }
  },
};
