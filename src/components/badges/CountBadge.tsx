import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { RADIUS } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';

import { AppText } from '../text/AppText';

const MAX_DISPLAYED_COUNT = 99;

export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;

  return (
    <Pill>
      <AppText variant="tabLabel" weight={600} color="onAccent">
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </Pill>
  );
}

const Pill = styled.View`
  min-width: 18px;
  height: 18px;
  align-items: center;
  justify-content: center;
  padding: 0 4px;
  border-radius: ${RADIUS.full}px;
  background-color: ${selectColor('accent')};
`;
