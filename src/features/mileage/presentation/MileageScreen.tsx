import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/buttons/ActionButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Column } from '@/components/layout/Column';
import { LargeScreenHeader } from '@/components/screen/LargeScreenHeader';
import { ListScreen } from '@/components/screen/ListScreen';
import { YearPicker } from '@/components/selection/YearPicker';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { TripListEntry } from './list/TripListEntry';
import { useMileageYear } from './list/useMileageYear';
import { YearCard } from './list/YearCard';
import { groupTripsByMonth } from '../domain/tripLists';

export function MileageScreen(): ReactElement {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const { year, years, yearTrips, hasAnyTrip, selectYear } = useMileageYear();
  const addAction = {
    label: translate('mileage.addTrip'),
    onPress: () => navigation.navigate('TripEditor', {}),
  };

  return (
    <ListScreen
      header={
        <LargeScreenHeader
          title={translate('navigation.tabs.Mileage')}
          actions={<YearPicker year={year} years={years} onChange={selectYear} />}
        />
      }
      ListHeaderComponent={
        <Column gap={10}>
          <YearCard year={year} yearTrips={yearTrips} />
          <ActionButton variant="secondary" icon="plus" {...addAction} />
        </Column>
      }
      emptyState={
        <EmptyState
          illustration="trips"
          title={translate(`mileage.empty.${hasAnyTrip ? 'yearTitle' : 'title'}`, { year })}
          message={translate('mileage.empty.message')}
        >
          <ActionButton icon="plus" {...addAction} />
        </EmptyState>
      }
      data={groupTripsByMonth(yearTrips)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={({ item }) => <TripListEntry item={item} />}
    />
  );
}
