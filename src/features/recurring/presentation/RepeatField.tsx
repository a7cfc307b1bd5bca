import { type ReactElement, useState } from 'react';

import { SelectField } from '@/components/forms/SelectField';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import type { CalendarDate } from '@/core/calendarDate';
import { RECURRENCE_INTERVALS, type RecurrenceInterval } from '@/core/records/recurringEntry';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';
import { useRecord } from '@/infrastructure/storage/useRecords';

import { RecurringEntryLink } from './RecurringEntryLink';
import { SchedulePreview } from './SchedulePreview';

interface RepeatFieldProps {
  /** If the receipt already belongs to a recurring entry, the field links to that entry instead. */
  recurringEntryId: string | null;
  startDate: CalendarDate | null;
  value: RecurrenceInterval | null;
  errorMessage?: string;
  onChange: (interval: RecurrenceInterval | null) => void;
}

export function RepeatField({
  recurringEntryId,
  startDate,
  value,
  errorMessage,
  onChange,
}: RepeatFieldProps): ReactElement {
  const { translate } = useLocalizer();
  const entry = useRecord(useServices().database.recurringEntries, recurringEntryId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function formatInterval(interval: RecurrenceInterval | null): string {
    return translate(`recurring.intervals.${interval ?? 'never'}`);
  }

  if (entry) return <RecurringEntryLink entry={entry} />;
  return (
    <>
      <SelectField
        label={translate('recurring.repeat')}
        icon="repeat"
        tone={value === null ? 'neutral' : 'accent'}
        value={value && formatInterval(value)}
        placeholder={formatInterval(null)}
        errorMessage={errorMessage}
        onPress={() => setIsSheetVisible(true)}
      />
      {value !== null && startDate !== null && (
        <SchedulePreview schedule={{ interval: value, startDate }} />
      )}
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={translate('recurring.repeat')}
        subtitle={translate('recurring.repeatHint')}
        options={[null, ...RECURRENCE_INTERVALS].map((interval) => ({
          value: interval,
          label: formatInterval(interval),
        }))}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
