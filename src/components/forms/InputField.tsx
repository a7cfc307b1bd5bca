import identity from 'lodash/identity';
import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { Pressable, type TextInput } from 'react-native';

import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useLayout } from '@/infrastructure/theme/useLayout';

import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';
import { FieldButton } from './FieldButton';
import { FieldError } from './FieldError';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Column } from '../layout/Column';
import { AppText } from '../text/AppText';

const SINGLE_LINE_HEIGHT = 22;
const MULTILINE_HEIGHT = 66;

export interface InputFieldProps extends FieldProps, BaseTextInputProps {
  /** A unit after the value. */
  suffix?: string;
  isPassword?: boolean;
  /** For a field that shares a row with another. A `PairedFieldError` shows its error text. */
  isPaired?: boolean;
  /** Wraps the text input, for example to put a currency sign next to its text. */
  renderInput?: (input: ReactElement) => ReactElement;
}

export function InputField({
  ref,
  label,
  errorMessage,
  labelDetail,
  icon,
  tone,
  leading,
  trailing,
  isBorderless,
  isLowConfidence,
  exactSource,
  suffix,
  isPassword = false,
  isPaired = false,
  renderInput = identity,
  onFocus,
  onBlur,
  ...inputProps
}: InputFieldProps): ReactElement {
  const { translate } = useLocalizer();
  const { isStacked } = useLayout();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  const frameProps = {
    label,
    errorMessage,
    labelDetail,
    icon,
    tone,
    leading,
    isBorderless,
    isLowConfidence,
    exactSource,
  };
  const trailingContent = (
    <>
      {Boolean(suffix) && <AppText color="textSecondary">{suffix}</AppText>}
      {isPassword && (
        <FieldButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={translate(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
      {trailing}
    </>
  );

  return (
    <Column gap={6}>
      <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()}>
        <FieldFrame {...frameProps} isFocused={isFocused} trailing={trailingContent}>
          {renderInput(
            <BaseTextInput
              ref={inputRef}
              aria-label={label}
              accessibilityHint={errorMessage}
              style={{ minHeight: inputProps.multiline ? MULTILINE_HEIGHT : SINGLE_LINE_HEIGHT }}
              onFocus={(event) => {
                setIsFocused(true);
                onFocus?.(event);
              }}
              onBlur={(event) => {
                setIsFocused(false);
                onBlur?.(event);
              }}
              {...(isPassword && {
                secureTextEntry: !isRevealed,
                autoCapitalize: 'none',
                autoCorrect: false,
              })}
              {...inputProps}
            />,
          )}
        </FieldFrame>
      </Pressable>
      {(!isPaired || isStacked) && <FieldError message={errorMessage} />}
    </Column>
  );
}
