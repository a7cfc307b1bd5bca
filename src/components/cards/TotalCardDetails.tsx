import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import styled from 'styled-components/native';

import { selectColor } from '@/infrastructure/theme/selectColor';

import { Touchable } from '../buttons/Touchable';
import { Row } from '../layout/Row';
import { AmountText } from '../text/AmountText';
import { AppText } from '../text/AppText';

const DETAIL_STYLE: ViewStyle = { minWidth: '28%', maxWidth: '100%', flexGrow: 1 };

/** Extends the touch target to 44 points without changing the layout. */
const TOUCH_TARGET_STYLE: ViewStyle = { marginVertical: -3, paddingVertical: 3 };

export interface TotalCardDetail {
  label: string;
  secondaryLabel?: string | null;
  value: string;
  onPress?: () => void;
}

function Detail({ label, secondaryLabel, value, onPress }: TotalCardDetail): ReactElement {
  const content = (
    <>
      <AppText variant="fieldLabel" color="onGradientSecondary">
        {label}
      </AppText>
      {Boolean(secondaryLabel) && (
        <AppText variant="fieldLabel" color="onGradientSecondary">
          {secondaryLabel}
        </AppText>
      )}
      <AmountText color="onGradient">{value}</AmountText>
    </>
  );

  return onPress ? (
    <Touchable style={[DETAIL_STYLE, TOUCH_TARGET_STYLE]} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={DETAIL_STYLE}>
      {content}
    </View>
  );
}

export function TotalCardDetails({ details }: { details: TotalCardDetail[] }): ReactElement {
  return (
    <Container gap={8} align="flex-end" isWrapping>
      {details.map((detail) => (
        <Detail key={detail.label} {...detail} />
      ))}
    </Container>
  );
}

const Container = styled(Row)`
  margin-top: 12px;
  padding-top: 12px;
  border-top-width: 1px;
  border-top-color: ${selectColor('onGradientMuted')};
`;
