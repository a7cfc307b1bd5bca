import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/buttons/ActionButton';
import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { useToast } from '@/components/overlays/useToast';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';

import { deleteFolder, findFolderContent } from '../data/deleteFolder';
import { restoreFolder } from '../data/restoreFolder';

interface DeleteFolderButtonProps {
  folderId: string;
  onDeleted: () => void;
}

/** Deletes an empty folder and offers Undo. Otherwise it is disabled and gives the reason. */
export function DeleteFolderButton({ folderId, onDeleted }: DeleteFolderButtonProps): ReactElement {
  const services = useServices();
  const { translate } = useLocalizer();
  const { showSuccess } = useToast();
  const [content, setContent] = useState(() => findFolderContent(services, folderId));

  const [undoDeletion] = useAsyncAction(() => restoreFolder(services, folderId));
  const [startDeletion, isDeleting] = useAsyncAction(async () => {
    const result = await deleteFolder(services, folderId);
    if (result.kind === 'notEmpty') return setContent(result.content);

    onDeleted();
    const undoAction = { label: translate('common.undo'), onPress: undoDeletion };
    showSuccess(translate('folders.deleted'), undoAction);
  });

  return (
    <>
      <ActionButton
        variant="destructive"
        icon="trash-can-outline"
        label={translate('folders.deleteFolder')}
        isDisabled={content !== null}
        isLoading={isDeleting}
        onPress={startDeletion}
      />
      {content && (
        <AppText variant="caption" color="textSecondary" align="center">
          {translate(`folders.notEmpty.${content.type}`, { count: content.count })}
        </AppText>
      )}
    </>
  );
}
