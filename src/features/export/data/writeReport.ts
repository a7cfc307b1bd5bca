import type { FractionControl } from '@/core/taskControl';
import { getTaxNameKey } from '@/features/tax/domain/getTaxNameKey';
import type { AppServices } from '@/infrastructure/services/appServices';
import { assertFreeSpace } from '@/infrastructure/storage/freeSpace';

import { createExportContext, type ExportJob } from './exportJob';
import { createSilentControl, createStageControl } from './exportProgress';
import type { PageFlow } from './pdf/createPageFlow';
import { drawTable } from './pdf/drawTable';
import { drawHeading } from './pdf/textBlocks';
import { drawReceiptImages } from './report/drawReceiptImages';
import { drawSummary } from './report/drawSummary';
import { embedReceiptImages } from './report/embedReceiptImages';
import { openReport, saveReport } from './report/reportDocument';
import type { FileProblems } from '../domain/exportContent';
import type { ExportContext } from '../domain/exportContext';
import { createTripTable } from '../domain/report/createTripTable';
import { createReceiptTable } from '../domain/report/receiptTables';

async function drawRecordTables(
  flow: PageFlow,
  context: ExportContext,
  control: FractionControl,
): Promise<void> {
  const { getText, localizer, source, totals } = context;
  if (context.entries.length > 0) {
    const subtitle = localizer.translate('dataExport.report.amounts', {
      currency: totals.currency,
      vatNote: getText(getTaxNameKey(source.taxSettings, 'included')),
    });
    drawHeading(flow, getText('dataExport.report.receipts'), subtitle);
    await drawTable(flow, createReceiptTable(context), control);
  }
  if (context.trips.length > 0) {
    drawHeading(flow, getText('tax.report.mileage.title'));
    await drawTable(flow, createTripTable(context), createSilentControl(control.signal));
  }
}

export async function writeReport(services: AppServices, job: ExportJob): Promise<FileProblems> {
  const { content, options, control, outputUri } = job;
  const imageFraction = options.hasImages ? 0.9 : 0;
  const flow = await openReport(services, content);

  // Images are rendered first, because the tables name the files that cannot be read.
  const { images, fileProblems } = await embedReceiptImages(
    services,
    {
      pdfDocument: flow.canvas.pdfDocument,
      entries: options.hasImages ? content.entries : [],
    },
    createStageControl(control, 'files', [0, imageFraction]),
  );

  const context = createExportContext(job, fileProblems);
  await drawSummary(flow, context, control.signal);
  await drawRecordTables(flow, context, createStageControl(control, 'tables', [imageFraction, 1]));
  await drawReceiptImages(flow, { images, context }, control.signal);

  const bytes = await saveReport(flow, context, control.signal);
  await assertFreeSpace(services.fileSystem, bytes.length);
  await services.fileSystem.writeBytes(outputUri, bytes);
  return fileProblems;
}
