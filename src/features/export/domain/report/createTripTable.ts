import { joinLabels } from '@/core/joinLabels';
import type { Trip } from '@/core/records/trip';
import { formatDistance, formatRoute } from '@/features/mileage/domain/mileageLabels';

import type { ReportTable } from './reportTable';
import { getFolderName } from '../exportContent';
import type { ExportContext } from '../exportContext';

export function createTripTable(context: ExportContext): ReportTable<Trip> {
  const { getText, localizer, trips, totals } = context;
  const { formatMoney, formatUnitPrice } = localizer;

  function formatAttributes(trip: Trip): string {
    return joinLabels(
      getText(`common.areas.${trip.area}`),
      getFolderName(context, trip),
      getText(`mileage.vehicles.${trip.vehicle}`),
      trip.isRoundTrip ? getText('mileage.fields.isRoundTrip') : null,
    );
  }

  return {
    columns: [
      { title: getText('dataExport.columns.date'), width: 68, getText: (trip) => trip.date },
      {
        title: getText('dataExport.columns.route'),
        getText: formatRoute,
        listDetails: (trip) => [trip.purpose, formatAttributes(trip)],
      },
      {
        title: getText('dataExport.columns.distance'),
        width: 68,
        isNumeric: true,
        getText: (trip) => formatDistance(trip, localizer),
      },
      {
        title: getText('dataExport.columns.rate'),
        width: 60,
        isNumeric: true,
        getText: (trip) => formatUnitPrice(trip.ratePerUnit, trip.currency),
      },
      {
        title: getText('dataExport.columns.allowance'),
        width: 74,
        isNumeric: true,
        getText: (trip) => formatMoney(trip.allowance, trip.currency),
      },
    ],
    items: trips,
    totalRows: totals.mileage.totals.map((total) => [
      '',
      getText('tax.report.total'),
      formatDistance(total, localizer),
      '',
      formatMoney(total.allowance, total.currency),
    ]),
  };
}
