import { type ReactElement, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { BaseTextInput } from '@/components/forms/BaseTextInput';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { SIZES } from '@/infrastructure/theme/metrics';

import type { VatLineValues } from '../../domain/receiptFormValues';
import { changeLineAmount, type LineAmountName } from '../../domain/vatLineEdits';
import { CurrencyAffixes } from '../fields/CurrencyAffixes';
import { useAmountCodec } from '../form/useAmountCodec';
import { useFieldValue } from '../form/useFieldValue';

const TEXT_COLORS = { grossAmount: 'textSecondary', vatAmount: 'text' } as const;

interface LineAmountInputProps {
  line: VatLineValues;
  name: LineAmountName;
  /** The name for screen readers. */
  label: string;
  onFocus: () => void;
  onChange: (line: VatLineValues) => void;
}

export function LineAmountInput({
  line,
  name,
  label,
  onFocus,
  onChange,
}: LineAmountInputProps): ReactElement {
  const { translate } = useLocalizer();
  const { colors } = useTheme();
  const { parseAmount, formatAmount, normalizeAmount } = useAmountCodec();
  const totalText = useFieldValue('grossAmount');
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const isInvalid = line[name] !== '' && parseAmount(line[name]) === null;
  const color = isInvalid ? 'errorText' : TEXT_COLORS[name];

  function handleFocus(): void {
    setIsFocused(true);
    onFocus();
  }

  function handleBlur(): void {
    setIsFocused(false);
    onChange({ ...line, [name]: normalizeAmount(line[name]) });
  }

  return (
    <Target
      accessible={false}
      tabIndex={-1}
      style={name === 'vatAmount' && { justifyContent: 'flex-end' }}
      onPress={() => inputRef.current?.focus()}
    >
      {name === 'grossAmount' && (
        <AppText aria-hidden variant="caption" color="textSecondary">
          {translate('editor.vat.grossPrefix')}
        </AppText>
      )}
      <Underline $isFocused={isFocused}>
        <CurrencyAffixes text={line[name]} weight={500} color={color}>
          <BaseTextInput
            ref={inputRef}
            aria-label={label}
            inputMode="decimal"
            value={line[name]}
            placeholder={formatAmount(0)}
            style={{ color: colors[color] }}
            onFocus={handleFocus}
            onBlur={handleBlur}
            onChangeText={(text) => onChange(changeLineAmount(line, { name, text, totalText }))}
          />
        </CurrencyAffixes>
      </Underline>
    </Target>
  );
}

const Target = styled.Pressable`
  max-width: 100%;
  min-height: ${SIZES.touchTarget}px;
  flex-grow: 1;
  flex-direction: row;
  align-items: center;
  gap: 4px;
`;

const Underline = styled.View<{ $isFocused: boolean }>`
  flex-shrink: 1;
  padding-top: 2px;
  border-bottom-width: 2px;
  border-bottom-color: ${({ theme, $isFocused }) => theme.colors[$isFocused ? 'accentText' : 'transparent']};
`;
