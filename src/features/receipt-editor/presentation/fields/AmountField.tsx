import type { ReactElement } from 'react';

import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { CurrencyAffixes } from './CurrencyAffixes';
import { TextField } from './TextField';
import { useAmountCodec } from '../form/useAmountCodec';
import { useEditor } from '../form/useEditor';
import { useFieldMarker } from '../form/useFieldMarker';
import { useFieldValue } from '../form/useFieldValue';

interface AmountFieldProps {
  name: 'grossAmount' | 'withholdingAmount';
  isEmphasized?: boolean;
  isPaired?: boolean;
}

export function AmountField({
  name,
  isEmphasized = false,
  isPaired,
}: AmountFieldProps): ReactElement {
  const { translate } = useLocalizer();
  const { editValues } = useEditor();
  const { formatAmount, normalizeAmount } = useAmountCodec();
  const { markerProps, markVisited } = useFieldMarker(name);
  const text = useFieldValue(name);

  function changeText(nextText: string): void {
    editValues((values) => ({ ...values, [name]: nextText }));
  }

  return (
    <TextField
      {...markerProps}
      name={name}
      label={translate(`editor.fields.${name}`)}
      placeholder={formatAmount(0)}
      inputMode="decimal"
      isEmphasized={isEmphasized}
      isPaired={isPaired}
      renderInput={(input) => (
        <CurrencyAffixes text={text} {...(isEmphasized ? { variant: 'heading' } : { weight: 500 })}>
          {input}
        </CurrencyAffixes>
      )}
      onFocus={markVisited}
      onChangeText={changeText}
      onBlur={() => changeText(normalizeAmount(text))}
    />
  );
}
