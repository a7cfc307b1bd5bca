import { type ReactElement, useState } from 'react';

import type { Area } from '@/core/records/fields';
import type { Folder } from '@/core/records/folder';
import { listTargetAreas } from '@/features/folders/domain/folderSections';
import { FolderPickerSheet } from '@/features/folders/presentation/FolderPickerSheet';
import { useFolder } from '@/features/folders/presentation/useFolder';
import { useTaxSettings } from '@/features/settings/presentation/useTaxSettings';

import { chooseFolder } from '../../domain/filingEdits';
import { useFieldValue } from '../form/useFieldValue';
import { useFilingEdit } from '../form/useFilingEdit';

interface FolderPicker {
  area: Area;
  folder: Folder | null;
  openPicker: () => void;
  /** Must be rendered by the caller. */
  pickerSheet: ReactElement;
}

export function useFolderPicker(): FolderPicker {
  const { jurisdiction } = useTaxSettings();
  const editFiling = useFilingEdit();
  const area = useFieldValue('area');
  const folder = useFolder(useFieldValue('folderId'));
  const [isVisible, setIsVisible] = useState(false);

  function selectFolder(selectedFolder: Folder | null): void {
    editFiling((values) => chooseFolder(values, selectedFolder, jurisdiction));
  }

  return {
    area,
    folder,
    openPicker: () => setIsVisible(true),
    pickerSheet: (
      <FolderPickerSheet
        isVisible={isVisible}
        value={folder?.id ?? null}
        areas={listTargetAreas(area)}
        newFolderArea={area}
        onClose={() => setIsVisible(false)}
        onSelect={selectFolder}
        onKeepInInbox={() => selectFolder(null)}
      />
    ),
  };
}
