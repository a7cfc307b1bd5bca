import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/lists/ListRow';
import { AppText } from '@/components/text/AppText';
import { SignedAmount } from '@/components/text/SignedAmount';
import type { RecurringEntry } from '@/core/records/recurringEntry';
import { applyDirectionSign } from '@/features/receipts/domain/signedAmounts';
import { findCategory } from '@/features/tax/domain/categories';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useToday } from '@/infrastructure/services/useToday';

import { formatEntryStatus } from '../domain/formatEntryStatus';

interface RecurringEntryRowProps {
  entry: RecurringEntry;
  onPress?: () => void;
}

export function RecurringEntryRow({ entry, onPress }: RecurringEntryRowProps): ReactElement {
  const localizer = useLocalizer();
  const today = useToday();
  const { merchant, category, area, grossAmount, direction, currency } = entry.template;

  return (
    <ListRow
      isTruncated
      icon={findCategory(category)?.icon ?? 'repeat'}
      tone={entry.endDate === null ? area : 'neutral'}
      title={merchant ?? localizer.translate('receipts.untitled')}
      subtitle={upperFirst(formatEntryStatus(entry, today, localizer))}
      trailing={
        <>
          <SignedAmount
            amount={applyDirectionSign(grossAmount ?? 0, direction)}
            currency={currency}
          />
          <AppText variant="caption" color="textSecondary">
            {localizer.translate(`recurring.intervals.${entry.interval}`)}
          </AppText>
        </>
      }
      onPress={onPress}
    />
  );
}
