import type { ReactElement } from 'react';

import { ListGroup } from '@/components/lists/ListGroup';
import { SelectionRow } from '@/components/selection/SelectionRow';
import type { Folder } from '@/core/records/folder';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { type FolderOptionsProps, FolderOptionsSheet } from './FolderOptionsSheet';

interface FolderPickerSheetProps extends FolderOptionsProps {
  /** Adds the option "Keep in Inbox". */
  onKeepInInbox?: () => void;
}

/** Picks a folder with one tap. `onClose` is called before `onSelect` or `onKeepInInbox`. */
export function FolderPickerSheet({
  onSelect,
  onKeepInInbox,
  ...sheetProps
}: FolderPickerSheetProps): ReactElement {
  const { translate } = useLocalizer();

  function selectFolder(folder: Folder): void {
    sheetProps.onClose();
    onSelect(folder);
  }

  function selectInbox(): void {
    sheetProps.onClose();
    onKeepInInbox?.();
  }

  return (
    <FolderOptionsSheet
      {...sheetProps}
      title={translate('folders.picker.title')}
      onSelect={selectFolder}
    >
      {onKeepInInbox && (
        <ListGroup>
          <SelectionRow
            role="radio"
            icon="inbox-outline"
            tone="neutral"
            title={translate('folders.picker.keepInInbox')}
            subtitle={translate('folders.picker.keepInInboxHint')}
            isChecked={sheetProps.value === null}
            onChange={selectInbox}
          />
        </ListGroup>
      )}
    </FolderOptionsSheet>
  );
}
