import type { Language } from '@/core/records/fields';
import type { TaskControl } from '@/core/taskControl';
import { createExport } from '@/features/export/data/createExport';
import type { ExportProgress } from '@/features/export/data/exportProgress';
import { getDefaultCsvDialect } from '@/features/export/domain/csv/csvDialects';
import type { FileProblem } from '@/features/export/domain/exportContent';
import type { ExportOptions } from '@/features/export/domain/exportOptions';
import { createLocalizer } from '@/infrastructure/localization/createLocalizer';
import type { AppServices } from '@/infrastructure/services/appServices';

type ExportOverrides = Partial<
  ExportOptions & TaskControl<ExportProgress> & { language: Language }
>;

interface ExportOutput {
  uri: string;
  bytes: Uint8Array;
  fileProblems: FileProblem[];
}

/** Exports all folders of 2026 as a ZIP archive in English. */
export async function runExport(
  services: AppServices,
  {
    language = 'en',
    signal = new AbortController().signal,
    onProgress = () => {},
    ...overrides
  }: ExportOverrides = {},
): Promise<ExportOutput> {
  const options: ExportOptions = {
    format: 'zip',
    period: { type: 'year', year: 2026 },
    folderIds: services.database.folders.getRecords().map((folder) => folder.id),
    csvDialect: getDefaultCsvDialect(language),
    hasImages: false,
    ...overrides,
  };
  const localizer = createLocalizer(language, 'DE');
  const { uri, fileProblems } = await createExport(
    services,
    { options, localizer },
    { signal, onProgress },
  );
  return {
    uri,
    bytes: await services.fileSystem.readBytes(uri),
    fileProblems: [...fileProblems.values()],
  };
}
