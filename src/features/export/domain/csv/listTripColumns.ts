import type { Trip } from '@/core/records/trip';

import { createCsvColumn, formatCsvAmount } from './csvColumns';
import type { CsvColumn } from './formatCsv';
import { getFolderName } from '../exportContent';
import type { ExportContext } from '../exportContext';

export function listTripColumns(context: ExportContext): CsvColumn<Trip>[] {
  const { getText } = context;
  return [
    createCsvColumn(getText('dataExport.columns.date'), 'date', (trip) => trip.date),
    createCsvColumn(getText('dataExport.columns.from'), 'text', (trip) => trip.from),
    createCsvColumn(getText('dataExport.columns.to'), 'text', (trip) => trip.to),
    createCsvColumn(getText('mileage.fields.isRoundTrip'), 'text', (trip) =>
      getText(trip.isRoundTrip ? 'dataExport.yes' : 'dataExport.no'),
    ),
    createCsvColumn(getText('dataExport.columns.purpose'), 'text', (trip) => trip.purpose),
    createCsvColumn(getText('dataExport.columns.area'), 'text', (trip) =>
      getText(`common.areas.${trip.area}`),
    ),
    createCsvColumn(getText('dataExport.columns.folder'), 'text', (trip) =>
      getFolderName(context, trip),
    ),
    createCsvColumn(getText('dataExport.columns.vehicle'), 'text', (trip) =>
      getText(`mileage.vehicles.${trip.vehicle}`),
    ),
    createCsvColumn(getText('dataExport.columns.distance'), 'number', (trip) => trip.distance),
    createCsvColumn(getText('dataExport.columns.unit'), 'text', (trip) => trip.distanceUnit),
    createCsvColumn(getText('dataExport.columns.rate'), 'number', (trip) => trip.ratePerUnit),
    createCsvColumn(getText('dataExport.columns.allowance'), 'number', (trip) =>
      formatCsvAmount(trip.allowance, trip.currency),
    ),
    createCsvColumn(getText('dataExport.columns.currency'), 'text', (trip) => trip.currency),
  ];
}
