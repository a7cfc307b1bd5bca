import { joinLabels } from '@/core/joinLabels';
import type { Folder } from '@/core/records/folder';
import type { Translate } from '@/infrastructure/localization/createLocalizer';

/** Returns a text such as `Business · Income folder`. */
export function formatFolderType({ area, defaultDirection }: Folder, translate: Translate): string {
  return joinLabels(
    translate(`common.areas.${area}`),
    defaultDirection === 'income' ? translate('folders.incomeFolder') : null,
  );
}
