import type { ReactElement } from 'react';

import { FormInputField } from '@/components/forms/FormInputField';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import type { TripForm } from './useTripForm';
import { useTripValues } from './useTripValues';
import { findAppliedDefaultRate } from '../../domain/form/tripFormValues';
import { RateNotice } from '../RateNotice';

export function RateField({ form }: { form: TripForm }): ReactElement {
  const { translate } = useLocalizer();
  const { currency, distanceUnit } = form.context;
  const defaultRate = findAppliedDefaultRate(useTripValues(form), form.context);

  return (
    <>
      <FormInputField
        control={form.control}
        name="ratePerUnit"
        formatError={form.formatError}
        label={translate('mileage.fields.rate', {
          unit: translate(`mileage.units.${distanceUnit}`),
        })}
        placeholder={translate('mileage.noRate')}
        suffix={currency}
        inputMode="decimal"
      />
      {defaultRate && <RateNotice rate={defaultRate} />}
    </>
  );
}
