import type { ReactElement } from 'react';

import { ListRowFrame } from '@/components/lists/ListRowFrame';
import { SectionHeader } from '@/components/screen/SectionHeader';
import { joinLabels } from '@/core/joinLabels';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { TripRow } from './TripRow';
import { formatTripTotal } from '../../domain/mileageLabels';
import type { TripListItem } from '../../domain/tripLists';

export function TripListEntry({ item }: { item: TripListItem }): ReactElement {
  const localizer = useLocalizer();

  return item.kind === 'month' ? (
    <SectionHeader
      isListItem
      title={localizer.formatMonth(item.monthIndex, 'long')}
      detail={joinLabels(...item.totals.map((total) => formatTripTotal(total, localizer)))}
    />
  ) : (
    <ListRowFrame isFirst={item.isFirst} isLast={item.isLast}>
      <TripRow trip={item.trip} />
    </ListRowFrame>
  );
}
