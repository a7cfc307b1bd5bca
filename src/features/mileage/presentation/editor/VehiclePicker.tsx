import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Icon } from '@/components/icons/Icon';
import { Column } from '@/components/layout/Column';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { SectionHeader } from '@/components/screen/SectionHeader';
import { OptionCard } from '@/components/selection/OptionCard';
import { AppText } from '@/components/text/AppText';
import { VEHICLES } from '@/core/records/trip';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import type { TripForm } from './useTripForm';
import { chooseVehicle } from '../../domain/form/tripFormEdits';
import { VEHICLE_ICONS } from '../vehicleIcons';

export function VehiclePicker({ form }: { form: TripForm }): ReactElement {
  const { translate } = useLocalizer();
  const selectedVehicle = useWatch({ control: form.control, name: 'vehicle' });

  const cards = VEHICLES.map((vehicle) => {
    const label = translate(`mileage.vehicles.${vehicle}`);
    const isSelected = vehicle === selectedVehicle;
    const color = isSelected ? 'text' : 'textSecondary';
    return (
      <OptionCard
        key={vehicle}
        label={label}
        isSelected={isSelected}
        onSelect={() => form.editValues(chooseVehicle(vehicle))}
      >
        <Column gap={2} align="center" style={{ marginHorizontal: -10 }}>
          <Icon name={VEHICLE_ICONS[vehicle]} size={26} color={color} />
          <AppText variant="label" weight={isSelected ? 600 : 500} color={color}>
            {label}
          </AppText>
        </Column>
      </OptionCard>
    );
  });

  return (
    <>
      <SectionHeader title={translate('mileage.fields.vehicle')} />
      <EqualColumns>{cards}</EqualColumns>
    </>
  );
}
