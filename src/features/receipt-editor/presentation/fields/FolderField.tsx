import type { ReactElement } from 'react';

import { StatusBadge } from '@/components/badges/StatusBadge';
import { SelectField } from '@/components/forms/SelectField';
import { getFolderIcon } from '@/features/tax/domain/folderPresets';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useLayout } from '@/infrastructure/theme/useLayout';

import { useFolderPicker } from './useFolderPicker';
import { useFieldValue } from '../form/useFieldValue';

export function FolderField(): ReactElement {
  const { translate } = useLocalizer();
  const { isTablet, isStacked } = useLayout();
  const { folder, openPicker, pickerSheet } = useFolderPicker();
  const isSuggested = useFieldValue('filingSource') === 'history' && folder !== null;
  const suggestedLabel = translate('editor.suggested');
  // A narrow column, or large text, leaves no room for the badge.
  const suggestionProps =
    isTablet || isStacked
      ? { labelDetail: suggestedLabel }
      : { trailing: <StatusBadge label={suggestedLabel} tone="accent" /> };

  return (
    <>
      <SelectField
        {...(isSuggested && suggestionProps)}
        label={translate('editor.fields.folder')}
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
