import { useNavigation } from '@react-navigation/native';
import difference from 'lodash/difference';
import { useEffect, useState } from 'react';

import { getYear } from '@/core/calendarDate';
import type { Trip } from '@/core/records/trip';
import { useCurrentYear } from '@/infrastructure/services/useCurrentYear';
import { useServices } from '@/infrastructure/services/useServices';
import { useRecords } from '@/infrastructure/storage/useRecords';

import { listActiveTrips, listTripYears } from '../../domain/tripLists';

interface MileageYear {
  year: number;
  years: number[];
  /** Latest first. */
  yearTrips: Trip[];
  hasAnyTrip: boolean;
  selectYear: (year: number) => void;
}

/** While the screen is covered, the selection follows a saved trip so that the list shows it. */
export function useMileageYear(): MileageYear {
  const navigation = useNavigation();
  const { database } = useServices();
  const records = useRecords(database.trips);
  const currentYear = useCurrentYear();
  const [selectedYear, setSelectedYear] = useState(currentYear);

  useEffect(
    () =>
      database.trips.store.subscribe((state, previousState) => {
        const [savedTrip] = difference(state.records, previousState.records);
        if (savedTrip && !navigation.isFocused()) setSelectedYear(getYear(savedTrip.date));
      }),
    [database, navigation],
  );

  const trips = listActiveTrips(records);
  const years = listTripYears(trips, currentYear);
  const year = years.includes(selectedYear) ? selectedYear : currentYear;
  return {
    year,
    years,
    yearTrips: trips.filter((trip) => getYear(trip.date) === year),
    hasAnyTrip: trips.length > 0,
    selectYear: setSelectedYear,
  };
}
