import { type ReactElement, type ReactNode, useState } from 'react';
import styled from 'styled-components/native';

import type { IconName } from '@/core/iconName';
import type { Tone } from '@/infrastructure/theme/colors';
import { RADIUS, SIZES, SPACING } from '@/infrastructure/theme/metrics';

import { FieldMarker, type FieldMarkerProps } from './FieldMarker';
import { Outline } from '../cards/Outline';
import { IconTile } from '../icons/IconTile';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';

const MAX_NARROW_WIDTH = 170;

export interface FieldProps extends FieldMarkerProps {
  label: string;
  errorMessage?: string;
  /** Shown at the end of the label's line, such as a character count. */
  labelDetail?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** For a field inside a card, which has its own border. */
  isBorderless?: boolean;
}

interface FieldFrameProps extends FieldProps {
  isFocused?: boolean;
  children: ReactNode;
}

/** The box and the inset label that every kind of field shares. */
export function FieldFrame({
  label,
  errorMessage,
  labelDetail,
  icon,
  tone,
  leading,
  trailing,
  isBorderless = false,
  isLowConfidence = false,
  exactSource,
  isFocused = false,
  children,
}: FieldFrameProps): ReactElement {
  const [isNarrow, setIsNarrow] = useState(false);
  const hasError = Boolean(errorMessage);

  return (
    <Box
      gap={8}
      $isLowConfidence={isLowConfidence}
      $isBorderless={isBorderless}
      onLayout={(event) => setIsNarrow(event.nativeEvent.layout.width <= MAX_NARROW_WIDTH)}
    >
      {leading}
      {icon && <IconTile icon={icon} tone={tone} size={32} />}
      <Content flex={1} gap={2}>
        <Row justify="space-between" isWrapping style={{ columnGap: 4 }}>
          <AppText variant="fieldLabel" color="textSecondary">
            {label}
          </AppText>
          {Boolean(labelDetail) && (
            <AppText variant="fieldLabel" color="textSecondary">
              {labelDetail}
            </AppText>
          )}
          <FieldMarker
            isLowConfidence={isLowConfidence}
            exactSource={exactSource}
            isNarrow={isNarrow}
          />
        </Row>
        {children}
      </Content>
      {trailing}
      {(hasError || isFocused) && (
        <Outline $color={hasError ? 'errorText' : 'accentText'} $radius={RADIUS.control} />
      )}
    </Box>
  );
}

const Box = styled(Row)<{ $isLowConfidence: boolean; $isBorderless: boolean }>`
  min-height: ${SIZES.field}px;
  padding: 0 ${SPACING.rowPadding}px;
  border-width: ${({ $isBorderless }) => ($isBorderless ? 0 : 1)}px;
  border-color: ${({ theme, $isLowConfidence }) => theme.colors[$isLowConfidence ? 'warning' : 'border']};
  border-radius: ${RADIUS.control}px;
  background-color: ${({ theme, $isLowConfidence }) => theme.colors[$isLowConfidence ? 'warningTint' : 'surface']};
`;

const Content = styled(Column)`
  padding: 8px 0;
`;
