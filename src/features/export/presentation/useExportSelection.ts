import { useState } from 'react';

import type { Period, Quarter } from '@/core/figureQuery';
import type { RootStackRoutes } from '@/core/routes';
import { getInitialTaxYear, listTaxYears } from '@/features/summary/domain/taxYears';
import { useFigureSource } from '@/features/summary/presentation/useFigureSource';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useCurrentYear } from '@/infrastructure/services/useCurrentYear';

import { getDefaultCsvDialect } from '../domain/csv/csvDialects';
import { type ExportOptions, MAX_IMAGE_RECEIPT_COUNT } from '../domain/exportOptions';
import {
  countSelection,
  type FolderOption,
  listDefaultFolderIds,
  listFolderOptions,
  type SelectionCounts,
} from '../domain/exportSelection';

interface ExportChoices extends Omit<ExportOptions, 'period'> {
  year: number;
  /** Null for the whole year. */
  quarter: Quarter | null;
}

export interface ExportSelection {
  options: ExportOptions;
  quarter: Quarter | null;
  years: number[];
  folderOptions: FolderOption[];
  counts: SelectionCounts;
  canIncludeImages: boolean;
  changeChoices: (changes: Partial<ExportChoices>) => void;
}

export function useExportSelection(params: RootStackRoutes['Export']): ExportSelection {
  const { language } = useLocalizer();
  const source = useFigureSource();
  const currentYear = useCurrentYear();
  const [choices, setChoices] = useState<ExportChoices>(() => ({
    year: params.year ?? getInitialTaxYear(source, currentYear),
    quarter: params.quarter ?? null,
    format: 'zip',
    folderIds: listDefaultFolderIds(source),
    csvDialect: getDefaultCsvDialect(language),
    includesImages: false,
  }));

  const { year, quarter, format, folderIds, csvDialect } = choices;
  const period: Period =
    quarter === null ? { type: 'year', year } : { type: 'quarter', year, quarter };
  const counts = countSelection(source, period, folderIds);
  const canIncludeImages = counts.fileCount <= MAX_IMAGE_RECEIPT_COUNT;
  const includesImages = choices.includesImages && canIncludeImages;

  return {
    options: { format, period, folderIds, csvDialect, includesImages },
    quarter,
    years: listTaxYears(source, currentYear),
    folderOptions: listFolderOptions(source, period),
    counts,
    canIncludeImages,
    changeChoices: (changes) => setChoices((previous) => ({ ...previous, ...changes })),
  };
}
