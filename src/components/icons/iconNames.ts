import type { IconName } from '@/core/iconName';
import type { Area, Direction } from '@/core/records/fields';

export const AREA_ICONS: Record<Area, IconName> = {
  business: 'briefcase-outline',
  private: 'account-outline',
  rental: 'home-city-outline',
};

export const DIRECTION_ICONS: Record<Direction, IconName> = {
  expense: 'arrow-top-right',
  income: 'arrow-bottom-left',
};
