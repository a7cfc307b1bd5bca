import type { Folder } from '@/core/records/folder';
import type { Receipt } from '@/core/records/receipt';
import type { Trip } from '@/core/records/trip';
import type { TaxSettings } from '@/features/settings/domain/taxSettings';

/** The tables that figures are calculated from. They may include deleted records. */
export interface FigureSource {
  receipts: readonly Receipt[];
  trips: readonly Trip[];
  folders: readonly Folder[];
  taxSettings: TaxSettings;
}
