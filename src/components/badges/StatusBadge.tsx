import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import type { IconName } from '@/core/iconName';
import type { Tone } from '@/infrastructure/theme/colors';
import { RADIUS } from '@/infrastructure/theme/metrics';

import { Icon } from '../icons/Icon';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';

interface StatusBadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function StatusBadge({ label, tone = 'accent', icon }: StatusBadgeProps): ReactElement {
  return (
    <Pill gap={4} $tone={tone}>
      {icon && <Icon name={icon} size={12} color={`${tone}Text`} />}
      <AppText variant="fieldLabel" weight={600} color={`${tone}Text`}>
        {label}
      </AppText>
    </Pill>
  );
}

const Pill = styled(Row)<{ $tone: Tone }>`
  padding: 3px 8px;
  border-radius: ${RADIUS.full}px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`]};
`;
