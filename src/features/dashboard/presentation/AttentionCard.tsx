import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/icons/Icon';
import { Column } from '@/components/layout/Column';
import { AppText } from '@/components/text/AppText';
import type { AttentionReason } from '@/core/figureQuery';
import type { IconName } from '@/core/iconName';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import type { Tone } from '@/infrastructure/theme/colors';
import { RADIUS } from '@/infrastructure/theme/metrics';

const REASON_ICONS: Record<AttentionReason, IconName> = {
  inbox: 'inbox-arrow-down-outline',
  needsReview: 'eye-outline',
  rateMissing: 'swap-horizontal',
  incomplete: 'file-alert-outline',
};

interface AttentionCardProps {
  reason: AttentionReason;
  receiptCount: number;
}

export function AttentionCard({ reason, receiptCount }: AttentionCardProps): ReactElement {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const tone = reason === 'inbox' ? 'accent' : 'warning';
  const color = `${tone}Text` as const;
  const title = translate(`dashboard.attention.${reason}.title`, { count: receiptCount });
  const subtitle = translate(`dashboard.attention.${reason}.subtitle`);

  function openReceipts(): void {
    if (reason === 'inbox') navigation.navigate('Tabs', { screen: 'Inbox' });
    else navigation.navigate('AttentionReceipts', { reason });
  }

  return (
    <Container aria-label={`${title}, ${subtitle}`} onPress={openReceipts} $tone={tone}>
      <Icon name={REASON_ICONS[reason]} size={22} color={color} />
      <Labels flex={1}>
        <AppText variant="label" weight={600} color={color}>
          {title}
        </AppText>
        <AppText variant="fieldLabel" color={color}>
          {subtitle}
        </AppText>
      </Labels>
      <Icon name="chevron-right" size={18} color={color} />
    </Container>
  );
}

const Container = styled(Touchable)<{ $tone: Tone }>`
  min-height: 56px;
  flex-grow: 1;
  flex-direction: row;
  align-items: center;
  padding: 8px 6px 8px 12px;
  border-radius: ${RADIUS.card}px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`]};
`;

const Labels = styled(Column)`
  margin-left: 8px;
`;
