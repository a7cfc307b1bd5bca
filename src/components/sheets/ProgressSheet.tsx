import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';

import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { ModalSheet } from './ModalSheet';
import { ActionButton } from '../buttons/ActionButton';
import { ProgressBar } from '../feedback/ProgressBar';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { AmountText } from '../text/AmountText';
import { AppText } from '../text/AppText';

interface ProgressSheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  /** From 0 to 1, or null while the total is unknown. */
  progress: number | null;
  note?: string;
  onCancel?: () => void;
}

/** Blocks the screen during a long operation. A tap on the scrim does not cancel it. */
export function ProgressSheet({
  isVisible,
  title,
  subtitle,
  progress,
  note,
  onCancel,
}: ProgressSheetProps): ReactElement {
  const { colors } = useTheme();
  const { translate, formatPercent } = useLocalizer();

  return (
    <ModalSheet
      isVisible={isVisible}
      accessibilityLabel={title}
      footer={
        onCancel && (
          <ActionButton variant="secondary" label={translate('common.cancel')} onPress={onCancel} />
        )
      }
    >
      <Column gap={12}>
        <Row gap={12}>
          <Column flex={1}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText variant="caption" color="textSecondary">
                {subtitle}
              </AppText>
            )}
          </Column>
          {progress === null ? (
            <ActivityIndicator aria-hidden color={colors.accentText} />
          ) : (
            <AmountText variant="title" color="accentText" isTabular>
              {formatPercent(Math.round(progress * 100))}
            </AmountText>
          )}
        </Row>
        <ProgressBar label={title} progress={progress ?? 0} />
        {Boolean(note) && (
          <AppText variant="caption" color="textSecondary">
            {note}
          </AppText>
        )}
      </Column>
    </ModalSheet>
  );
}
