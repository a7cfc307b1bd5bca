import { useState } from 'react';

import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import type { AddressResult } from '@/infrastructure/services/deviceServices';
import { useServices } from '@/infrastructure/services/useServices';

import type { TripForm } from './useTripForm';

export type AddressFieldName = 'from' | 'to';
export type LocationFailure = Exclude<AddressResult['kind'], 'found'>;

export interface CurrentAddress {
  fillField: (name: AddressFieldName) => void;
  pendingFieldName: AddressFieldName | null;
  failure: LocationFailure | null;
}

export function useCurrentAddress({ getValues, editValues }: TripForm): CurrentAddress {
  const { locationProvider } = useServices();
  const { translate } = useLocalizer();
  const [fieldName, setFieldName] = useState<AddressFieldName | null>(null);
  const [failure, setFailure] = useState<LocationFailure | null>(null);

  async function lookUpAddress(name: AddressFieldName): Promise<void> {
    setFieldName(name);
    const initialText = getValues()[name];
    const result = await locationProvider.getCurrentAddress();
    setFailure(result.kind === 'found' ? null : result.kind);
    // Text that was typed during the lookup takes precedence.
    if (result.kind === 'found' && getValues()[name] === initialText) {
      editValues((values) => ({ ...values, [name]: result.address }));
    }
  }

  const [fillField, isPending] = useAsyncAction(lookUpAddress, {
    errorMessage: translate('mileage.location.unavailable'),
  });
  return { fillField, pendingFieldName: isPending ? fieldName : null, failure };
}
