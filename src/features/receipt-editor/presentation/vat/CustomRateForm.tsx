import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ActionButton } from '@/components/buttons/ActionButton';
import { FormInputField } from '@/components/forms/FormInputField';
import type { DecimalString } from '@/core/money';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { vatRateFormSchema } from '../../domain/receiptFormSchema';

interface CustomRateFormProps {
  onSubmit: (vatRate: DecimalString) => void;
}

export function CustomRateForm({ onSubmit }: CustomRateFormProps): ReactElement {
  const { translate } = useLocalizer();
  const { control, handleSubmit } = useForm({
    defaultValues: { vatRate: '' },
    resolver: zodResolver(vatRateFormSchema),
  });
  const submitForm = handleSubmit(({ vatRate }) => onSubmit(vatRate));

  return (
    <>
      <FormInputField
        control={control}
        name="vatRate"
        label={translate('editor.vat.customRate')}
        suffix="%"
        inputMode="decimal"
        formatError={() => translate('editor.errors.invalidVatRate')}
        onSubmitEditing={submitForm}
      />
      <ActionButton
        variant="secondary"
        label={translate('editor.vat.useCustomRate')}
        onPress={submitForm}
      />
    </>
  );
}
