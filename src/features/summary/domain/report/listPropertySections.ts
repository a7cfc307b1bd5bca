import { joinLabels } from '@/core/joinLabels';
import type { Folder } from '@/core/records/folder';
import { listAreaFolders } from '@/features/folders/domain/folderSections';

import { createCategorySection } from './groupSections';
import { createPlainLabel, type ReportContext } from './reportContext';
import { createHeadline } from './resultLines';
import type { AmountSection, CategorySection, SummarySection } from './summaryReport';
import { calculateTotals } from '../calculateTotals';

function createResultSection(propertyContext: ReportContext, { id, name }: Folder): AmountSection {
  const { result, resultDetails } = createHeadline(propertyContext);
  const incomeAndCosts = resultDetails.filter(({ query }) => query?.figure.type === 'result');
  return { kind: 'amounts', id, title: createPlainLabel(name), lines: [...incomeAndCosts, result] };
}

function createCostSection(propertyContext: ReportContext, { id, name }: Folder): CategorySection {
  const title = joinLabels(name, propertyContext.localizer.translate('tax.terms.expenses'));
  return {
    ...createCategorySection(propertyContext, 'expense'),
    id: `${id}.costs`,
    title: createPlainLabel(title),
  };
}

/**
 * Returns the result of each rental folder that has counted receipts. Where there are several, each
 * is followed by its costs per category, because tax forms ask for them per property.
 */
export function listPropertySections(context: ReportContext): SummarySection[] {
  const properties = listAreaFolders(context.folders, 'rental').filter(({ id }) =>
    context.totals.folders.has(id),
  );

  return properties.flatMap<SummarySection>((property) => {
    const scope = { ...context.scope, folderIds: [property.id] };
    const propertyContext = { ...context, scope, totals: calculateTotals(context, scope) };
    const resultSection = createResultSection(propertyContext, property);
    if (properties.length === 1) return [resultSection];
    return [resultSection, createCostSection(propertyContext, property)];
  });
}
