import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { SCROLL_CONTENT_STYLE, useScreenScroll } from './useScreenScroll';

export function ScrollScreen({ children, ...frameProps }: ScreenFrameProps): ReactElement {
  const { isScrolled, contentPadding, scrollProps } = useScreenScroll({
    hasFooter: Boolean(frameProps.footer),
  });

  return (
    <ScreenFrame {...frameProps} isScrolled={isScrolled}>
      <ScrollView {...scrollProps} contentContainerStyle={[SCROLL_CONTENT_STYLE, contentPadding]}>
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
