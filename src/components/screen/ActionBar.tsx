import { Children, type ReactElement, type ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import styled from 'styled-components/native';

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
      <Bar
        style={{
          paddingHorizontal: screenMargin,
          paddingBottom,
          paddingTop: accessory ? 0 : MIN_FOOTER_PADDING,
        }}
      >
        {accessory}
        <Row gap={10} justify="flex-end" isWrapping>
          {Children.map(children, (child) => child && <Slot $isTablet={isTablet}>{child}</Slot>)}
        </Row>
      </Bar>
    </KeyboardStickyView>
  );
}

const Bar = styled.View`
  border-top-width: 1px;
  border-top-color: ${selectColor('border')};
  background-color: ${selectColor('surface')};
`;

const Slot = styled.View<{ $isTablet: boolean }>`
  min-width: ${({ $isTablet }) => ($isTablet ? 180 : 0)}px;
  max-width: 100%;
  flex-grow: ${({ $isTablet }) => ($isTablet ? 0 : 1)};
`;
