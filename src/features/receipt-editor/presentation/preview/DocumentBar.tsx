import type { ReactElement } from 'react';

import { Icon } from '@/components/icons/Icon';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { ReceiptThumbnail } from '@/features/receipts/presentation/ReceiptThumbnail';

import { PreviewButton } from './PreviewButton';
import { COLLAPSED_PREVIEW_HEIGHT } from './usePreviewHeight';
import { useEditor } from '../form/useEditor';

interface DocumentBarProps {
  title: string;
  subtitle: string;
}

export function DocumentBar({ title, subtitle }: DocumentBarProps): ReactElement {
  const { receipt } = useEditor();

  return (
    <PreviewButton>
      <Row gap={12} style={{ minHeight: COLLAPSED_PREVIEW_HEIGHT, padding: 10, paddingRight: 16 }}>
        <ReceiptThumbnail receipt={receipt} size="small" />
        <Column flex={1}>
          <AppText weight={500} color="onGradient" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" color="onGradientSecondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        </Column>
        <Icon name="arrow-expand" color="onGradient" />
      </Row>
    </PreviewButton>
  );
}
