import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/icons/Icon';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { RADIUS, SHADOWS } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';

export const SCAN_BUTTON_LAYOUT = {
  size: 56,
  /** From the center to the bar's trailing edge. */
  centerInset: 46,
  /** From the bar's top edge down to the center. */
  centerDepth: 3,
  /** The height of the area above the bar, which holds the fade and the button's upper half. */
  overhang: 28,
};

const { size, centerInset, centerDepth, overhang } = SCAN_BUTTON_LAYOUT;

export function ScanButton({ onPress }: { onPress: () => void }): ReactElement {
  const { translate } = useLocalizer();

  return (
    <Circle
      aria-label={translate('navigation.addReceipt')}
      onPress={() => onPress()}
      style={{ boxShadow: SHADOWS.scanButton }}
    >
      <Icon name="line-scan" size={28} color="onPrimary" />
    </Circle>
  );
}

const Circle = styled(Touchable)`
  position: absolute;
  top: ${overhang + centerDepth - size / 2}px;
  right: ${centerInset - size / 2}px;
  width: ${size}px;
  height: ${size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS.full}px;
  background-color: ${selectColor('primary')};
`;
