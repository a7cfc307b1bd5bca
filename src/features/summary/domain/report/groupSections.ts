import sumBy from 'lodash/sumBy';

import type { Direction } from '@/core/records/fields';
import type { Folder } from '@/core/records/folder';
import { groupFoldersByArea } from '@/features/folders/domain/folderSections';
import { getFolderIcon } from '@/features/tax/domain/folderPresets';
import { getTaxNameKey } from '@/features/tax/domain/getTaxNameKey';

import { createLine, createPlainLabel, type ReportContext } from './reportContext';
import type { CategorySection, FolderLine, FolderSection } from './summaryReport';

function getAmountNote({ localizer, taxSettings }: ReportContext): string {
  return localizer.translate(getTaxNameKey(taxSettings, 'included'));
}

function listFolderLines(
  { totals, scope, localizer }: ReportContext,
  folder: Folder,
): FolderLine[] {
  const balance = totals.folders.get(folder.id);
  if (!balance) return [];

  return [
    {
      id: folder.id,
      label: createPlainLabel(folder.name),
      detail: localizer.translate('common.receiptCount', { count: balance.receiptCount }),
      icon: getFolderIcon(folder),
      area: folder.area,
      amount: balance.net,
      currency: totals.currency,
      query: { ...scope, folderIds: [folder.id], figure: { type: 'result' } },
    },
  ];
}

export function createFolderSection(context: ReportContext): FolderSection {
  return {
    kind: 'folders',
    id: 'folders',
    title: createPlainLabel(context.localizer.translate('tax.report.folders')),
    amountNote: getAmountNote(context),
    lines: groupFoldersByArea(context.folders)
      .flatMap((section) => section.folders)
      .flatMap((folder) => listFolderLines(context, folder)),
  };
}

export function createCategorySection(
  context: ReportContext,
  direction: Direction,
): CategorySection {
  const { translate } = context.localizer;
  const categoryTotals = context.totals.categories[direction];
  // A category whose refunds exceed its purchases has no share.
  const positiveTotal = sumBy(categoryTotals, ({ amount }) => Math.max(amount, 0));

  return {
    kind: 'categories',
    id: `categories.${direction}`,
    title: createPlainLabel(translate(`tax.report.categories.${direction}`)),
    amountNote: getAmountNote(context),
    lines: categoryTotals.map(({ category, amount, receiptCount }) => ({
      ...createLine(context, {
        labelKey: category?.nameKey ?? 'tax.noCategory',
        detail: translate('common.receiptCount', { count: receiptCount }),
        icon: category?.icon ?? 'tag-off-outline',
        amount,
        figure: { type: 'result', direction, category: category?.id ?? null },
      }),
      fraction: amount > 0 ? amount / positiveTotal : 0,
    })),
  };
}
