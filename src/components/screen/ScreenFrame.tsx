import { type ReactElement, type ReactNode, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { SIZES } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';

import { ScreenNoticeContext } from './ScreenNotice';
import { IsScrolledContext } from './useScreenScroll';

const MIN_TOP_PADDING = 12;

export interface ScreenFrameProps {
  /** Stays in place while the content scrolls. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Removes the width limit that keeps lines readable on tablets. */
  isFullWidth?: boolean;
  children?: ReactNode;
}

export function ScreenFrame({
  header,
  footer,
  isFullWidth = false,
  isScrolled = false,
  children,
}: ScreenFrameProps & { isScrolled?: boolean }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const notice = use(ScreenNoticeContext);

  return (
    <Background
      style={{ paddingTop: Math.max(top, MIN_TOP_PADDING), paddingLeft: left, paddingRight: right }}
    >
      <Content style={!isFullWidth && { maxWidth: SIZES.readableWidth }}>
        <IsScrolledContext value={isScrolled}>{header}</IsScrolledContext>
        {notice}
        {isScrolled && <HeaderDivider />}
        {children}
      </Content>
      {footer}
    </Background>
  );
}

const Background = styled.View`
  flex: 1;
  background-color: ${selectColor('background')};
`;

/** Marks the edge that the content scrolls under. It takes no space in the layout. */
const HeaderDivider = styled.View`
  height: 1px;
  margin-top: -1px;
  background-color: ${selectColor('border')};
`;

const Content = styled.View`
  flex: 1;
  width: 100%;
  align-self: center;
`;
