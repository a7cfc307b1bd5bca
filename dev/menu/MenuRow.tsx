import type { PropsWithChildren, ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { MENU_COLORS } from './menuColors';

export function MenuRow({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <Row role="group" aria-label={label}>
      <Label>{label}</Label>
      <Buttons>{children}</Buttons>
    </Row>
  );
}

const Row = styled.View`
  flex-direction: row;
`;

const Label = styled.Text`
  width: 84px;
  padding-top: 8px;
  font-size: 13px;
  color: ${MENU_COLORS.textSecondary};
`;

const Buttons = styled.View`
  flex: 1;
  flex-flow: row wrap;
  gap: 6px;
`;
