import { runSteps, throwIfAborted } from '@/core/taskControl';
import type { AppServices } from '@/infrastructure/services/appServices';
import { assertFreeSpace } from '@/infrastructure/storage/freeSpace';
import { runInTemporaryDirectory } from '@/infrastructure/storage/temporaryFiles';

import { copyOriginals } from './copyOriginals';
import { createCsvBytes } from './createCsvBytes';
import { createExportContext, type ExportJob } from './exportJob';
import { createSilentControl, createStageControl } from './exportProgress';
import { drawSummary } from './report/drawSummary';
import { openReport, saveReport } from './report/reportDocument';
import { listReceiptColumns } from '../domain/csv/listReceiptColumns';
import { listTripColumns } from '../domain/csv/listTripColumns';
import type { ExportEntry, FileProblems } from '../domain/exportContent';
import type { ExportContext } from '../domain/exportContext';

async function sumOriginalSizes(
  { fileSystem, mediaStore }: AppServices,
  { content, control }: ExportJob,
): Promise<number> {
  let byteCount = 0;
  await runSteps(content.entries, control.signal, async ({ receipt }) => {
    if (receipt.fileHash === null) return;
    byteCount += (await fileSystem.getFileSize(mediaStore.getFileUri(receipt.fileHash))) ?? 0;
  });
  return byteCount;
}

/** Resolves with the content of each CSV file by its name. */
async function createCsvFiles(
  { options, control }: ExportJob,
  context: ExportContext,
  filePaths: ReadonlyMap<ExportEntry, string>,
): Promise<Record<string, Uint8Array>> {
  const dialect = options.csvDialect;
  return {
    'receipts.csv': await createCsvBytes(
      { items: context.entries, columns: listReceiptColumns(context, filePaths), dialect },
      createStageControl(control, 'tables', [0.5, 0.6]),
    ),
    'trips.csv': await createCsvBytes(
      { items: context.trips, columns: listTripColumns(context), dialect },
      createSilentControl(control.signal),
    ),
  };
}

async function createSummaryPdf(
  services: AppServices,
  context: ExportContext,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const flow = await openReport(services, context);
  await drawSummary(flow, context, signal);
  return saveReport(flow, context, signal);
}

export async function writeArchive(services: AppServices, job: ExportJob): Promise<FileProblems> {
  const { fileSystem, archiver } = services;
  const { content, control, outputUri } = job;
  // The staged copies and the archive exist at the same time.
  await assertFreeSpace(fileSystem, 2 * (await sumOriginalSizes(services, job)));

  return runInTemporaryDirectory(services, async (directoryUri) => {
    const { filePaths, fileProblems } = await copyOriginals(
      services,
      { content, directoryUri },
      createStageControl(control, 'files', [0, 0.5]),
    );

    const context = createExportContext(job, fileProblems);
    const generatedFiles = {
      ...(await createCsvFiles(job, context, filePaths)),
      'summary.pdf': await createSummaryPdf(services, context, control.signal),
    };
    for (const [fileName, bytes] of Object.entries(generatedFiles)) {
      await fileSystem.writeBytes(directoryUri + fileName, bytes);
    }

    throwIfAborted(control.signal);
    await archiver.zipDirectory(
      directoryUri,
      outputUri,
      createStageControl(control, 'archive', [0.6, 1]),
    );
    return fileProblems;
  });
}
