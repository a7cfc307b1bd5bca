import type { IconName } from '@/core/iconName';
import type { Receipt } from '@/core/records/receipt';
import { findCategory } from '@/features/tax/domain/categories';

export function getReceiptIcon({ category }: Pick<Receipt, 'category'>): IconName {
  return findCategory(category)?.icon ?? 'receipt-text-outline';
}
