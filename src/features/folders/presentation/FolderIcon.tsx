import type { ComponentProps, ReactElement } from 'react';

import { IconTile } from '@/components/icons/IconTile';
import type { Folder } from '@/core/records/folder';
import { getFolderIcon } from '@/features/tax/domain/folderPresets';

interface FolderIconProps extends Pick<ComponentProps<typeof IconTile>, 'size'> {
  folder: Pick<Folder, 'area' | 'taxPreset'>;
}

export function FolderIcon({ folder, size }: FolderIconProps): ReactElement {
  return <IconTile icon={getFolderIcon(folder)} tone={folder.area} size={size} />;
}
