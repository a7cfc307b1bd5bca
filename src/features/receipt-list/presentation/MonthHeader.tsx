import type { ReactElement } from 'react';

import { SectionHeader } from '@/components/screen/SectionHeader';
import { getMonthIndex, getYear } from '@/core/calendarDate';
import { useTaxSettings } from '@/features/settings/presentation/useTaxSettings';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import type { MonthItem } from '../domain/groupByMonth';

export function MonthHeader({ month: { startDate, total } }: { month: MonthItem }): ReactElement {
  const { translate, formatMonth, formatSignedMoney } = useLocalizer();
  const { baseCurrency } = useTaxSettings();
  const title =
    startDate === null
      ? translate('receipts.noDate')
      : `${formatMonth(getMonthIndex(startDate), 'long')} ${getYear(startDate)}`;

  return (
    <SectionHeader
      isListItem
      title={title}
      detail={total === null ? undefined : formatSignedMoney(total, baseCurrency)}
    />
  );
}
