import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { FieldError } from '@/components/forms/FieldError';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { Column } from '@/components/layout/Column';
import { joinLabels } from '@/core/joinLabels';
import { sumVatAmounts } from '@/features/receipts/domain/vatLines';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { VatLineRow } from './VatLineRow';
import { VatWarningBanner } from './VatWarningBanner';
import type { VatLineValues } from '../../domain/receiptFormValues';
import { parseVatLine } from '../../domain/vatLineEdits';
import { useAmountCodec } from '../form/useAmountCodec';
import { useEditor } from '../form/useEditor';
import { useFieldMarker } from '../form/useFieldMarker';
import { useFieldValue } from '../form/useFieldValue';
import { useFormErrorFormatter } from '../form/useFormErrorFormatter';
import { useTaxName } from '../form/useTaxName';

export function VatLineList(): ReactElement | null {
  const { translate, formatMoney } = useLocalizer();
  const { control, editValues } = useEditor();
  const { field, fieldState } = useController({ control, name: 'vatLines' });
  const { markerProps, markVisited } = useFieldMarker('vatLines');
  const taxName = useTaxName();
  const currency = useFieldValue('currency');
  const amountCodec = useAmountCodec();
  const formatError = useFormErrorFormatter();
  if (field.value.length === 0) return null;

  const parsedLines = field.value.map((line) => parseVatLine(line, amountCodec));
  const label = joinLabels(
    translate(`editor.taxNames.${taxName}.included`),
    formatMoney(sumVatAmounts(parsedLines), currency),
  );

  /** Null `changes` remove the line. */
  function changeLine(lineIndex: number, changes: Partial<VatLineValues> | null): void {
    markVisited();
    editValues((values) => ({
      ...values,
      vatLines: values.vatLines.flatMap((line, index) => {
        if (index !== lineIndex) return line;
        return changes ? { ...line, ...changes } : [];
      }),
    }));
  }

  return (
    <>
      <FieldFrame {...markerProps} label={label}>
        <Column style={{ marginBottom: -6 }}>
          {field.value.map((line, index) => (
            <VatLineRow
              key={index}
              line={line}
              hasDivider={index > 0}
              onVisit={markVisited}
              onChange={(changedLine) => changeLine(index, changedLine)}
              onRemove={() => changeLine(index, null)}
            />
          ))}
        </Column>
      </FieldFrame>
      {fieldState.invalid ? (
        <FieldError message={formatError('invalidAmount')} />
      ) : (
        <VatWarningBanner
          vatLines={parsedLines}
          onRecalculate={(index) => changeLine(index, { isCalculated: true })}
        />
      )}
    </>
  );
}
