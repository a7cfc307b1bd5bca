import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { IconLabel } from '@/components/text/IconLabel';
import type { IconName } from '@/core/iconName';
import { RADIUS } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';

interface StatusPillProps {
  /** A check mark replaces it when `isSuccess` is true. */
  icon: IconName;
  isSuccess: boolean;
  children: string;
}

/** A status line for a dark background. */
export function StatusPill({ icon, isSuccess, children }: StatusPillProps): ReactElement {
  useAnnouncement(children);

  return (
    <Pill>
      <IconLabel
        icon={isSuccess ? 'check-circle' : icon}
        iconColor={isSuccess ? 'onGradientSuccess' : 'accent'}
        variant="label"
        color="onGradient"
      >
        {children}
      </IconLabel>
    </Pill>
  );
}

const Pill = styled.View`
  max-width: 100%;
  align-self: center;
  padding: 8px 14px;
  border: 1px solid ${selectColor('onGradientMuted')};
  border-radius: ${RADIUS.sheet}px;
  background-color: ${selectColor('gradientStart')};
`;
