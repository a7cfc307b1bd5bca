import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { ActionButton } from '@/components/buttons/ActionButton';
import { FormInputField } from '@/components/forms/FormInputField';
import { PairedFieldError } from '@/components/forms/PairedFieldError';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { SectionHeader } from '@/components/screen/SectionHeader';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { AREAS } from '@/core/records/fields';
import { listTaxYears } from '@/features/summary/domain/taxYears';
import { useFigureSource } from '@/features/summary/presentation/useFigureSource';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useCurrentYear } from '@/infrastructure/services/useCurrentYear';

import { FilterOptions } from './FilterOptions';
import { useFilterForm } from './useFilterForm';
import { EMPTY_FILTERS, type SearchFilters } from '../domain/searchFilters';

const AMOUNT_FIELD_NAMES = ['minAmount', 'maxAmount'] as const;

interface FilterSheetProps {
  isVisible: boolean;
  filters: SearchFilters;
  countResults: (filters: SearchFilters) => number;
  onApply: (filters: SearchFilters) => void;
  onClose: () => void;
}

export function FilterSheet({
  isVisible,
  filters,
  countResults,
  onApply,
  onClose,
}: FilterSheetProps): ReactElement {
  const { translate } = useLocalizer();
  const source = useFigureSource();
  const years = listTaxYears(source, useCurrentYear());
  const { control, handleSubmit, draftFilters, fillForm } = useFilterForm(filters);
  const applyLabel =
    isVisible && draftFilters
      ? translate('search.filters.showResults', { count: countResults(draftFilters) })
      : translate('search.filters.apply');

  const applyFilters = handleSubmit((validFilters) => {
    onApply(validFilters);
    onClose();
  });

  function discardDraft(): void {
    fillForm(filters);
    onClose();
  }

  return (
    <ModalSheet
      isVisible={isVisible}
      onClose={discardDraft}
      title={translate('search.filters.title')}
      headerAction={{
        label: translate('search.filters.reset'),
        onPress: () => fillForm(EMPTY_FILTERS),
      }}
      footer={<ActionButton label={applyLabel} onPress={applyFilters} />}
    >
      <Controller
        control={control}
        name="year"
        render={({ field }) => (
          <FilterOptions
            title={translate('common.taxYear')}
            allLabel={translate('search.filters.allYears')}
            options={years}
            formatOption={String}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="area"
        render={({ field }) => (
          <FilterOptions
            title={translate('folders.area')}
            allLabel={translate('search.filters.allAreas')}
            options={AREAS}
            formatOption={(area) => translate(`common.areas.${area}`)}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <SectionHeader title={translate('search.filters.amount')} />
      <EqualColumns>
        {AMOUNT_FIELD_NAMES.map((name) => (
          <FormInputField
            key={name}
            isPaired
            control={control}
            name={name}
            label={translate(`search.filters.${name}`)}
            suffix={source.taxSettings.baseCurrency}
            inputMode="decimal"
          />
        ))}
      </EqualColumns>
      {AMOUNT_FIELD_NAMES.map((name) => (
        <PairedFieldError key={name} control={control} name={name} />
      ))}
    </ModalSheet>
  );
}
