import type { ReactElement } from 'react';

import { LinkButton } from '@/components/buttons/LinkButton';
import { MAX_VAT_LINE_COUNT } from '@/core/records/receipt';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { useVatRates } from './useVatRates';
import { addVatLine } from '../../domain/vatLineEdits';
import { useEditor } from '../form/useEditor';
import { useFieldValue } from '../form/useFieldValue';
import { useTaxName } from '../form/useTaxName';

export function AddVatLineButton(): ReactElement {
  const { translate } = useLocalizer();
  const { editValues } = useEditor();
  const taxName = useTaxName();
  const vatRates = useVatRates();
  const lineCount = useFieldValue('vatLines').length;

  return (
    <LinkButton
      icon="plus"
      variant="label"
      label={translate(`editor.taxNames.${taxName}.add`)}
      isDisabled={lineCount >= MAX_VAT_LINE_COUNT}
      onPress={() =>
        editValues((values) => ({ ...values, vatLines: addVatLine(values.vatLines, vatRates) }))
      }
    />
  );
}
