import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';

import { SPACING } from '@/infrastructure/theme/metrics';

import { CenteredMessage, type CenteredMessageProps } from './CenteredMessage';
import { Illustration, type IllustrationName } from '../artwork/Illustration';

interface EmptyStateProps extends CenteredMessageProps {
  illustration: IllustrationName;
  /** The action buttons. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Container>
      <Illustration name={illustration} />
      <CenteredMessage title={title} message={message} />
      {Boolean(children) && <Actions>{children}</Actions>}
    </Container>
  );
}

const Container = styled.View`
  width: 100%;
  max-width: 400px;
  flex-grow: 1;
  align-items: center;
  align-self: center;
  justify-content: center;
  gap: 16px;
  padding: 16px 20px;
`;

const Actions = styled.View`
  align-self: stretch;
  gap: ${SPACING.cardGap}px;
  padding: 8px 4px 0;
`;
