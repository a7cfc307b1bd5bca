import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { SPACING } from '@/infrastructure/theme/metrics';

import { type LabeledAction, LinkButton } from '../buttons/LinkButton';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';

interface SectionHeaderProps {
  title: string;
  variant?: 'overline' | 'heading';
  detail?: string;
  action?: LabeledAction;
  /** Adds the vertical gaps that a virtualized list lacks. */
  isListItem?: boolean;
}

export function SectionHeader({
  title,
  variant = 'overline',
  detail,
  action,
  isListItem = false,
}: SectionHeaderProps): ReactElement {
  const isOverline = variant === 'overline';

  return (
    <Container justify="space-between" isWrapping $isOverline={isOverline} $isListItem={isListItem}>
      <Label role="heading" variant={variant} color={isOverline ? 'textSecondary' : 'text'}>
        {title}
      </Label>
      {Boolean(detail) && (
        <Label variant={isOverline ? 'caption' : 'label'} weight={500} color="textSecondary">
          {detail}
        </Label>
      )}
      {action && <LinkButton {...action} variant={isOverline ? 'caption' : 'label'} isInline />}
    </Container>
  );
}

const Container = styled(Row)<{ $isOverline: boolean; $isListItem: boolean }>`
  column-gap: ${SPACING.rowGap}px;
  margin: ${({ $isListItem }) => ($isListItem ? SPACING.cardGap : 0)}px 0;
  padding: ${({ $isOverline }) => ($isOverline ? '10px 4px 0' : '8px 0 0')};
`;

const Label = styled(AppText)`
  max-width: 100%;
`;
