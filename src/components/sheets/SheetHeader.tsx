import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import type { IconName } from '@/core/iconName';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { RADIUS, SIZES } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';
import { useLayout } from '@/infrastructure/theme/useLayout';

import { IconButton } from '../buttons/IconButton';
import { type LabeledAction, LinkButton } from '../buttons/LinkButton';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';

type HeaderAction = LabeledAction & { icon?: IconName };

export interface SheetHeaderProps {
  title?: string;
  subtitle?: string;
  /** Replaces the close button beside `title`. */
  headerAction?: HeaderAction;
  /** Requests closing. Without it, the user cannot dismiss the sheet. */
  onClose?: () => void;
}

function HeaderActionButton({ icon, ...action }: HeaderAction): ReactElement {
  const { isStacked } = useLayout();
  if (isStacked && icon) return <IconButton {...action} icon={icon} color="accentText" />;

  return (
    <ActionSlot>
      <LinkButton {...action} icon={icon} />
    </ActionSlot>
  );
}

export function SheetHeader({
  title,
  subtitle,
  headerAction,
  onClose,
}: SheetHeaderProps): ReactElement {
  const { translate } = useLocalizer();

  return (
    <>
      <HandleArea>{onClose && <Handle />}</HandleArea>
      {Boolean(title) && (
        <TitleRow gap={12}>
          <Column flex={1}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText variant="label" weight={400} color="textSecondary">
                {subtitle}
              </AppText>
            )}
          </Column>
          {headerAction && <HeaderActionButton {...headerAction} />}
          {!headerAction && onClose && (
            <IconButton icon="close" label={translate('common.close')} onPress={onClose} />
          )}
        </TitleRow>
      )}
    </>
  );
}

const HandleArea = styled.View`
  height: 24px;
  align-items: center;
  justify-content: center;
`;

const Handle = styled.View`
  width: 40px;
  height: 4px;
  border-radius: ${RADIUS.full}px;
  background-color: ${selectColor('border')};
`;

const TitleRow = styled(Row)`
  min-height: ${SIZES.touchTarget}px;
  margin: 0 16px 12px 20px;
`;

const ActionSlot = styled.View`
  max-width: 50%;
`;
