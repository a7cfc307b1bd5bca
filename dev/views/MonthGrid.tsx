import { addDays } from 'date-fns/addDays';
import { startOfWeek } from 'date-fns/startOfWeek';
import range from 'lodash/range';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { AppText } from '@/components/text/AppText';
import { getLocalCalendarDate } from '@/core/calendarDate';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import type { DatePickerProps } from '@/infrastructure/services/deviceServices';

const DAYS_PER_WEEK = 7;
/** Every month gets six rows, so that the calendar keeps its height. */
const CELL_COUNT = 6 * DAYS_PER_WEEK;

type SelectionProps = Pick<DatePickerProps, 'value' | 'onSelect'>;

function DayButton({ day, value, onSelect }: SelectionProps & { day: Date }): ReactElement {
  const { formatDate } = useLocalizer();
  const date = getLocalCalendarDate(day);
  const isSelected = date === value;

  return (
    <Circle
      role="button"
      aria-label={formatDate(date)}
      aria-selected={isSelected}
      onPress={() => onSelect(date)}
      $isSelected={isSelected}
    >
      <AppText color={isSelected ? 'onPrimary' : 'text'} weight={isSelected ? 600 : 400}>
        {day.getDate()}
      </AppText>
    </Circle>
  );
}

export function MonthGrid({ month, ...selection }: SelectionProps & { month: Date }): ReactElement {
  const { dateLocaleTag } = useLocalizer();
  const firstDay = startOfWeek(month, { weekStartsOn: dateLocaleTag === 'en-US' ? 0 : 1 });
  const days = range(CELL_COUNT).map((index) => addDays(firstDay, index));

  return (
    <Grid>
      {days.slice(0, DAYS_PER_WEEK).map((day) => (
        <Cell key={day.getDay()}>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {day.toLocaleDateString(dateLocaleTag, { weekday: 'short' })}
          </AppText>
        </Cell>
      ))}
      {days.map((day) => (
        <Cell key={day.getTime()}>
          {day.getMonth() === month.getMonth() && <DayButton day={day} {...selection} />}
        </Cell>
      ))}
    </Grid>
  );
}

const Grid = styled.View`
  flex-flow: row wrap;
`;

const Cell = styled.View`
  width: 14.28%;
  height: 44px;
  align-items: center;
  justify-content: center;
`;

const Circle = styled.TouchableOpacity<{ $isSelected: boolean }>`
  width: 44px;
  height: 44px;
  align-items: center;
  justify-content: center;
  border-radius: 22px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primary' : 'transparent']};
`;
