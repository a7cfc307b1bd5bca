import { getYear } from '@/core/calendarDate';
import type { Receipt } from '@/core/records/receipt';
import { splitFolderName } from '@/features/folders/domain/splitFolderName';
import { useFolder } from '@/features/folders/presentation/useFolder';
import { findCategory } from '@/features/tax/domain/categories';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useCurrentYear } from '@/infrastructure/services/useCurrentYear';

interface ReceiptLabels {
  title: string;
  /** Omits the current year. */
  date: string;
  /** The folder's name, or the Inbox's. */
  folder: string;
  category: string | null;
}

export function useReceiptLabels(receipt: Receipt): ReceiptLabels {
  const { translate, formatDate, formatDayAndMonth } = useLocalizer();
  const folder = useFolder(receipt.folderId);
  const category = findCategory(receipt.category);
  const currentYear = useCurrentYear();

  function formatReceiptDate({ date }: Receipt): string {
    if (date === null) return translate('receipts.noDate');
    return getYear(date) === currentYear ? formatDayAndMonth(date) : formatDate(date);
  }

  return {
    title: receipt.merchant ?? translate('receipts.untitled'),
    date: formatReceiptDate(receipt),
    folder: folder ? splitFolderName(folder).title : translate('navigation.tabs.Inbox'),
    category: category && translate(category.nameKey),
  };
}
