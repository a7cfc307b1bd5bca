import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps, type TextStyle } from 'react-native';
import { useTheme } from 'styled-components/native';

import { getTextStyle, TEXT_VARIANTS } from '@/infrastructure/theme/typography';

/** The enclosing field draws the padding and the focus outline. */
const RESET_STYLE: TextStyle = { padding: 0, minWidth: 0, outlineWidth: 0, outlineStyle: 'solid' };

export interface BaseTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** Uses a larger, bolder font, for a total. */
  isEmphasized?: boolean;
}

export function BaseTextInput({
  isEmphasized = false,
  style,
  ...inputProps
}: BaseTextInputProps): ReactElement {
  const { colors, colorScheme, fontFamily } = useTheme();
  // On iOS, a line height shifts the text of a single-line input downward.
  const { lineHeight, ...fontStyle } = isEmphasized
    ? getTextStyle(fontFamily, 'heading')
    : getTextStyle(fontFamily, 'body', 500);

  return (
    <TextInput
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accentText}
      style={[
        RESET_STYLE,
        fontStyle,
        { color: colors.text },
        inputProps.multiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
      {...inputProps}
    />
  );
}
