import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { FormInputField } from '@/components/forms/FormInputField';
import { MAX_FOLDER_NAME_LENGTH } from '@/core/records/folder';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { FolderIcon } from './FolderIcon';
import type { FolderFormValues } from '../domain/folderForm';
import { type FolderNameError, normalizeFolderName } from '../domain/folderName';

interface FolderNameFieldProps {
  control: Control<FolderFormValues>;
  taxPreset?: string | null;
  autoFocus?: boolean;
  onSubmitEditing?: () => void;
}

export function FolderNameField({
  control,
  taxPreset = null,
  ...inputProps
}: FolderNameFieldProps): ReactElement {
  const { translate } = useLocalizer();
  const [name, area] = useWatch({ control, name: ['name', 'area'] });

  return (
    <FormInputField
      {...inputProps}
      control={control}
      name="name"
      label={translate('folders.name')}
      labelDetail={`${normalizeFolderName(name).length} / ${MAX_FOLDER_NAME_LENGTH}`}
      leading={<FolderIcon folder={{ area, taxPreset }} size={32} />}
      enterKeyHint="done"
      formatError={(error) =>
        translate(`folders.nameErrors.${error as FolderNameError}`, {
          maxLength: MAX_FOLDER_NAME_LENGTH,
        })
      }
    />
  );
}
