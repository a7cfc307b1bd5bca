import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';

import { CountBadge } from '@/components/badges/CountBadge';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import type { PickedFile } from '@/infrastructure/services/captureServices';
import { RADIUS, SPACING } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';

const CONTENT_STYLE = { gap: SPACING.cardGap, paddingBottom: SPACING.cardGap };

export function PageStrip({ pages }: { pages: readonly PickedFile[] }): ReactElement {
  const { translate } = useLocalizer();

  return (
    <ScrollView horizontal contentContainerStyle={CONTENT_STYLE}>
      {pages.map(({ uri }, index) => (
        <Page
          key={uri}
          accessible
          role="img"
          aria-label={translate('capture.pages.pageLabel', { pageNumber: index + 1 })}
        >
          <Image source={uri} cachePolicy="none" contentPosition="top" style={{ flex: 1 }} />
          <PageNumber>
            <CountBadge count={index + 1} />
          </PageNumber>
        </Page>
      ))}
    </ScrollView>
  );
}

const Page = styled.View`
  width: 102px;
  height: 136px;
  overflow: hidden;
  border: 1px solid ${selectColor('border')};
  border-radius: ${RADIUS.control}px;
  background-color: ${selectColor('surfaceMuted')};
`;

const PageNumber = styled.View`
  position: absolute;
  right: 6px;
  bottom: 6px;
`;
