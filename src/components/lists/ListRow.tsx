import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, View, type ViewStyle } from 'react-native';
import styled from 'styled-components/native';

import type { IconName } from '@/core/iconName';
import type { Tone } from '@/infrastructure/theme/colors';
import { SIZES, SPACING } from '@/infrastructure/theme/metrics';
import { useLayout } from '@/infrastructure/theme/useLayout';

import { RowDivider } from './RowDivider';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { IconTile } from '../icons/IconTile';
import { Column } from '../layout/Column';
import { AppText } from '../text/AppText';

const ROW_STYLE: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.rowGap,
  paddingLeft: SPACING.rowPadding,
};

export interface ListRowProps extends AccessibilityProps {
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Takes the position of the icon tile. */
  leading?: ReactNode;
  /** Secondary text after the title. */
  value?: string;
  /** An amount or a badge. Like `value`, it moves below the title at a large font scale. */
  trailing?: ReactNode;
  /** An indicator that always stays at the trailing edge. */
  accessory?: ReactNode;
  hasChevron?: boolean;
  hasDivider?: boolean;
  isCompact?: boolean;
  /** Limits `title` and `subtitle` to one line each, for names that the user typed. */
  isTruncated?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  accessory,
  hasChevron = false,
  hasDivider = true,
  isCompact = false,
  isTruncated = false,
  isDisabled = false,
  onPress,
  onLongPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { isStacked } = useLayout();
  const lineCount = isTruncated && !isStacked ? 1 : undefined;

  const content = (
    <>
      {leading}
      {icon && !isStacked && <IconTile icon={icon} tone={tone} size={isCompact ? 32 : 40} />}
      <Body $isCompact={isCompact}>
        <Column
          flex={1}
          gap={isStacked ? 2 : 8}
          style={!isStacked && { flexDirection: 'row', alignItems: 'center' }}
        >
          <Column flex={isStacked ? undefined : 1}>
            <AppText
              weight={500}
              color={isDisabled ? 'textSecondary' : 'text'}
              numberOfLines={lineCount}
            >
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText variant="caption" color="textSecondary" numberOfLines={lineCount}>
                {subtitle}
              </AppText>
            )}
          </Column>
          {Boolean(value || trailing) && (
            <Trailing $isStacked={isStacked}>
              {Boolean(value) && (
                <AppText color="textSecondary" align={isStacked ? 'left' : 'right'}>
                  {value}
                </AppText>
              )}
              {trailing}
            </Trailing>
          )}
        </Column>
        {accessory}
        {hasChevron && (
          <Chevron>
            <Icon name="chevron-right" color="textSecondary" />
          </Chevron>
        )}
        {hasDivider && <RowDivider />}
      </Body>
    </>
  );

  if (!onPress)
    return (
      <View style={ROW_STYLE} {...accessibilityProps}>
        {content}
      </View>
    );
  return (
    <Touchable
      style={ROW_STYLE}
      disabled={isDisabled}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const Body = styled.View<{ $isCompact: boolean }>`
  flex: 1;
  min-height: ${({ $isCompact }) => ($isCompact ? SIZES.compactRow : SIZES.row)}px;
  flex-direction: row;
  align-items: center;
  align-self: stretch;
  gap: ${SPACING.rowGap}px;
  padding: 8px ${SPACING.rowPadding}px 9px 0;
`;

const Trailing = styled.View<{ $isStacked: boolean }>`
  max-width: ${({ $isStacked }) => ($isStacked ? 100 : 55)}%;
  align-items: ${({ $isStacked }) => ($isStacked ? 'flex-start' : 'flex-end')};
  gap: 2px;
`;

const Chevron = styled.View`
  margin-left: -10px;
`;
