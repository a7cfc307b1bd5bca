import { type ReactElement, useState } from 'react';
import styled from 'styled-components/native';

import { Skeleton } from '@/components/feedback/Skeleton';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import type { RenderedPdfPage } from '@/infrastructure/services/captureServices';
import { RADIUS, SIZES } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';

import { OutlinedPage } from './OutlinedPage';
import { PreviewButton } from './PreviewButton';
import { usePreviewHeight } from './usePreviewHeight';

interface PagePreviewProps {
  /** Null while the page is being rendered. */
  page: RenderedPdfPage | null;
  pageIndex: number;
}

export function PagePreview({ page, pageIndex }: PagePreviewProps): ReactElement {
  const height = usePreviewHeight();
  const [width, setWidth] = useState(0);

  return (
    <PreviewButton
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {!page && (
        <Skeleton>
          <PagePlaceholder style={{ height }} />
        </Skeleton>
      )}
      {page && width > 0 && <OutlinedPage page={page} viewport={{ width, height }} />}
      <EnlargeBadge>
        {page && page.pageCount > 1 && (
          <AppText variant="fieldLabel" weight={600} color="onGradient" maxFontSizeMultiplier={1}>
            {`${pageIndex + 1}/${page.pageCount}`}
          </AppText>
        )}
        <Icon name="arrow-expand" size={18} color="onGradient" />
      </EnlargeBadge>
    </PreviewButton>
  );
}

const PagePlaceholder = styled.View`
  width: 56%;
  align-self: center;
  margin-top: 10px;
  border-radius: ${RADIUS.small}px;
  background-color: ${selectColor('onGradientMuted')};
`;

const EnlargeBadge = styled.View`
  position: absolute;
  left: 8px;
  bottom: 8px;
  min-width: ${SIZES.touchTarget}px;
  height: ${SIZES.touchTarget}px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 4px;
  padding: 0 12px;
  border-radius: ${RADIUS.full}px;
  background-color: ${selectColor('onGradientMuted')};
`;
