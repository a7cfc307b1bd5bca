import type { ReactElement } from 'react';

import { SelectField } from '@/components/forms/SelectField';
import { AppText } from '@/components/text/AppText';
import { getFolderIcon } from '@/features/tax/domain/folderPresets';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { useFolderPicker } from './useFolderPicker';
import { useFieldValue } from '../form/useFieldValue';

export function FolderField(): ReactElement {
  const { translate } = useLocalizer();
  const { folder, openPicker, pickerSheet } = useFolderPicker();
  const isSuggested = useFieldValue('filingSource') === 'history' && folder !== null;
  const suggestedLabel = (
    <AppText variant="fieldLabel" weight={600} color="accentText">
      {translate('editor.suggested')}
    </AppText>
  );

  return (
    <>
      <SelectField
        label={translate('editor.fields.folder')}
        labelDetail={isSuggested && suggestedLabel}
        icon={folder ? getFolderIcon(folder) : 'inbox-outline'}
        tone={folder?.area ?? 'neutral'}
        value={folder?.name ?? null}
        placeholder={translate('folders.picker.keepInInbox')}
        onPress={openPicker}
      />
      {pickerSheet}
    </>
  );
}
