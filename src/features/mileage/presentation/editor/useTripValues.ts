import { useWatch } from 'react-hook-form';

import type { TripForm } from './useTripForm';
import type { TripFormValues } from '../../domain/form/tripFormValues';

export function useTripValues({ control }: TripForm): TripFormValues {
  // useWatch types every field as optional, but each one has a default value.
  return useWatch({ control }) as TripFormValues;
}
