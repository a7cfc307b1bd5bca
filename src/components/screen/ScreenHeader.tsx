import { type ReactElement, type ReactNode, useState } from 'react';
import styled from 'styled-components/native';

import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { SIZES } from '@/infrastructure/theme/metrics';
import { TEXT_VARIANTS } from '@/infrastructure/theme/typography';

import { HeaderRow } from './HeaderRow';
import { IconButton } from '../buttons/IconButton';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  onClose?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  onClose,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { translate } = useLocalizer();
  const [actionsWidth, setActionsWidth] = useState(0);

  return (
    <HeaderRow>
      <ButtonGroup>
        {onBack && (
          <IconButton icon="arrow-left" label={translate('common.back')} onPress={onBack} />
        )}
        {onClose && <IconButton icon="close" label={translate('common.close')} onPress={onClose} />}
      </ButtonGroup>
      <Row flex={1}>
        <CenteringSpacer style={{ maxWidth: Math.max(actionsWidth - SIZES.touchTarget, 0) }} />
        <Titles>
          {Boolean(title) && (
            <AppText
              role="heading"
              variant="headerTitle"
              align="center"
              numberOfLines={subtitle ? 1 : 2}
            >
              {title}
            </AppText>
          )}
          {Boolean(subtitle) && (
            <AppText
              variant="fieldLabel"
              color="textSecondary"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={TEXT_VARIANTS.headerTitle.maxScale}
            >
              {subtitle}
            </AppText>
          )}
        </Titles>
      </Row>
      <ButtonGroup gap={8} onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}>
        {actions}
      </ButtonGroup>
    </HeaderRow>
  );
}

const ButtonGroup = styled(Row)`
  min-width: ${SIZES.touchTarget}px;
`;

/** Balances wide actions, so that the title is centered on the screen. It takes only free space. */
const CenteringSpacer = styled.View`
  flex-grow: 100;
`;

const Titles = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
`;
