import { getLocalCalendarDate } from '@/core/calendarDate';
import { FILE_FORMATS } from '@/core/fileFormats';
import { type TaskControl, throwIfAborted } from '@/core/taskControl';
import { getFigureSource } from '@/features/summary/data/getFigureSource';
import type { Localizer } from '@/infrastructure/localization/createLocalizer';
import type { AppServices } from '@/infrastructure/services/appServices';
import { createShareableFile } from '@/infrastructure/storage/createShareableFile';

import type { ExportProgress } from './exportProgress';
import { hasUnreadableRecords } from './hasUnreadableRecords';
import { writeArchive } from './writeArchive';
import { writeReport } from './writeReport';
import { createExportContent, type FileProblems } from '../domain/exportContent';
import { type ExportOptions, getExportFileName } from '../domain/exportOptions';

export interface ExportedFile {
  uri: string;
  mimeType: string;
  fileProblems: FileProblems;
  isIncomplete: boolean;
}

const WRITERS = { zip: writeArchive, pdf: writeReport };

/** Rejects after a failed write or a cancellation, and then removes the partial file. */
export async function createExport(
  services: AppServices,
  { options, localizer }: { options: ExportOptions; localizer: Localizer },
  control: TaskControl<ExportProgress>,
): Promise<ExportedFile> {
  const { database, clock } = services;
  const content = createExportContent(getFigureSource(database), options);
  const creationDate = getLocalCalendarDate(clock.getTimestamp());
  const isIncomplete = hasUnreadableRecords(database);

  async function writeFile(outputUri: string): Promise<FileProblems> {
    const job = { content, options, localizer, control, creationDate, isIncomplete, outputUri };
    const fileProblems = await WRITERS[options.format](services, job);
    throwIfAborted(control.signal);
    return fileProblems;
  }

  const { uri, result } = await createShareableFile(
    services,
    getExportFileName(options),
    writeFile,
  );
  return {
    uri,
    mimeType: FILE_FORMATS[options.format].mimeType,
    fileProblems: result,
    isIncomplete,
  };
}
