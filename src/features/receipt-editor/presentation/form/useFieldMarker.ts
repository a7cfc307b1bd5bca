import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import type { ExactSource, FieldMarkerProps } from '@/components/forms/FieldMarker';
import type { ExtractedFieldName } from '@/core/records/receiptText';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { useEditor } from './useEditor';
import { getFieldStatus } from '../../domain/fieldStatus';

const SOURCE_ICONS = { qr: 'qrcode', eInvoice: 'file-check-outline' } as const;

/** A low-confidence value is marked until the user visits it, an exact one until the user edits it. */
export function useFieldMarker(name: ExtractedFieldName): {
  markerProps: FieldMarkerProps;
  markVisited: () => void;
} {
  const { translate } = useLocalizer();
  const { control, receipt, receiptText } = useEditor();
  const { dirtyFields } = useFormState({ control, name, exact: true });
  const [isVisited, setIsVisited] = useState(false);

  const { extractedFields } = receiptText;
  const status = getFieldStatus(name, { extractedFields, needsReview: receipt.needsReview });
  const source = extractedFields[name]?.origin === 'qr' ? 'qr' : 'eInvoice';
  const exactSource: ExactSource = {
    icon: SOURCE_ICONS[source],
    label: translate(`editor.sources.${source}.label`),
    shortLabel: translate(`editor.sources.${source}.shortLabel`),
  };
  const isEdited = Boolean(dirtyFields[name]);

  return {
    markerProps: {
      isLowConfidence: status === 'lowConfidence' && !isVisited,
      exactSource: status === 'exact' && !isEdited ? exactSource : undefined,
    },
    markVisited: () => setIsVisited(true),
  };
}
