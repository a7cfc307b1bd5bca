import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';

import { Icon } from '@/components/icons/Icon';
import type { IconName } from '@/core/iconName';
import type { Receipt } from '@/core/records/receipt';
import type { Tone } from '@/infrastructure/theme/colors';
import { RADIUS } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';

import { getReceiptIcon } from './getReceiptIcon';
import { usePreview } from './usePreview';
import type { Preview } from '../data/rendering/createPreviewCache';

export const THUMBNAIL_SIZES = {
  small: { width: 40, height: 50, borderRadius: RADIUS.small },
  medium: { width: 48, height: 60, borderRadius: RADIUS.small },
  large: { width: 64, height: 80, borderRadius: RADIUS.control },
};

interface ReceiptThumbnailProps {
  receipt: Receipt;
  size: keyof typeof THUMBNAIL_SIZES;
}

function getFallbackIcon(receipt: Receipt, preview: Preview | null): IconName | null {
  if (receipt.fileHash === null) return getReceiptIcon(receipt);
  if (preview?.kind === 'fileMissing') return 'cellphone-link';
  if (receipt.fileType === 'xml') return 'file-code-outline';
  return preview?.kind === 'unrenderable' ? 'file-alert-outline' : null;
}

export function ReceiptThumbnail({ receipt, size }: ReceiptThumbnailProps): ReactElement {
  const preview = usePreview(receipt, 'thumbnail');
  const fallbackIcon = getFallbackIcon(receipt, preview);
  const tone = receipt.fileHash === null ? receipt.area : 'neutral';
  const frameStyle = THUMBNAIL_SIZES[size];

  return (
    <Frame aria-hidden $tone={tone} style={frameStyle}>
      {preview?.kind === 'ready' && (
        <Image
          source={{ uri: preview.uri }}
          recyclingKey={preview.uri}
          cachePolicy="memory"
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
      )}
      {fallbackIcon && (
        <Icon name={fallbackIcon} size={frameStyle.width / 2} color={`${tone}Text`} />
      )}
    </Frame>
  );
}

const Frame = styled.View<{ $tone: Tone }>`
  align-items: center;
  justify-content: center;
  border: 1px solid ${selectColor('border')};
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`]};
  overflow: hidden;
`;
