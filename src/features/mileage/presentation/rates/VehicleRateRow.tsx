import { type ReactElement, useState } from 'react';

import { ListRow } from '@/components/lists/ListRow';
import { AmountText } from '@/components/text/AmountText';
import { joinLabels } from '@/core/joinLabels';
import type { Vehicle } from '@/core/records/trip';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useToday } from '@/infrastructure/services/useToday';

import { RateSheet } from './RateSheet';
import { useCustomRate } from './useCustomRate';
import { formatMileageRate } from '../../domain/mileageLabels';
import { useDefaultRate } from '../useDefaultRate';
import { VEHICLE_ICONS } from '../vehicleIcons';

/** Describes the user's own rate if it starts after today. */
function useUpcomingRateLabel(vehicle: Vehicle): string | null {
  const localizer = useLocalizer();
  const today = useToday();
  const { latestRate, units } = useCustomRate(vehicle);
  if (!latestRate || latestRate.startDate <= today) return null;

  return localizer.translate('mileage.rates.upcoming', {
    rate: formatMileageRate(latestRate.ratePerUnit, units, localizer),
    date: localizer.formatDate(latestRate.startDate),
  });
}

export function VehicleRateRow({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { translate } = useLocalizer();
  const { rate, label } = useDefaultRate(vehicle);
  const upcomingRateLabel = useUpcomingRateLabel(vehicle);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasRate = rate.source !== 'unknown';

  return (
    <>
      <ListRow
        hasChevron
        icon={VEHICLE_ICONS[vehicle]}
        title={translate(`mileage.vehicles.${vehicle}`)}
        subtitle={joinLabels(translate(`mileage.rates.sources.${rate.source}`), upcomingRateLabel)}
        value={hasRate ? undefined : label}
        trailing={hasRate && <AmountText>{label}</AmountText>}
        onPress={() => setIsSheetVisible(true)}
      />
      <RateSheet
        vehicle={vehicle}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
