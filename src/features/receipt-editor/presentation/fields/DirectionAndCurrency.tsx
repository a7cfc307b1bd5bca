import { type ReactElement, useState } from 'react';

import { PillButton } from '@/components/buttons/PillButton';
import { DIRECTION_ICONS } from '@/components/icons/iconNames';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { SegmentPicker } from '@/components/selection/SegmentPicker';
import { CurrencySheet } from '@/components/sheets/CurrencySheet';
import { IconLabel } from '@/components/text/IconLabel';
import { DIRECTIONS } from '@/core/records/fields';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { changeCurrency } from '../../domain/amountEdits';
import { chooseDirection } from '../../domain/filingEdits';
import { useEditor } from '../form/useEditor';
import { useFieldMarker } from '../form/useFieldMarker';
import { useFieldValue } from '../form/useFieldValue';

export function DirectionAndCurrency(): ReactElement {
  const localizer = useLocalizer();
  const { translate } = localizer;
  const { editValues } = useEditor();
  const direction = useFieldValue('direction');
  const currency = useFieldValue('currency');
  const { markerProps, markVisited } = useFieldMarker('currency');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(): void {
    markVisited();
    setIsSheetVisible(true);
  }

  return (
    <>
      <Row gap={8}>
        <Column flex={1}>
          <SegmentPicker
            label={translate('editor.fields.direction')}
            options={DIRECTIONS.map((value) => ({
              value,
              label: translate(`common.directions.${value}`),
              icon: DIRECTION_ICONS[value],
            }))}
            value={direction}
            onChange={(value) => editValues((values) => chooseDirection(values, value))}
          />
        </Column>
        <PillButton
          label={currency}
          accessibilityLabel={`${translate('common.currency.title')}, ${currency}`}
          radius="control"
          hasChevron
          onPress={openSheet}
        />
      </Row>
      {markerProps.isLowConfidence && (
        <Row justify="flex-end">
          <IconLabel icon="eye-outline" variant="fieldLabel" weight={600} color="warningText">
            {translate('editor.checkCurrency')}
          </IconLabel>
        </Row>
      )}
      <CurrencySheet
        isVisible={isSheetVisible}
        value={currency}
        onClose={() => setIsSheetVisible(false)}
        onSelect={(value) => editValues((values) => changeCurrency(values, value, localizer))}
      />
    </>
  );
}
