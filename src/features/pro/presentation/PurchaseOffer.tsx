import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { LogoMark } from '@/components/artwork/LogoMark';
import { IconButton } from '@/components/buttons/IconButton';
import { GradientCard } from '@/components/cards/GradientCard';
import { IconTile } from '@/components/icons/IconTile';
import { Column } from '@/components/layout/Column';
import { ListRow } from '@/components/lists/ListRow';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { PRO_FEATURE_ICONS } from './proFeatureIcons';

const PRO_FEATURES = ['export', 'backup', 'cloudSync', 'nasSync', 'themes'] as const;

export function PurchaseOffer({ onClose }: { onClose: () => void }): ReactElement {
  const { translate } = useLocalizer();

  return (
    <>
      <GradientCard>
        <Column gap={8} align="center" style={{ paddingVertical: 6 }}>
          <LogoMark height={54} />
          <Column>
            <AppText role="heading" variant="titleLarge" color="onGradient" align="center">
              {translate('pro.name')}
            </AppText>
            <AppText color="onGradientSecondary" align="center">
              {translate('pro.tagline')}
            </AppText>
          </Column>
        </Column>
        <CloseButtonSlot>
          <IconButton
            icon="close"
            variant="plain"
            color="onGradient"
            label={translate('common.close')}
            onPress={onClose}
          />
        </CloseButtonSlot>
      </GradientCard>
      <FeatureList>
        {PRO_FEATURES.map((feature) => (
          <ListRow
            key={feature}
            isCompact
            hasDivider={false}
            leading={<IconTile icon={PRO_FEATURE_ICONS[feature]} />}
            title={translate(`pro.features.${feature}.title`)}
            subtitle={translate(`pro.features.${feature}.description`)}
          />
        ))}
      </FeatureList>
    </>
  );
}

const CloseButtonSlot = styled.View`
  position: absolute;
  top: 6px;
  right: 6px;
`;

const FeatureList = styled.View`
  margin: 0 -6px;
`;
