import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { RADIUS, SIZES } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';

import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';
import { IconButton } from '../buttons/IconButton';
import { Icon } from '../icons/Icon';
import { Row } from '../layout/Row';

interface SearchFieldProps extends BaseTextInputProps {
  /** The placeholder and the name for screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const { translate } = useLocalizer();

  return (
    <Box gap={8}>
      <Icon name="magnify" color="textSecondary" />
      <BaseTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={{ flex: 1, minHeight: SIZES.touchTarget }}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          color="textSecondary"
          label={translate('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </Box>
  );
}

const Box = styled(Row)`
  padding-left: 12px;
  border-radius: ${RADIUS.control}px;
  background-color: ${selectColor('surfaceMuted')};
`;
