import type { ReactElement } from 'react';

import type { Direction } from '@/core/records/fields';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { AmountField } from './AmountField';
import { FieldHint } from './FieldHint';
import { useApplicableDetails } from './useApplicableDetails';
import { useFieldValue } from '../form/useFieldValue';

/** Shown only for a receipt of `direction`: it is a main field of income and a detail of expenses. */
export function WithholdingField({ direction }: { direction: Direction }): ReactElement | null {
  const { translate } = useLocalizer();
  const { hasWithholding } = useApplicableDetails();
  const receiptDirection = useFieldValue('direction');

  if (!hasWithholding || receiptDirection !== direction) return null;
  return (
    <>
      <AmountField name="withholdingAmount" />
      <FieldHint icon="information-outline">{translate('editor.withholdingHint')}</FieldHint>
    </>
  );
}
