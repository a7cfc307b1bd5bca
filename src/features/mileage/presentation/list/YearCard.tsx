import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { TotalCard } from '@/components/cards/TotalCard';
import { AppText } from '@/components/text/AppText';
import { getYear } from '@/core/calendarDate';
import type { Trip } from '@/core/records/trip';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useToday } from '@/infrastructure/services/useToday';
import { useLayout } from '@/infrastructure/theme/useLayout';

import { MonthBars } from './MonthBars';
import { formatDistance, formatTripTotal } from '../../domain/mileageLabels';
import { summarizeYear } from '../../domain/summarizeYear';
import { useDefaultRate } from '../useDefaultRate';

/** A longer amount needs the width of the bars. */
const MAX_AMOUNT_LENGTH_WITH_BARS = 11;

interface YearCardProps {
  year: number;
  /** Latest first. */
  yearTrips: readonly Trip[];
}

export function YearCard({ year, yearTrips }: YearCardProps): ReactElement | null {
  const navigation = useNavigation();
  const localizer = useLocalizer();
  const { isStacked } = useLayout();
  const today = useToday();
  const vehicle = yearTrips[0]?.vehicle ?? 'car';
  const defaultRate = useDefaultRate(vehicle, year === getYear(today) ? today : `${year}-12-31`);
  const summary = summarizeYear(yearTrips);
  if (!summary) return null;

  const { translate, formatMoney, formatNumber } = localizer;
  const { total, otherTotals, monthFractions } = summary;
  const amountLength = formatMoney(total.allowance, total.currency).length;
  const hasBars = !isStacked && amountLength <= MAX_AMOUNT_LENGTH_WITH_BARS;

  return (
    <TotalCard
      label={translate('mileage.yearAllowance', { year })}
      amount={total.allowance}
      formatAmount={(amount) => formatMoney(amount, total.currency)}
      trailing={hasBars && <MonthBars fractions={monthFractions} />}
      details={[
        { label: translate('mileage.fields.distance'), value: formatDistance(total, localizer) },
        { label: translate('mileage.trips'), value: formatNumber(total.tripCount) },
        {
          label: translate(`mileage.vehicleRates.${vehicle}`),
          value: defaultRate.label,
          onPress: () => navigation.navigate('MileageRates'),
        },
      ]}
    >
      {otherTotals.map((otherTotal) => (
        <AppText
          key={otherTotal.currency + otherTotal.distanceUnit}
          variant="caption"
          color="onGradientSecondary"
        >
          {translate('mileage.otherTotal', { total: formatTripTotal(otherTotal, localizer) })}
        </AppText>
      ))}
    </TotalCard>
  );
}
