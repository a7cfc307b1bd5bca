import type { ReactElement } from 'react';

import { DateField } from '@/components/forms/DateField';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { Row } from '@/components/layout/Row';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { AmountField } from './AmountField';
import { DirectionAndCurrency } from './DirectionAndCurrency';
import { MerchantField } from './MerchantField';
import { PairedTextFieldError } from './PairedTextFieldError';
import { RefundCheckbox } from './RefundCheckbox';
import { ExchangeRateFields } from '../exchange-rate/ExchangeRateFields';
import { useEditor } from '../form/useEditor';
import { useFieldMarker } from '../form/useFieldMarker';
import { useFieldValue } from '../form/useFieldValue';
import { AddVatLineButton } from '../vat/AddVatLineButton';
import { VatLineList } from '../vat/VatLineList';

function ReceiptDateField(): ReactElement {
  const { translate } = useLocalizer();
  const { editValues } = useEditor();
  const { markerProps, markVisited } = useFieldMarker('date');
  const date = useFieldValue('date');

  return (
    <DateField
      {...markerProps}
      label={translate('editor.fields.date')}
      value={date}
      trailingIcon={null}
      onOpen={markVisited}
      onChange={(value) => editValues((values) => ({ ...values, date: value }))}
    />
  );
}

export function ValueFields(): ReactElement {
  return (
    <>
      <DirectionAndCurrency />
      <MerchantField />
      <EqualColumns>
        <ReceiptDateField />
        <AmountField name="grossAmount" isEmphasized isPaired />
      </EqualColumns>
      <PairedTextFieldError name="grossAmount" />
      <ExchangeRateFields />
      <VatLineList />
      <Row justify="space-between" isWrapping style={{ marginHorizontal: 4, marginVertical: -6 }}>
        <AddVatLineButton />
        <RefundCheckbox />
      </Row>
    </>
  );
}
