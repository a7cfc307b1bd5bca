import type { FigureScope } from '@/core/figureQuery';

/** Covers all areas, because one area would omit the private share of a business receipt. */
export function createFolderScope(year: number, folderIds?: readonly string[]): FigureScope {
  return { period: { type: 'year', year }, area: 'overall', folderIds };
}
