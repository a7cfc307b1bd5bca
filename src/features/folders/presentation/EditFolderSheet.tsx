import type { ReactElement } from 'react';

import { ActionButton } from '@/components/buttons/ActionButton';
import { useToast } from '@/components/overlays/useToast';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { AppText } from '@/components/text/AppText';
import type { Folder } from '@/core/records/folder';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';

import { DeleteFolderButton } from './DeleteFolderButton';
import { FolderNameField } from './FolderNameField';
import { formatFolderType } from './formatFolderType';
import { useFolderForm } from './useFolderForm';
import { renameFolder, type RenameFolderResult } from '../data/saveFolder';
import type { FolderFormValues } from '../domain/folderForm';

interface EditFolderSheetProps {
  /** Null hides the sheet. */
  folder: Folder | null;
  onClose: () => void;
}

export function EditFolderSheet({ folder, onClose }: EditFolderSheetProps): ReactElement {
  const services = useServices();
  const { translate } = useLocalizer();
  const { showError } = useToast();
  const isVisible = folder !== null;

  async function saveValues({ name }: FolderFormValues): Promise<RenameFolderResult> {
    if (!folder) return { kind: 'folderMissing' };
    const result = await renameFolder(services, folder.id, name);
    if (result.kind === 'folderMissing') showError(translate('folders.missing'));
    return result;
  }

  const { control, isSaving, submitForm, requestClose, discardSheet } = useFolderForm({
    isVisible,
    onClose,
    folderId: folder?.id,
    defaultValues: {
      name: folder?.name ?? '',
      area: folder?.area ?? 'business',
      isIncome: folder?.defaultDirection === 'income',
    },
    saveValues,
  });

  const footer = folder && (
    <>
      <ActionButton label={translate('common.save')} isLoading={isSaving} onPress={submitForm} />
      <DeleteFolderButton folderId={folder.id} onDeleted={onClose} />
    </>
  );

  return (
    <>
      <ModalSheet
        isVisible={isVisible}
        onClose={requestClose}
        title={translate('folders.editFolder')}
        footer={footer}
      >
        <FolderNameField
          control={control}
          taxPreset={folder?.taxPreset}
          onSubmitEditing={submitForm}
        />
        <AppText variant="caption" color="textSecondary" style={{ paddingHorizontal: 4 }}>
          {folder && formatFolderType(folder, translate)}
        </AppText>
      </ModalSheet>
      {discardSheet}
    </>
  );
}
