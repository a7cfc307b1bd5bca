import type { ReactElement } from 'react';

import type { IconName } from '@/core/iconName';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { FieldError } from './FieldError';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { Column } from '../layout/Column';
import { AppText } from '../text/AppText';

export interface SelectFieldProps extends FieldProps {
  /** The displayed text, or null to show `placeholder`. */
  value: string | null;
  placeholder?: string;
  trailingIcon?: IconName | null;
  onPress: () => void;
}

/** A field that opens a picker. */
export function SelectField({
  value,
  placeholder = '–',
  trailingIcon = 'chevron-down',
  trailing,
  onPress,
  ...frameProps
}: SelectFieldProps): ReactElement {
  const { translate } = useLocalizer();
  const { label, errorMessage, isLowConfidence, exactSource } = frameProps;
  const text = value ?? placeholder;
  const markerText = isLowConfidence ? translate('common.checkThis') : exactSource?.label;

  return (
    <Column gap={6}>
      <Touchable
        aria-label={`${label}, ${text}`}
        accessibilityHint={errorMessage ?? markerText}
        onPress={() => onPress()}
      >
        <FieldFrame
          {...frameProps}
          trailing={
            <>
              {trailing}
              {trailingIcon && <Icon name={trailingIcon} color="textSecondary" />}
            </>
          }
        >
          <AppText
            weight={value === null ? 400 : 500}
            color={value === null ? 'textSecondary' : 'text'}
            numberOfLines={2}
          >
            {text}
          </AppText>
        </FieldFrame>
      </Touchable>
      <FieldError message={errorMessage} />
    </Column>
  );
}
