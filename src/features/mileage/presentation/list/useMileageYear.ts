import { useIsFocused } from '@react-navigation/native';
import maxBy from 'lodash/maxBy';
import { useState } from 'react';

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
  const records = useRecords(useServices().database.trips);
  const currentYear = useCurrentYear();
  const isFocused = useIsFocused();
  const [selectedYear, setSelectedYear] = useState(currentYear);

  const lastSavedTrip = maxBy(records, 'updatedAt');
  const [followedTrip, setFollowedTrip] = useState(lastSavedTrip);
  if (lastSavedTrip && lastSavedTrip !== followedTrip) {
    setFollowedTrip(lastSavedTrip);
    if (!isFocused) setSelectedYear(getYear(lastSavedTrip.date));
  }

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
