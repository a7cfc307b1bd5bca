import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText } from '@/components/text/AppText';
import { type CalendarDate, convertToLocalDate } from '@/core/calendarDate';
import type { Area } from '@/core/records/fields';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import type { ColorName } from '@/infrastructure/theme/colors';
import { RADIUS } from '@/infrastructure/theme/metrics';

/** Business trips are the usual case, so only the other areas are tinted. */
export function DateTile({ date, area }: { date: CalendarDate; area: Area }): ReactElement {
  const { formatWeekday } = useLocalizer();
  const isTinted = area !== 'business';

  return (
    <Tile $color={isTinted ? `${area}Tint` : 'surfaceMuted'}>
      <AppText weight={600} color={isTinted ? `${area}Text` : 'text'} style={{ marginBottom: -3 }}>
        {convertToLocalDate(date).getDate()}
      </AppText>
      <AppText variant="fieldLabel" color={isTinted ? `${area}Text` : 'textSecondary'}>
        {formatWeekday(date)}
      </AppText>
    </Tile>
  );
}

const Tile = styled.View<{ $color: ColorName }>`
  min-width: 40px;
  align-items: center;
  padding: 4px;
  border-radius: ${RADIUS.control}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
