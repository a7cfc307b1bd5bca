import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/lists/ListRow';
import { AmountText } from '@/components/text/AmountText';
import { AppText } from '@/components/text/AppText';
import { joinLabels } from '@/core/joinLabels';
import type { Trip } from '@/core/records/trip';
import { useFolder } from '@/features/folders/presentation/useFolder';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useLayout } from '@/infrastructure/theme/useLayout';

import { DateTile } from './DateTile';
import { formatDistance, formatRoute } from '../../domain/mileageLabels';

export function TripRow({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const localizer = useLocalizer();
  const { translate, formatDayAndMonth, formatMoney } = localizer;
  const { isStacked } = useLayout();
  const property = useFolder(trip.folderId);

  const title = formatRoute(trip) || trip.purpose || translate('mileage.trip');
  const areaLabel = property?.name ?? translate(`common.areas.${trip.area}`);
  const subtitle = joinLabels(
    isStacked ? formatDayAndMonth(trip.date) : null,
    trip.area === 'business' ? null : areaLabel,
    trip.purpose === title ? null : trip.purpose,
    trip.isRoundTrip ? translate('mileage.fields.isRoundTrip') : null,
  );

  return (
    <ListRow
      isTruncated
      leading={!isStacked && <DateTile date={trip.date} area={trip.area} />}
      title={title}
      subtitle={subtitle}
      trailing={
        <>
          <AmountText>{formatMoney(trip.allowance, trip.currency)}</AmountText>
          <AppText variant="caption" color="textSecondary">
            {formatDistance(trip, localizer)}
          </AppText>
        </>
      }
      onPress={() => navigation.navigate('TripEditor', { tripId: trip.id })}
    />
  );
}
