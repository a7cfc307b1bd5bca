import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView } from 'react-native';

import { Column } from '@/components/layout/Column';
import { Chip } from '@/components/selection/Chip';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';
import { SPACING } from '@/infrastructure/theme/metrics';
import { useLayout } from '@/infrastructure/theme/useLayout';

import type { TripForm } from './useTripForm';
import { chooseRoute } from '../../domain/form/tripFormEdits';
import { formatRoute } from '../../domain/mileageLabels';
import { listActiveTrips, listRecentRoutes } from '../../domain/tripLists';

const MAX_CHIP_WIDTH = 280;

export function RecentRoutes({ form }: { form: TripForm }): ReactElement | null {
  const { database } = useServices();
  const { translate } = useLocalizer();
  const { screenMargin } = useLayout();
  const [trips] = useState(() => listRecentRoutes(listActiveTrips(database.trips.getRecords())));
  const enteredRoute = useWatch({ control: form.control, compute: formatRoute });
  if (trips.length === 0) return null;

  return (
    <ScrollView
      horizontal
      aria-label={translate('mileage.recentRoutes')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, marginHorizontal: -screenMargin }}
      contentContainerStyle={{
        gap: SPACING.cardGap,
        paddingHorizontal: screenMargin,
        paddingVertical: 4,
      }}
    >
      {trips.map((trip) => (
        <Column key={trip.id} style={{ maxWidth: MAX_CHIP_WIDTH }}>
          <Chip
            icon="history"
            label={formatRoute(trip)}
            isSelected={formatRoute(trip) === enteredRoute}
            onPress={() => form.editValues(chooseRoute(trip, trips))}
          />
        </Column>
      ))}
    </ScrollView>
  );
}
