import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm, type UseFormHandleSubmit } from 'react-hook-form';

import type { Trip } from '@/core/records/trip';
import { listAreaFolders } from '@/features/folders/domain/folderSections';
import { useTaxSettings } from '@/features/settings/presentation/useTaxSettings';
import { COUNTRY_PROFILES } from '@/features/tax/domain/countryProfiles';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';
import { useToday } from '@/infrastructure/services/useToday';
import { useRecords } from '@/infrastructure/storage/useRecords';

import { createNewTripValues } from '../../domain/form/createNewTripValues';
import { formatTripError } from '../../domain/form/formatTripError';
import type { TripEdit } from '../../domain/form/tripFormEdits';
import { createTripFormSchema, type TripValues } from '../../domain/form/tripFormSchema';
import {
  createTripValues,
  type TripFormContext,
  type TripFormValues,
} from '../../domain/form/tripFormValues';

export interface TripForm {
  control: Control<TripFormValues, unknown, TripValues>;
  context: TripFormContext;
  handleSubmit: UseFormHandleSubmit<TripFormValues, TripValues>;
  getValues: () => TripFormValues;
  editValues: (edit: TripEdit) => void;
  formatError: (errorCode: string) => string;
}

/** Edits `openedTrip`, or a new trip that starts blank or from the trip with `templateTripId`. */
export function useTripForm(openedTrip: Trip | null, templateTripId?: string): TripForm {
  const { database } = useServices();
  const localizer = useLocalizer();
  const taxSettings = useTaxSettings();
  const today = useToday();
  const properties = listAreaFolders(useRecords(database.folders), 'rental');
  const { currency, distanceUnit } =
    openedTrip ?? COUNTRY_PROFILES[taxSettings.jurisdiction.taxCountry];
  const context: TripFormContext = {
    currency,
    distanceUnit,
    taxSettings,
    notation: localizer,
    propertyIds: properties.map((folder) => folder.id),
  };

  const [defaultValues] = useState(() =>
    openedTrip
      ? createTripValues(openedTrip, context)
      : createNewTripValues(database.trips.getRecords(), { date: today, templateTripId }, context),
  );
  const { control, handleSubmit, getValues, getFieldState, setValue, trigger } = useForm({
    defaultValues,
    resolver: zodResolver(createTripFormSchema(context)),
  });

  function editValues(edit: TripEdit): void {
    const editedValues = edit(getValues(), context);
    const names = Object.keys(editedValues) as (keyof TripFormValues)[];
    for (const name of names) setValue(name, editedValues[name], { shouldDirty: true });
    if (names.some((name) => getFieldState(name).invalid)) void trigger();
  }

  return {
    control,
    context,
    handleSubmit,
    getValues,
    editValues,
    formatError: (errorCode) => formatTripError(errorCode, context, localizer),
  };
}
