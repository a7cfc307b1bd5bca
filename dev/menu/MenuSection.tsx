import type { PropsWithChildren, ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { MENU_COLORS } from './menuColors';

type MenuSectionProps = PropsWithChildren<{ title: string; note?: string }>;

export function MenuSection({ title, note, children }: MenuSectionProps): ReactElement {
  return (
    <Section>
      <Title role="heading">{title}</Title>
      {children}
      {note !== undefined && <Note selectable>{note}</Note>}
    </Section>
  );
}

const Section = styled.View`
  gap: 8px;
  padding: 14px 16px;
  border-top-width: 1px;
  border-color: ${MENU_COLORS.control};
`;

const Title = styled.Text`
  font-size: 14px;
  font-weight: 600;
  color: ${MENU_COLORS.text};
`;

const Note = styled.Text`
  font-size: 12px;
  line-height: 17px;
  color: ${MENU_COLORS.textSecondary};
`;
