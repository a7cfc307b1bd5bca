import type { ReactElement } from 'react';

import { FieldButton } from '@/components/forms/FieldButton';
import { FormInputField } from '@/components/forms/FormInputField';
import { Icon } from '@/components/icons/Icon';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import type { AddressFieldName, CurrentAddress } from './useCurrentAddress';
import type { TripForm } from './useTripForm';

const MARKERS = {
  from: { name: 'record-circle-outline', color: 'accentText' },
  to: { name: 'map-marker', color: 'primary' },
} as const;

interface AddressFieldProps {
  form: TripForm;
  name: AddressFieldName;
  currentAddress: CurrentAddress;
}

export function AddressField({ form, name, currentAddress }: AddressFieldProps): ReactElement {
  const { translate } = useLocalizer();

  return (
    <FormInputField
      isBorderless
      control={form.control}
      name={name}
      formatError={form.formatError}
      label={translate(`mileage.fields.${name}`)}
      placeholder={translate(`mileage.placeholders.${name}`)}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      leading={<Icon {...MARKERS[name]} />}
      trailing={
        <FieldButton
          icon="crosshairs-gps"
          color="accentText"
          label={translate(`mileage.location.${name}`)}
          isLoading={currentAddress.pendingFieldName === name}
          onPress={() => currentAddress.fillField(name)}
        />
      }
    />
  );
}
