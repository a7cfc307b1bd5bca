import type { ReactElement } from 'react';

import type { IconName } from '@/core/iconName';
import type { ColorName } from '@/infrastructure/theme/colors';
import { TEXT_VARIANTS } from '@/infrastructure/theme/typography';

import { AppText, type AppTextProps } from './AppText';
import { Icon } from '../icons/Icon';
import { Row } from '../layout/Row';

interface IconLabelProps extends AppTextProps {
  icon: IconName;
  iconColor?: ColorName;
}

/** A short note with a leading icon. */
export function IconLabel({
  icon,
  iconColor,
  variant = 'caption',
  color = 'textSecondary',
  ...textProps
}: IconLabelProps): ReactElement {
  return (
    <Row
      gap={variant === 'fieldLabel' ? 4 : 6}
      justify={textProps.align === 'center' ? 'center' : 'flex-start'}
      style={{ flexShrink: 1 }}
    >
      <Icon name={icon} size={TEXT_VARIANTS[variant].lineHeight - 2} color={iconColor ?? color} />
      <AppText variant={variant} color={color} {...textProps} />
    </Row>
  );
}
