import { listAreaFolders } from '@/features/folders/domain/folderSections';

import { createPlainLabel, type ReportContext } from './reportContext';
import { createHeadline } from './resultLines';
import type { AmountSection } from './summaryReport';

/** Returns the income, costs and result of each rental folder that has counted receipts. */
export function listPropertySections(context: ReportContext): AmountSection[] {
  const { totals, scope, folders } = context;

  return listAreaFolders(folders, 'rental').flatMap(({ id, name }) => {
    const balance = totals.folders.get(id);
    if (!balance) return [];

    const { result, resultDetails } = createHeadline({
      ...context,
      totals: { ...totals, result: balance },
      scope: { ...scope, folderIds: [id] },
    });
    const incomeAndCosts = resultDetails.filter(({ query }) => query?.figure.type === 'result');
    return {
      kind: 'amounts',
      id,
      title: createPlainLabel(name),
      lines: [...incomeAndCosts, result],
    };
  });
}
