import type { ReactElement } from 'react';

import { AREA_ICONS } from '@/components/icons/iconNames';
import { SegmentPicker } from '@/components/selection/SegmentPicker';
import { AREAS } from '@/core/records/fields';
import { suggestArea } from '@/features/extraction/domain/suggestArea';
import { useTaxSettings } from '@/features/settings/presentation/useTaxSettings';
import type { TranslationKey } from '@/infrastructure/localization/translations';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { FieldHint } from './FieldHint';
import { chooseArea } from '../../domain/filingEdits';
import { useEditor } from '../form/useEditor';
import { useFieldValue } from '../form/useFieldValue';

/** Returns the text that explains why the selected area is suggested, or null if it is not. */
function useSuggestionReason(): TranslationKey | null {
  const { ocrText } = useEditor().receiptText;
  const area = useFieldValue('area');
  const filingSource = useFieldValue('filingSource');

  if (filingSource === 'history') return 'editor.areaReasons.history';
  if (filingSource === 'user' || ocrText === '') return null;
  const suggestion = suggestArea(ocrText);
  return suggestion.area === area ? `editor.areaReasons.${suggestion.reason}` : null;
}

export function AreaField({ hasIcons }: { hasIcons: boolean }): ReactElement {
  const { translate } = useLocalizer();
  const { jurisdiction } = useTaxSettings();
  const { editValues } = useEditor();
  const area = useFieldValue('area');
  const reasonKey = useSuggestionReason();

  return (
    <>
      <SegmentPicker
        label={translate('folders.area')}
        options={AREAS.map((value) => ({
          value,
          label: translate(`common.areas.${value}`),
          icon: hasIcons ? AREA_ICONS[value] : undefined,
        }))}
        value={area}
        onChange={(value) => editValues((values) => chooseArea(values, value, jurisdiction))}
      />
      {reasonKey && <FieldHint icon="lightbulb-on-outline">{translate(reasonKey)}</FieldHint>}
    </>
  );
}
