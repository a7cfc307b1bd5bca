import { formatDistance } from '@/features/mileage/domain/mileageLabels';
import type { TripTotal } from '@/features/tax/domain/sumTrips';

import { createLine, createPlainLabel, type ReportContext } from './reportContext';
import type { AmountSection, SummaryLabel, SummaryLine } from './summaryReport';

const ICONS = { withholding: 'bank-outline', outsideResult: 'safe' } as const;

/** Has a line for each direction of `type` whose amount is not zero. */
export function createBalanceSection(
  context: ReportContext,
  type: keyof typeof ICONS,
): AmountSection {
  const { income, expenses } = context.totals[type];
  const amounts = { income, expense: expenses };

  return {
    kind: 'amounts',
    id: type,
    title: createPlainLabel(context.localizer.translate(`tax.report.${type}.title`)),
    lines: (['income', 'expense'] as const)
      .filter((direction) => amounts[direction] !== 0)
      .map((direction) =>
        createLine(context, {
          labelKey: `tax.report.${type}.${direction}`,
          icon: ICONS[type],
          amount: amounts[direction],
          figure: { type, direction },
        }),
      ),
  };
}

function listTripLines(
  context: ReportContext,
  { id, label }: { id: string; label: SummaryLabel },
  tripTotals: readonly TripTotal[],
): SummaryLine[] {
  const { localizer } = context;
  return tripTotals.map(({ distance, distanceUnit, allowance, currency }) => ({
    id: `${id}.${distanceUnit}.${currency}`,
    label,
    detail: localizer.translate('tax.report.mileage.detail', {
      distance: formatDistance({ distance, distanceUnit }, localizer),
    }),
    icon: 'car-outline',
    amount: allowance,
    currency,
    query: null,
  }));
}

export function createMileageSection(context: ReportContext): AmountSection {
  const { translate } = context.localizer;
  const { trips, totals, rentalFolders } = context.totals.mileage;
  const totalLabel = context.translateTerm('tax.report.mileage.allowance');
  const propertyLines = context.folders.flatMap(({ id, name }) => {
    // The line of a property that has all trips would repeat the total.
    if (trips.every((trip) => trip.folderId === id)) return [];
    const label = createPlainLabel(translate('tax.report.mileage.property', { name }));
    return listTripLines(context, { id, label }, rentalFolders.get(id) ?? []);
  });

  return {
    kind: 'amounts',
    id: 'mileage',
    title: createPlainLabel(translate('tax.report.mileage.title')),
    lines: [
      ...listTripLines(context, { id: 'total', label: totalLabel }, totals),
      ...propertyLines,
    ],
  };
}
