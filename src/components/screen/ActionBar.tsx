import { Children, type ReactElement, type ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import styled from 'styled-components/native';

import { SIZES } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';
import { useLayout } from '@/infrastructure/theme/useLayout';

import { Row } from '../layout/Row';
import { MIN_FOOTER_PADDING, useFooterPadding } from '../layout/useFooterPadding';

interface ActionBarProps {
  /** A row above the buttons. */
  accessory?: ReactNode;
  /** The buttons, not wrapped in a fragment. They stack when their labels do not fit one row. */
  children: ReactNode;
}

export function ActionBar({ accessory, children }: ActionBarProps): ReactElement {
  const { isTablet, screenMargin } = useLayout();
  const paddingBottom = useFooterPadding();

  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - MIN_FOOTER_PADDING }}>
      <Bar style={{ paddingBottom, paddingTop: accessory ? 0 : MIN_FOOTER_PADDING }}>
        <Content style={{ paddingHorizontal: screenMargin }}>
          {accessory}
          <Row gap={10} justify="flex-end" isWrapping>
            {Children.map(children, (child) => child && <Slot $isTablet={isTablet}>{child}</Slot>)}
          </Row>
        </Content>
      </Bar>
    </KeyboardStickyView>
  );
}

const Bar = styled.View`
  border-top-width: 1px;
  border-top-color: ${selectColor('border')};
  background-color: ${selectColor('surface')};
`;

/** Aligns the buttons with the screen's content column on a tablet. */
const Content = styled.View`
  width: 100%;
  max-width: ${SIZES.readableWidth}px;
  align-self: center;
`;

const Slot = styled.View<{ $isTablet: boolean }>`
  min-width: ${({ $isTablet }) => ($isTablet ? 180 : 0)}px;
  max-width: 100%;
  flex-grow: ${({ $isTablet }) => ($isTablet ? 0 : 1)};
`;
