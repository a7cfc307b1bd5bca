import { useLastFocusedValue } from '@/components/screen/useLastFocusedValue';
import { useServices } from '@/infrastructure/services/useServices';
import { useRecords } from '@/infrastructure/storage/useRecords';

import { type InboxItem, listInboxItems } from '../domain/listInboxItems';

export function useInboxItems(): InboxItem[] {
  const { database } = useServices();
  const receipts = useLastFocusedValue(useRecords(database.receipts));
  const folders = useRecords(database.folders);
  return listInboxItems(receipts, folders);
}
