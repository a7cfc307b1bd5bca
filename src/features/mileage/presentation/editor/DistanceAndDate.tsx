import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { DateField } from '@/components/forms/DateField';
import { FormInputField } from '@/components/forms/FormInputField';
import { PairedFieldError } from '@/components/forms/PairedFieldError';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { ListGroup } from '@/components/lists/ListGroup';
import { SelectionRow } from '@/components/selection/SelectionRow';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import type { TripForm } from './useTripForm';
import { chooseDate } from '../../domain/form/tripFormEdits';

export function DistanceAndDate({ form }: { form: TripForm }): ReactElement {
  const { control, context, editValues, formatError } = form;
  const { translate } = useLocalizer();
  const [date, isRoundTrip] = useWatch({ control, name: ['date', 'isRoundTrip'] });

  return (
    <>
      <EqualColumns>
        <FormInputField
          isPaired
          control={control}
          name="oneWayDistance"
          formatError={formatError}
          label={translate(`mileage.fields.${isRoundTrip ? 'oneWayDistance' : 'distance'}`)}
          placeholder="0"
          suffix={translate(`mileage.units.${context.distanceUnit}`)}
          inputMode="decimal"
        />
        <DateField
          label={translate('mileage.fields.date')}
          value={date}
          onChange={(nextDate) => editValues(chooseDate(nextDate))}
        />
      </EqualColumns>
      <PairedFieldError control={control} name="oneWayDistance" formatError={formatError} />
      <ListGroup>
        <SelectionRow
          role="switch"
          icon="swap-horizontal"
          title={translate('mileage.fields.isRoundTrip')}
          isChecked={isRoundTrip}
          onChange={(isChecked) => editValues((values) => ({ ...values, isRoundTrip: isChecked }))}
        />
      </ListGroup>
    </>
  );
}
