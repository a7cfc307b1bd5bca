import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { DateField } from '@/components/forms/DateField';
import { ListGroup } from '@/components/lists/ListGroup';
import { SelectionRow } from '@/components/selection/SelectionRow';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { RecurrenceField } from './RecurrenceField';
import { TextField } from './TextField';
import { useApplicableDetails } from './useApplicableDetails';
import { WithholdingField } from './WithholdingField';
import { changeBusinessShare } from '../../domain/filingEdits';
import { isRepetitionCommon } from '../../domain/getApplicableDetails';
import { useEditor } from '../form/useEditor';
import { useFieldMarker } from '../form/useFieldMarker';

function PaymentDateField(): ReactElement {
  const { translate } = useLocalizer();
  const { field } = useController({ control: useEditor().control, name: 'paymentDate' });

  return (
    <DateField
      label={translate('editor.fields.paymentDate')}
      placeholder={translate('editor.placeholders.paymentDate')}
      value={field.value}
      onChange={field.onChange}
      onClear={() => field.onChange(null)}
    />
  );
}

function DocumentNumberField(): ReactElement {
  const { translate } = useLocalizer();
  const { markerProps, markVisited } = useFieldMarker('documentNumber');

  return (
    <TextField
      {...markerProps}
      name="documentNumber"
      label={translate('editor.fields.documentNumber')}
      placeholder={translate('editor.placeholders.documentNumber')}
      autoCapitalize="characters"
      autoCorrect={false}
      returnKeyType="done"
      onFocus={markVisited}
    />
  );
}

function VatDeductionSwitch(): ReactElement {
  const { translate } = useLocalizer();
  const { field } = useController({ control: useEditor().control, name: 'isVatDeductible' });

  return (
    <ListGroup>
      <SelectionRow
        role="switch"
        title={translate('editor.fields.isVatDeductible')}
        subtitle={translate('editor.vatDeductionHint')}
        isChecked={field.value}
        onChange={field.onChange}
      />
    </ListGroup>
  );
}

export function DetailFields(): ReactElement {
  const { translate } = useLocalizer();
  const { receipt, editValues } = useEditor();
  const details = useApplicableDetails();

  return (
    <>
      {details.hasPaymentDate && <PaymentDateField />}
      <DocumentNumberField />
      <WithholdingField direction="expense" />
      {details.hasBusinessShare && (
        <TextField
          name="businessSharePercent"
          label={translate('editor.fields.businessSharePercent')}
          suffix="%"
          inputMode="numeric"
          onChangeText={(text) => editValues((values) => changeBusinessShare(values, text))}
        />
      )}
      {details.hasVatDeduction && <VatDeductionSwitch />}
      {!isRepetitionCommon(receipt) && <RecurrenceField />}
    </>
  );
}
