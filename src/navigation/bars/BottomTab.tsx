import type { ReactElement } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';

import { CountBadge } from '@/components/badges/CountBadge';
import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/icons/Icon';
import { FittedText } from '@/components/text/FittedText';
import { RADIUS, SIZES } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';
import { useLayout } from '@/infrastructure/theme/useLayout';

import type { TabItem } from './useTabItems';

export function BottomTab({
  label,
  icon,
  isSelected,
  badgeCount,
  pressableProps,
}: TabItem): ReactElement {
  const { isStacked } = useLayout();
  const color = isSelected ? 'primary' : 'textSecondary';

  return (
    <Container {...pressableProps} style={{ paddingTop: isStacked ? 16 : 11 }}>
      <View>
        <Icon name={icon} size={isStacked ? 28 : 24} color={color} />
        {badgeCount > 0 && (
          <BadgeAnchor>
            <BadgeRing>
              <CountBadge count={badgeCount} />
            </BadgeRing>
          </BadgeAnchor>
        )}
      </View>
      {!isStacked && (
        <FittedText variant="tabLabel" weight={isSelected ? 600 : 500} color={color}>
          {label}
        </FittedText>
      )}
      {isSelected && <Dot />}
    </Container>
  );
}

const Container = styled(Touchable)`
  min-width: ${SIZES.touchTarget}px;
  flex-grow: 1;
  flex-shrink: 1;
  align-items: center;
  gap: 2px;
`;

/** An explicit width keeps Yoga from wrapping the count at the icon's width. */
const BadgeAnchor = styled.View`
  position: absolute;
  top: -7px;
  left: 16px;
  width: 40px;
  align-items: flex-start;
  pointer-events: none;
`;

const BadgeRing = styled.View`
  padding: 2px;
  border-radius: ${RADIUS.full}px;
  background-color: ${selectColor('surface')};
`;

const Dot = styled.View`
  width: 4px;
  height: 4px;
  border-radius: ${RADIUS.full}px;
  background-color: ${selectColor('primary')};
`;
