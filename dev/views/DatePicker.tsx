import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { type ReactElement, useState } from 'react';
import { styled } from 'styled-components/native';

import { IconButton } from '@/components/buttons/IconButton';
import { AppText } from '@/components/text/AppText';
import { convertToLocalDate } from '@/core/calendarDate';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import type { DatePickerProps } from '@/infrastructure/services/deviceServices';

import { MonthGrid } from './MonthGrid';

export function DatePicker({ value, onSelect }: DatePickerProps): ReactElement {
  const { formatMonth } = useLocalizer();
  const [month, setMonth] = useState(() => startOfMonth(convertToLocalDate(value)));

  return (
    <Calendar>
      <Header>
        <Title variant="heading" role="heading">
          {formatMonth(month.getMonth(), 'long')} {month.getFullYear()}
        </Title>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon="chevron-right"
          label="Next month"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Header>
      <MonthGrid month={month} value={value} onSelect={onSelect} />
    </Calendar>
  );
}

const Calendar = styled.View`
  width: 100%;
  max-width: 400px;
  align-self: center;
  gap: 8px;
`;

const Header = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  padding-left: 12px;
`;

const Title = styled(AppText)`
  flex: 1;
`;
