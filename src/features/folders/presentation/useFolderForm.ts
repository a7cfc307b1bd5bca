import { zodResolver } from '@hookform/resolvers/zod';

import { type SheetForm, useSheetForm } from '@/components/forms/useSheetForm';
import type { SheetVisibilityProps } from '@/components/sheets/ModalSheet';
import { useServices } from '@/infrastructure/services/useServices';
import { useRecords } from '@/infrastructure/storage/useRecords';

import type { RenameFolderResult } from '../data/saveFolder';
import { createFolderFormSchema, type FolderFormValues } from '../domain/folderForm';

interface FolderFormOptions extends SheetVisibilityProps {
  /** Absent for a new folder. */
  folderId?: string;
  defaultValues: FolderFormValues;
  saveValues: (values: FolderFormValues) => Promise<RenameFolderResult>;
}

export function useFolderForm({
  folderId,
  saveValues,
  ...formOptions
}: FolderFormOptions): SheetForm<FolderFormValues, FolderFormValues> {
  const folders = useRecords(useServices().database.folders);

  return useSheetForm({
    ...formOptions,
    resolver: zodResolver(createFolderFormSchema(folders, folderId)),
    saveValues: async (values) => {
      const result = await saveValues(values);
      // Only a sync between validation and write causes this. The next submit names the cause.
      if (result.kind === 'invalidName') throw new Error(`values.name is invalid: ${result.error}`);
    },
  });
}
