import memoize from 'lodash/memoize';

import type { CalendarDate } from '@/core/calendarDate';
import type { TaskControl } from '@/core/taskControl';
import { createTermTranslator } from '@/features/tax/data/createTermTranslator';
import type { Localizer } from '@/infrastructure/localization/createLocalizer';
import type { TranslationKey } from '@/infrastructure/localization/translations';

import type { ExportProgress } from './exportProgress';
import type { ExportContent, FileProblems } from '../domain/exportContent';
import type { ExportContext } from '../domain/exportContext';
import type { ExportOptions } from '../domain/exportOptions';

export interface ExportJob {
  content: ExportContent;
  options: ExportOptions;
  localizer: Localizer;
  control: TaskControl<ExportProgress>;
  creationDate: CalendarDate;
  isIncomplete: boolean;
  outputUri: string;
}

export function createExportContext(
  { content, localizer, creationDate, isIncomplete }: ExportJob,
  fileProblems: FileProblems,
): ExportContext {
  const { taxCountry } = content.source.taxSettings.jurisdiction;
  return {
    ...content,
    creationDate,
    isIncomplete,
    fileProblems,
    localizer: { ...localizer, formatPercent: memoize(localizer.formatPercent) },
    translateTerm: createTermTranslator(localizer.translate, taxCountry),
    getText: memoize((key: TranslationKey) => localizer.translate(key)),
  };
}
