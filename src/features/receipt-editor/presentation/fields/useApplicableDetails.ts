import { useFormState } from 'react-hook-form';

import { useTaxSettings } from '@/features/settings/presentation/useTaxSettings';

import { type ApplicableDetails, getApplicableDetails } from '../../domain/getApplicableDetails';
import { useEditor } from '../form/useEditor';
import { useEffectiveDate } from '../form/useEffectiveDate';
import { useFieldValue } from '../form/useFieldValue';

/** A field also stays while it holds a typed withholding, which counts, or an error to correct. */
export function useApplicableDetails(): ApplicableDetails {
  const { control, receipt } = useEditor();
  const { dirtyFields, errors } = useFormState({
    control,
    name: ['withholdingAmount', 'businessSharePercent'],
  });
  const area = useFieldValue('area');
  const direction = useFieldValue('direction');
  const date = useEffectiveDate();
  const details = getApplicableDetails({ ...receipt, area, direction, date }, useTaxSettings());

  return {
    ...details,
    hasBusinessShare: details.hasBusinessShare || Boolean(errors.businessSharePercent),
    hasWithholding: details.hasWithholding || Boolean(dirtyFields.withholdingAmount),
  };
}
