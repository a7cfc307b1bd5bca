import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { SelectField } from '@/components/forms/SelectField';
import { AREA_ICONS } from '@/components/icons/iconNames';
import { SectionHeader } from '@/components/screen/SectionHeader';
import { SegmentPicker } from '@/components/selection/SegmentPicker';
import { AREAS } from '@/core/records/fields';
import { FolderPickerSheet } from '@/features/folders/presentation/FolderPickerSheet';
import { useFolder } from '@/features/folders/presentation/useFolder';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import type { TripForm } from './useTripForm';
import { chooseArea } from '../../domain/form/tripFormEdits';

function PropertyField({ form }: { form: TripForm }): ReactElement {
  const { translate } = useLocalizer();
  const { field, fieldState } = useController({ control: form.control, name: 'folderId' });
  const property = useFolder(field.value);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const errorCode = fieldState.error?.message;

  return (
    <>
      <SelectField
        label={translate('mileage.fields.property')}
        icon={AREA_ICONS.rental}
        tone="rental"
        value={property?.name ?? null}
        placeholder={translate('mileage.placeholders.property')}
        errorMessage={errorCode && form.formatError(errorCode)}
        onPress={() => setIsPickerVisible(true)}
      />
      <FolderPickerSheet
        isVisible={isPickerVisible}
        areas={['rental']}
        newFolderArea="rental"
        value={field.value}
        onSelect={(folder) => field.onChange(folder.id)}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

export function AreaFields({ form }: { form: TripForm }): ReactElement {
  const { translate } = useLocalizer();
  const area = useWatch({ control: form.control, name: 'area' });

  return (
    <>
      <SectionHeader title={translate('folders.area')} />
      <SegmentPicker
        label={translate('folders.area')}
        options={AREAS.map((value) => ({ value, label: translate(`common.areas.${value}`) }))}
        value={area}
        onChange={(value) => form.editValues(chooseArea(value))}
      />
      {area === 'rental' && <PropertyField form={form} />}
    </>
  );
}
