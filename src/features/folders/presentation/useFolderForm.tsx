import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { DiscardSheet } from '@/components/sheets/DiscardSheet';
import type { SheetVisibilityProps } from '@/components/sheets/ModalSheet';
import { useServices } from '@/infrastructure/services/useServices';
import { useRecords } from '@/infrastructure/storage/useRecords';
import { playHaptic } from '@/infrastructure/theme/playHaptic';

import type { RenameFolderResult } from '../data/saveFolder';
import { createFolderFormSchema, type FolderFormValues } from '../domain/folderForm';

interface FolderFormOptions extends SheetVisibilityProps {
  /** Absent for a new folder. */
  folderId?: string;
  defaultValues: FolderFormValues;
  saveValues: (values: FolderFormValues) => Promise<RenameFolderResult>;
}

interface FolderForm {
  control: Control<FolderFormValues>;
  isSaving: boolean;
  submitForm: () => void;
  /** Asks before it discards a changed name. */
  requestClose: () => void;
  discardSheet: ReactElement;
}

/** The form of a folder sheet. It resets when the sheet opens and closes the sheet after saving. */
export function useFolderForm(options: FolderFormOptions): FolderForm {
  const { isVisible, onClose, folderId, defaultValues, saveValues } = options;
  const folders = useRecords(useServices().database.folders);
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);
  const { control, handleSubmit, getValues, reset, setError } = useForm({
    defaultValues,
    resolver: zodResolver(createFolderFormSchema(folders, folderId)),
  });

  const resetForm = useEffectEvent(() => reset(defaultValues));
  useEffect(() => {
    if (isVisible) resetForm();
  }, [isVisible]);

  async function saveForm(values: FolderFormValues): Promise<void> {
    const result = await saveValues(values);
    if (result.kind === 'invalidName') setError('name', { message: result.error });
    else onClose();
  }

  const [submitForm, isSaving] = useAsyncAction(() =>
    handleSubmit(saveForm, () => playHaptic('error'))(),
  );

  function requestClose(): void {
    if (getValues('name') === defaultValues.name) onClose();
    else setIsDiscardVisible(true);
  }

  function discardChanges(): void {
    setIsDiscardVisible(false);
    onClose();
  }

  const discardSheet = (
    <DiscardSheet
      isVisible={isDiscardVisible}
      onDiscard={discardChanges}
      onClose={() => setIsDiscardVisible(false)}
    />
  );
  return { control, isSaving, submitForm, requestClose, discardSheet };
}
