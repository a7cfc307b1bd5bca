import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { type CalendarDate, getLocalCalendarDate } from '@/core/calendarDate';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';

import { SelectField, type SelectFieldProps } from './SelectField';
import { LinkButton } from '../buttons/LinkButton';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { DateSheet } from '../sheets/DateSheet';

interface DateFieldProps extends Omit<SelectFieldProps, 'value' | 'onPress'> {
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  onOpen?: () => void;
  /** Offers to remove the value of an optional field. */
  onClear?: () => void;
}

export function DateField({
  value,
  onChange,
  onOpen,
  onClear,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DatePicker, clock } = useServices();
  const { translate, formatDate } = useLocalizer();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [today] = useState(() => getLocalCalendarDate(clock.getTimestamp()));
  const pickerDate = value ?? today;
  const hasMarker = fieldProps.isLowConfidence || fieldProps.exactSource;

  function openPicker(): void {
    setIsPickerOpen(true);
    onOpen?.();
  }

  function closePicker(): void {
    setIsPickerOpen(false);
  }

  function confirmDate(date: CalendarDate): void {
    closePicker();
    onChange(date);
  }

  return (
    <Column>
      <SelectField
        placeholder={translate('common.chooseDate')}
        trailingIcon={hasMarker ? null : 'calendar-blank-outline'}
        {...fieldProps}
        value={value && formatDate(value)}
        onPress={openPicker}
      />
      {onClear && value !== null && (
        <Row>
          <LinkButton
            variant="label"
            icon="close"
            label={translate('common.clearDate')}
            onPress={onClear}
          />
        </Row>
      )}
      {Platform.OS === 'android' ? (
        isPickerOpen && (
          <DatePicker value={pickerDate} onSelect={confirmDate} onCancel={closePicker} />
        )
      ) : (
        <DateSheet
          title={fieldProps.label}
          isVisible={isPickerOpen}
          date={pickerDate}
          onChange={onChange}
          onConfirm={confirmDate}
          onClose={closePicker}
        />
      )}
    </Column>
  );
}
