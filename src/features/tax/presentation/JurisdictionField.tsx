import chunk from 'lodash/chunk';
import type { ReactElement } from 'react';

import { FieldError } from '@/components/forms/FieldError';
import { Column } from '@/components/layout/Column';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { ListGroup } from '@/components/lists/ListGroup';
import { SectionHeader } from '@/components/screen/SectionHeader';
import { SelectionRow } from '@/components/selection/SelectionRow';
import { TAX_COUNTRIES, type TaxCountry } from '@/core/records/fields';
import { type Jurisdiction, RU_REGIMES } from '@/core/records/taxSetting';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { CountryCard } from './CountryCard';

const COUNTRY_ROWS = chunk(TAX_COUNTRIES, 2);

interface JurisdictionFieldProps {
  value: Jurisdiction;
  /** Whether `jurisdictionFieldSchema` has rejected `value`. */
  isInvalid: boolean;
  onChange: (jurisdiction: Jurisdiction) => void;
}

export function JurisdictionField({
  value,
  isInvalid,
  onChange,
}: JurisdictionFieldProps): ReactElement {
  const { translate } = useLocalizer();

  function selectCountry(taxCountry: TaxCountry): void {
    if (taxCountry !== value.taxCountry) onChange({ taxCountry, ruRegime: null });
  }

  return (
    <>
      <Column gap={8} role="radiogroup" aria-label={translate('settings.rows.taxCountry')}>
        {COUNTRY_ROWS.map((taxCountries, rowIndex) => (
          <EqualColumns key={rowIndex}>
            {taxCountries.map((taxCountry) => (
              <CountryCard
                key={taxCountry}
                taxCountry={taxCountry}
                isSelected={taxCountry === value.taxCountry}
                onSelect={() => selectCountry(taxCountry)}
              />
            ))}
          </EqualColumns>
        ))}
      </Column>
      {value.taxCountry === 'RU' && (
        <>
          <SectionHeader title={translate('settings.regime.title')} />
          {isInvalid && <FieldError message={translate('settings.regime.required')} />}
          <ListGroup role="radiogroup" aria-label={translate('settings.regime.title')}>
            {RU_REGIMES.map((ruRegime) => (
              <SelectionRow
                key={ruRegime}
                role="radio"
                title={translate(`tax.regimes.${ruRegime}.name`)}
                subtitle={translate(`tax.regimes.${ruRegime}.description`)}
                isChecked={ruRegime === value.ruRegime}
                onChange={() => onChange({ ...value, ruRegime })}
              />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
