import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { Column } from '@/components/layout/Column';
import { SectionHeader } from '@/components/screen/SectionHeader';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { SPACING } from '@/infrastructure/theme/metrics';
import { useLayout } from '@/infrastructure/theme/useLayout';

import { AreaField } from './AreaField';
import { FolderField } from './FolderField';
import { MoreDetails } from './MoreDetails';
import { ReceiptCategoryField } from './ReceiptCategoryField';
import { RecurrenceField } from './RecurrenceField';
import { TextField } from './TextField';
import { ValueFields } from './ValueFields';
import { WithholdingField } from './WithholdingField';
import { isRepetitionCommon } from '../../domain/getApplicableDetails';
import { useEditor } from '../form/useEditor';

/** The values and the filing fields, side by side on a tablet. */
export function ReceiptFields({ folderFieldRef }: { folderFieldRef: Ref<View> }): ReactElement {
  const { translate } = useLocalizer();
  const { isTablet, isStacked } = useLayout();
  const { receipt } = useEditor();
  const hasTwoColumns = isTablet && !isStacked;

  return (
    <Column gap={hasTwoColumns ? 14 : 0} style={hasTwoColumns && { flexDirection: 'row' }}>
      <Column gap={SPACING.cardGap} flex={hasTwoColumns ? 5 : undefined}>
        <ValueFields />
        <WithholdingField direction="income" />
      </Column>
      <Column gap={SPACING.cardGap} flex={hasTwoColumns ? 4 : undefined}>
        {!hasTwoColumns && <SectionHeader title={translate('editor.fileUnder')} />}
        <AreaField hasIcons={!hasTwoColumns} />
        <View ref={folderFieldRef} collapsable={false}>
          <FolderField />
        </View>
        <ReceiptCategoryField />
        <TextField
          name="note"
          label={translate('editor.fields.note')}
          placeholder={translate('editor.placeholders.note')}
          multiline
        />
        {isRepetitionCommon(receipt) && <RecurrenceField />}
        <MoreDetails />
      </Column>
    </Column>
  );
}
