import type { IconName } from '@/core/iconName';

export const PRO_FEATURE_ICONS = {
  export: 'export-variant',
  backup: 'backup-restore',
  cloudSync: 'cloud-outline',
  nasSync: 'nas',
  themes: 'palette-outline',
} as const satisfies Record<string, IconName>;
