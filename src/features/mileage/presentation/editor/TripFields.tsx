import type { ReactElement } from 'react';

import { FormInputField } from '@/components/forms/FormInputField';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { AreaFields } from './AreaFields';
import { DistanceAndDate } from './DistanceAndDate';
import { RateField } from './RateField';
import { RouteFields } from './RouteFields';
import type { TripForm } from './useTripForm';
import { VehiclePicker } from './VehiclePicker';

export function TripFields({ form }: { form: TripForm }): ReactElement {
  const { translate } = useLocalizer();

  return (
    <>
      <RouteFields form={form} />
      <DistanceAndDate form={form} />
      <FormInputField
        control={form.control}
        name="purpose"
        formatError={form.formatError}
        label={translate('mileage.fields.purpose')}
        placeholder={translate('mileage.placeholders.purpose')}
        returnKeyType="done"
      />
      <AreaFields form={form} />
      <VehiclePicker form={form} />
      <RateField form={form} />
    </>
  );
}
