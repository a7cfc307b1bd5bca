import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SelectField } from '@/components/forms/SelectField';
import { joinLabels } from '@/core/joinLabels';
import type { RecurringEntry } from '@/core/records/recurringEntry';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useToday } from '@/infrastructure/services/useToday';

import { formatEntryStatus } from '../domain/formatEntryStatus';

export function RecurringEntryLink({ entry }: { entry: RecurringEntry }): ReactElement {
  const navigation = useNavigation();
  const localizer = useLocalizer();
  const { translate } = localizer;
  const status = formatEntryStatus(entry, useToday(), localizer);

  return (
    <SelectField
      label={translate('recurring.repeat')}
      icon="repeat"
      value={joinLabels(translate(`recurring.intervals.${entry.interval}`), status)}
      trailingIcon="chevron-right"
      onPress={() => navigation.navigate('RecurringEntries')}
    />
  );
}
