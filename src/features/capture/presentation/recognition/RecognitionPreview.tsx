import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

import { Column } from '@/components/layout/Column';
import type { Receipt } from '@/core/records/receipt';
import { usePreview } from '@/features/receipts/presentation/usePreview';
import { RADIUS, SHADOWS } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';

import { ScanLine } from './ScanLine';

const MAX_SIZE = { width: 264, height: 370 };
const MAX_WINDOW_HEIGHT_RATIO = 0.44;

export function RecognitionPreview({ receipt }: { receipt: Receipt }): ReactElement {
  const preview = usePreview(receipt, 'page');
  const page = preview?.kind === 'ready' ? preview : null;
  const { width, height } = page ?? MAX_SIZE;
  const { height: windowHeight, fontScale } = useWindowDimensions();
  // Larger text needs more of the window.
  const maxHeight = Math.min(MAX_SIZE.height, (windowHeight * MAX_WINDOW_HEIGHT_RATIO) / fontScale);
  const scale = Math.min(MAX_SIZE.width / width, maxHeight / height);

  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ height: maxHeight, marginBottom: 16 }}
    >
      <Paper style={{ width: width * scale, height: height * scale, boxShadow: SHADOWS.toast }}>
        {page && <Image source={page.uri} style={{ flex: 1, borderRadius: RADIUS.small }} />}
        <ScanLine height={height * scale} />
      </Paper>
    </Column>
  );
}

const Paper = styled.View`
  border-radius: ${RADIUS.small}px;
  background-color: ${selectColor('paper')};
`;
