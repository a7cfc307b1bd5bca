import type { CalendarDate } from '@/core/calendarDate';
import type { Vehicle } from '@/core/records/trip';
import { useTaxSettings } from '@/features/settings/presentation/useTaxSettings';
import { COUNTRY_PROFILES } from '@/features/tax/domain/countryProfiles';
import { getMileageRate, type MileageRate } from '@/features/tax/domain/mileageRates';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useToday } from '@/infrastructure/services/useToday';

import { formatMileageRate } from '../domain/mileageLabels';

/** Returns the rate of a new trip on `date`, which defaults to today. */
export function useDefaultRate(
  vehicle: Vehicle,
  date?: CalendarDate,
): { rate: MileageRate; label: string } {
  const localizer = useLocalizer();
  const today = useToday();
  const { jurisdiction, mileageRates } = useTaxSettings();
  const { taxCountry } = jurisdiction;
  const rate = getMileageRate({ taxCountry, vehicle, date: date ?? today }, mileageRates);
  return {
    rate,
    label: formatMileageRate(rate.ratePerUnit, COUNTRY_PROFILES[taxCountry], localizer),
  };
}
