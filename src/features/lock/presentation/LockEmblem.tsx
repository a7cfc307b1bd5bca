import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { LogoMark } from '@/components/artwork/LogoMark';
import { Icon } from '@/components/icons/Icon';
import { RADIUS } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';

export function LockEmblem(): ReactElement {
  return (
    <Ring aria-hidden>
      <Disc />
      <LogoMark height={74} />
      <Badge>
        <Icon name="lock" size={22} color="gradientStart" />
      </Badge>
    </Ring>
  );
}

const Circle = styled.View`
  align-items: center;
  justify-content: center;
  border: 1px solid ${selectColor('onGradientMuted')};
  border-radius: ${RADIUS.full}px;
`;

const Ring = styled(Circle)`
  width: 232px;
  height: 232px;
  align-self: center;
  margin-bottom: 16px;
`;

const Disc = styled(Circle)`
  position: absolute;
  width: 168px;
  height: 168px;
  opacity: 0.6;
  background-color: ${selectColor('onGradientMuted')};
`;

const Badge = styled(Circle)`
  position: absolute;
  right: 34px;
  bottom: 34px;
  width: 44px;
  height: 44px;
  background-color: ${selectColor('onGradient')};
`;
