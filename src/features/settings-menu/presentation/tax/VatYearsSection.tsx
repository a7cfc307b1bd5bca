import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { ListGroup } from '@/components/lists/ListGroup';
import { SectionHeader } from '@/components/screen/SectionHeader';
import { SelectionRow } from '@/components/selection/SelectionRow';
import type { TaxCountry } from '@/core/records/fields';
import { isChargingVat } from '@/features/settings/domain/taxSettings';
import { listTaxYears } from '@/features/summary/domain/taxYears';
import { useFigureSource } from '@/features/summary/presentation/useFigureSource';
import { COUNTRY_PROFILES } from '@/features/tax/domain/countryProfiles';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useCurrentYear } from '@/infrastructure/services/useCurrentYear';

import type { TaxSettingsFormValues } from '../../domain/taxSettingsForm';
import { listVatYears, toggleVatYear } from '../../domain/vatYears';
import { SectionNote } from '../SectionNote';

interface VatYearsSectionProps {
  control: Control<TaxSettingsFormValues>;
  taxCountry: TaxCountry;
}

export function VatYearsSection({ control, taxCountry }: VatYearsSectionProps): ReactElement {
  const { translate } = useLocalizer();
  const currentYear = useCurrentYear();
  const taxYears = listTaxYears(useFigureSource(), currentYear);
  const { value: vatPeriods, onChange } = useController({ control, name: 'vatPeriods' }).field;
  const years = listVatYears(vatPeriods, taxYears, currentYear);
  const { taxName } = COUNTRY_PROFILES[taxCountry];

  function formatYear(year: number): string {
    if (year === years.at(0)) return translate('settings.vat.latestYear', { year });
    if (year === years.at(-1)) return translate('settings.vat.earliestYear', { year });
    return String(year);
  }

  return (
    <>
      <SectionHeader title={translate(`settings.vat.titles.${taxName}`)} />
      <ListGroup>
        {years.map((year) => (
          <SelectionRow
            key={year}
            role="switch"
            title={formatYear(year)}
            isChecked={isChargingVat(vatPeriods, year)}
            onChange={() => onChange(toggleVatYear(vatPeriods, years, year))}
          />
        ))}
      </ListGroup>
      <SectionNote>{translate(`settings.vat.hints.${taxCountry}`)}</SectionNote>
    </>
  );
}
