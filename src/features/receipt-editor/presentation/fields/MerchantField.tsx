import type { ReactElement } from 'react';

import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { TextField } from './TextField';
import { applyFilingSuggestion } from '../../domain/filingEdits';
import { useEditor } from '../form/useEditor';
import { useFieldMarker } from '../form/useFieldMarker';
import { useFieldValue } from '../form/useFieldValue';

export function MerchantField(): ReactElement {
  const { translate } = useLocalizer();
  const { receipt, merchantHistory, editValues } = useEditor();
  const { markerProps, markVisited } = useFieldMarker('merchant');
  const party = useFieldValue('direction') === 'income' ? 'payer' : 'merchant';

  function suggestFiling(merchant: string): void {
    // Correcting a known merchant's name must not discard its suggestion.
    const suggestion =
      merchantHistory.findSuggestion(merchant) ?? merchantHistory.findSuggestion(receipt.merchant);
    editValues((values) => applyFilingSuggestion(values, suggestion, receipt));
  }

  return (
    <TextField
      {...markerProps}
      name="merchant"
      label={translate(`editor.fields.${party}`)}
      placeholder={translate(`editor.placeholders.${party}`)}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      onFocus={markVisited}
      onChangeText={suggestFiling}
    />
  );
}
