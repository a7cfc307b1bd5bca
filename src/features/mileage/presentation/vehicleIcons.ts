import type { IconName } from '@/core/iconName';
import type { Vehicle } from '@/core/records/trip';

export const VEHICLE_ICONS: Record<Vehicle, IconName> = {
  car: 'car-outline',
  motorcycle: 'motorbike',
  bike: 'bike',
};
