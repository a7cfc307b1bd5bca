import { useServices } from '@/infrastructure/services/useServices';
import { useRecords } from '@/infrastructure/storage/useRecords';

import { isOnboarded } from '../domain/taxSettings';

export function useIsOnboarded(): boolean {
  return isOnboarded(useRecords(useServices().database.taxSettings));
}
