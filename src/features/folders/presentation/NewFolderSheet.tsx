import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { ActionButton } from '@/components/buttons/ActionButton';
import { ListGroup } from '@/components/lists/ListGroup';
import { SegmentPicker } from '@/components/selection/SegmentPicker';
import { SelectionRow } from '@/components/selection/SelectionRow';
import { ModalSheet, type SheetVisibilityProps } from '@/components/sheets/ModalSheet';
import type { Area } from '@/core/records/fields';
import type { Folder } from '@/core/records/folder';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';

import { FolderNameField } from './FolderNameField';
import { useFolderForm } from './useFolderForm';
import { addFolder, type SaveFolderResult } from '../data/saveFolder';
import type { FolderFormValues } from '../domain/folderForm';

interface NewFolderSheetProps extends SheetVisibilityProps {
  areas: readonly Area[];
  /** Defaults to the first of `areas`. */
  initialArea?: Area;
  onCreated: (folder: Folder) => void;
}

export function NewFolderSheet({
  areas,
  initialArea,
  onCreated,
  ...visibilityProps
}: NewFolderSheetProps): ReactElement {
  const services = useServices();
  const { translate } = useLocalizer();

  async function saveValues({ name, area, isIncome }: FolderFormValues): Promise<SaveFolderResult> {
    const defaultDirection = isIncome ? 'income' : null;
    const result = await addFolder(services, { name, area, defaultDirection });
    if (result.kind === 'saved') onCreated(result.folder);
    return result;
  }

  const { control, isSaving, submitForm, requestClose, discardSheet } = useFolderForm({
    ...visibilityProps,
    defaultValues: { name: '', area: initialArea ?? areas[0] ?? 'business', isIncome: false },
    saveValues,
  });

  return (
    <>
      <ModalSheet
        isVisible={visibilityProps.isVisible}
        onClose={requestClose}
        title={translate('folders.newFolder')}
        footer={
          <ActionButton
            label={translate('folders.createFolder')}
            isLoading={isSaving}
            onPress={submitForm}
          />
        }
      >
        <FolderNameField control={control} autoFocus />
        {areas.length > 1 && (
          <Controller
            control={control}
            name="area"
            render={({ field }) => (
              <SegmentPicker
                label={translate('folders.area')}
                options={areas.map((value) => ({
                  value,
                  label: translate(`common.areas.${value}`),
                }))}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        )}
        <ListGroup>
          <Controller
            control={control}
            name="isIncome"
            render={({ field }) => (
              <SelectionRow
                role="switch"
                title={translate('folders.incomeFolder')}
                subtitle={translate('folders.incomeFolderHint')}
                isChecked={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </ListGroup>
      </ModalSheet>
      {discardSheet}
    </>
  );
}
