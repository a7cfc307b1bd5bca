import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'styled-components/native';

import { convertToLocalDate, getLocalCalendarDate } from '@/core/calendarDate';

import { useLocalizer } from '../localization/useLocalizer';
import type { DatePickerProps } from '../services/deviceServices';

export function DatePicker({ value, onSelect, onCancel }: DatePickerProps): ReactElement {
  const { dateLocaleTag } = useLocalizer();
  const { colors, colorScheme } = useTheme();

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={convertToLocalDate(value)}
      locale={dateLocaleTag}
      themeVariant={colorScheme}
      accentColor={colors.primary}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, date) => onSelect(getLocalCalendarDate(date))}
      onDismiss={onCancel}
    />
  );
}
