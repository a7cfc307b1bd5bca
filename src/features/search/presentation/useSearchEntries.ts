import { useEffect, useState } from 'react';

import { useServices } from '@/infrastructure/services/useServices';
import { useRecords } from '@/infrastructure/storage/useRecords';

import { loadSearchEntries } from '../data/loadSearchEntries';
import type { SearchEntry } from '../domain/searchEntry';

/** Returns null until the first load. After a write, the previous entries stay until the next. */
export function useSearchEntries(): readonly SearchEntry[] | null {
  const { database } = useServices();
  const receipts = useRecords(database.receipts);
  const folders = useRecords(database.folders);
  const [entries, setEntries] = useState<SearchEntry[] | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void loadSearchEntries(database).then((loadedEntries) => {
      if (isCurrent) setEntries(loadedEntries);
    });
    return () => {
      isCurrent = false;
    };
  }, [database, receipts, folders]);

  return entries;
}
