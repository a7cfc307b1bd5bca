import { useState } from 'react';

import type { FigureScope, Period, Quarter } from '@/core/figureQuery';
import type { RootStackRoutes } from '@/core/routes';
import { listNotices } from '@/features/summary/domain/report/listNotices';
import type { SummaryNotice } from '@/features/summary/domain/report/summaryReport';
import { useFigureSource } from '@/features/summary/presentation/useFigureSource';
import { useReportContext } from '@/features/summary/presentation/useReportContext';
import { type TaxYearSelection, useTaxYear } from '@/features/summary/presentation/useTaxYear';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useToday } from '@/infrastructure/services/useToday';

import { getDefaultCsvDialect } from '../domain/csv/csvDialects';
import { createExportScope } from '../domain/exportContent';
import { type ExportOptions, MAX_IMAGE_RECEIPT_COUNT } from '../domain/exportOptions';
import {
  countSelection,
  findJustEndedYear,
  type FolderOption,
  listDefaultFolderIds,
  listFolderOptions,
  type SelectionCounts,
} from '../domain/exportSelection';

interface ExportChoices extends Omit<ExportOptions, 'period'> {
  /** Null for the whole year. */
  quarter: Quarter | null;
}

export interface ExportSelection {
  options: ExportOptions;
  scope: FigureScope;
  taxYear: TaxYearSelection;
  quarter: Quarter | null;
  folderOptions: FolderOption[];
  counts: SelectionCounts;
  notices: SummaryNotice[];
  isWithinImageLimit: boolean;
  changeChoices: (changes: Partial<ExportChoices>) => void;
}

export function useExportSelection(params: RootStackRoutes['Export']): ExportSelection {
  const { language } = useLocalizer();
  const source = useFigureSource();
  const today = useToday();
  const taxYear = useTaxYear(source, params.year ?? findJustEndedYear(source, today));
  const [choices, setChoices] = useState<ExportChoices>(() => ({
    quarter: params.quarter ?? null,
    format: 'zip',
    folderIds: listDefaultFolderIds(source),
    csvDialect: getDefaultCsvDialect(language),
    hasImages: false,
  }));

  const { year } = taxYear;
  const { quarter, format, folderIds, csvDialect } = choices;
  const period: Period =
    quarter === null ? { type: 'year', year } : { type: 'quarter', year, quarter };
  const reportContext = useReportContext(source, createExportScope(source, { period, folderIds }));
  const counts = countSelection(reportContext.totals);
  const isWithinImageLimit = counts.fileCount <= MAX_IMAGE_RECEIPT_COUNT;
  const hasImages = choices.hasImages && isWithinImageLimit;

  return {
    options: { format, period, folderIds, csvDialect, hasImages },
    scope: reportContext.scope,
    taxYear,
    quarter,
    folderOptions: listFolderOptions(source, period),
    counts,
    notices: listNotices(reportContext),
    isWithinImageLimit,
    changeChoices: (changes) => setChoices((previous) => ({ ...previous, ...changes })),
  };
}
