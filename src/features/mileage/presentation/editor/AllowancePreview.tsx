import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import styled from 'styled-components/native';

import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AmountText } from '@/components/text/AmountText';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { RADIUS, SPACING } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';
import { useLayout } from '@/infrastructure/theme/useLayout';

import type { TripForm } from './useTripForm';
import { useTripValues } from './useTripValues';
import { previewAllowance } from '../../domain/form/previewAllowance';

/** Matches the buttons below it, which are at the trailing edge on a tablet. */
const TABLET_STYLE: ViewStyle = { width: 370, alignSelf: 'flex-end' };

export function AllowancePreview({ form }: { form: TripForm }): ReactElement {
  const localizer = useLocalizer();
  const { isTablet } = useLayout();
  const { allowance, explanation } = previewAllowance(useTripValues(form), form.context, localizer);

  return (
    <Container accessible gap={8} isWrapping style={isTablet && TABLET_STYLE}>
      <Column style={{ flexGrow: 1, flexBasis: '50%' }}>
        <AppText variant="label">{localizer.translate('mileage.allowance')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {explanation}
        </AppText>
      </Column>
      <AmountText variant="title">
        {localizer.formatMoney(allowance, form.context.currency)}
      </AmountText>
    </Container>
  );
}

const Container = styled(Row)`
  margin: 10px 0;
  padding: 8px ${SPACING.cardPadding}px;
  border-radius: ${RADIUS.card}px;
  background-color: ${selectColor('accentTint')};
`;
