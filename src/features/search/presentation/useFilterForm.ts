import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { convertToMajorUnits, type MinorUnits } from '@/core/money';
import { useTaxSettings } from '@/features/settings/presentation/useTaxSettings';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { createFilterFormSchema, type FilterFormValues } from '../domain/createFilterFormSchema';
import type { SearchFilters } from '../domain/searchFilters';

interface FilterForm extends Pick<
  UseFormReturn<FilterFormValues, unknown, SearchFilters>,
  'control' | 'handleSubmit'
> {
  /** Null while a field is invalid. */
  draftFilters: SearchFilters | null;
  fillForm: (filters: SearchFilters) => void;
}

export function useFilterForm(activeFilters: SearchFilters): FilterForm {
  const { translate, groupSeparator, formatPlainDecimal } = useLocalizer();
  const { baseCurrency } = useTaxSettings();
  const schema = createFilterFormSchema({
    currency: baseCurrency,
    groupSeparator,
    messages: {
      invalidAmount: translate('search.filters.invalidAmount'),
      invalidRange: translate('search.filters.invalidRange'),
    },
  });

  function formatAmount(amount: MinorUnits | null): string {
    return amount === null ? '' : formatPlainDecimal(convertToMajorUnits(amount, baseCurrency));
  }

  function createFormValues({ minAmount, maxAmount, ...filters }: SearchFilters): FilterFormValues {
    return { ...filters, minAmount: formatAmount(minAmount), maxAmount: formatAmount(maxAmount) };
  }

  const { control, handleSubmit, reset } = useForm({
    values: createFormValues(activeFilters),
    resolver: zodResolver(schema),
    mode: 'onTouched',
  });
  const draftFilters = schema.safeParse(useWatch({ control })).data ?? null;

  return {
    control,
    handleSubmit,
    draftFilters,
    fillForm: (filters) => reset(createFormValues(filters)),
  };
}
