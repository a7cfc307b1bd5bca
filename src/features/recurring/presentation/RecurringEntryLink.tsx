import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SelectField } from '@/components/forms/SelectField';
import type { RecurringEntry } from '@/core/records/recurringEntry';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { useScheduleLabel } from './useScheduleLabel';

export function RecurringEntryLink({ entry }: { entry: RecurringEntry }): ReactElement {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const scheduleLabel = useScheduleLabel(entry);

  return (
    <SelectField
      label={translate('recurring.repeat')}
      icon="repeat"
      value={scheduleLabel}
      trailingIcon="chevron-right"
      onPress={() => navigation.navigate('RecurringEntries')}
    />
  );
}
