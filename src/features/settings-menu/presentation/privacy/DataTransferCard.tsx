import type { ReactElement } from 'react';

import { StatusBadge } from '@/components/badges/StatusBadge';
import { Card } from '@/components/cards/Card';
import { IconTile } from '@/components/icons/IconTile';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { PRO_FEATURE_ICONS } from '@/features/pro/presentation/proFeatureIcons';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

const TRANSFER_ICONS = {
  exchangeRates: 'swap-horizontal',
  location: 'map-marker-outline',
  purchase: 'store-outline',
  diagnostics: 'line-scan',
  deviceBackup: 'cellphone',
  sharing: PRO_FEATURE_ICONS.export,
  cloudSync: PRO_FEATURE_ICONS.cloudSync,
  nasSync: PRO_FEATURE_ICONS.nasSync,
} as const;

const DETAIL_NAMES = ['trigger', 'content', 'recipient'] as const;

interface DataTransferCardProps {
  transfer: keyof typeof TRANSFER_ICONS;
  /** Set for a transfer that has an on/off setting. */
  isEnabled?: boolean;
}

export function DataTransferCard({ transfer, isEnabled }: DataTransferCardProps): ReactElement {
  const { translate } = useLocalizer();

  return (
    <Card gap={10} padding={14}>
      <Row gap={12}>
        <IconTile icon={TRANSFER_ICONS[transfer]} size={32} />
        <AppText role="heading" weight={600} style={{ flexGrow: 1 }}>
          {translate(`settings.privacy.${transfer}.title`)}
        </AppText>
        {isEnabled !== undefined && (
          <StatusBadge
            tone={isEnabled ? 'success' : 'neutral'}
            label={translate(isEnabled ? 'settings.syncStatus.idle' : 'settings.syncStatus.off')}
          />
        )}
      </Row>
      {DETAIL_NAMES.map((name) => (
        <Column key={name} accessible>
          <AppText variant="fieldLabel" color="textSecondary">
            {translate(`settings.privacy.labels.${name}`)}
          </AppText>
          <AppText variant="label" weight={400}>
            {translate(`settings.privacy.${transfer}.${name}`)}
          </AppText>
        </Column>
      ))}
    </Card>
  );
}
