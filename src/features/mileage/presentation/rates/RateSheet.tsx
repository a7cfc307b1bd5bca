import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { ActionButton } from '@/components/buttons/ActionButton';
import { DateField } from '@/components/forms/DateField';
import { FormInputField } from '@/components/forms/FormInputField';
import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { useSheetForm } from '@/components/forms/useSheetForm';
import { ModalSheet, type SheetVisibilityProps } from '@/components/sheets/ModalSheet';
import type { Vehicle } from '@/core/records/trip';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useCurrentYear } from '@/infrastructure/services/useCurrentYear';

import { useCustomRate } from './useCustomRate';
import { formatRateInput } from '../../domain/allowance';
import { createRateFormSchema, suggestStartDate } from '../../domain/customRates';
import { formatTripError } from '../../domain/form/formatTripError';
import { useDefaultRate } from '../useDefaultRate';

export function RateSheet({
  vehicle,
  isVisible,
  onClose,
}: SheetVisibilityProps & { vehicle: Vehicle }): ReactElement {
  const localizer = useLocalizer();
  const { translate } = localizer;
  const currentYear = useCurrentYear();
  const { rate } = useDefaultRate(vehicle);
  const { latestRate, units, saveRate, resetRate } = useCustomRate(vehicle);
  const [startReset, isResetting] = useAsyncAction(() => resetRate().then(onClose));
  const { control, isSaving, submitForm, requestClose, discardSheet } = useSheetForm({
    isVisible,
    onClose,
    defaultValues: {
      ratePerUnit: formatRateInput((latestRate ?? rate).ratePerUnit, localizer),
      startDate: suggestStartDate(latestRate, currentYear),
    },
    resolver: zodResolver(createRateFormSchema(units.currency)),
    saveValues: saveRate,
  });

  const footer = (
    <>
      <ActionButton label={translate('common.save')} isLoading={isSaving} onPress={submitForm} />
      {latestRate && (
        <ActionButton
          variant="text"
          label={translate('mileage.rates.reset')}
          isLoading={isResetting}
          onPress={startReset}
        />
      )}
    </>
  );

  return (
    <>
      <ModalSheet
        isVisible={isVisible}
        onClose={requestClose}
        title={translate(`mileage.vehicles.${vehicle}`)}
        footer={footer}
      >
        <FormInputField
          control={control}
          name="ratePerUnit"
          formatError={(errorCode) => formatTripError(errorCode, units, localizer)}
          label={translate('mileage.fields.rate', {
            unit: translate(`mileage.units.${units.distanceUnit}`),
          })}
          placeholder={formatRateInput('0', localizer)}
          suffix={units.currency}
          inputMode="decimal"
        />
        <Controller
          control={control}
          name="startDate"
          render={({ field }) => (
            <DateField
              label={translate('mileage.rates.startDate')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </ModalSheet>
      {discardSheet}
    </>
  );
}
