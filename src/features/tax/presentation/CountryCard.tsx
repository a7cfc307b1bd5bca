import type { ReactElement } from 'react';

import { CountryFlag } from '@/components/artwork/CountryFlag';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { OptionCard } from '@/components/selection/OptionCard';
import { SelectionMark } from '@/components/selection/SelectionMark';
import { AppText } from '@/components/text/AppText';
import type { TaxCountry } from '@/core/records/fields';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { COUNTRY_PROFILES } from '../domain/countryProfiles';

interface CountryCardProps {
  taxCountry: TaxCountry;
  isSelected: boolean;
  onSelect: () => void;
}

export function CountryCard({ taxCountry, isSelected, onSelect }: CountryCardProps): ReactElement {
  const { translate } = useLocalizer();
  const { nameKey, currency } = COUNTRY_PROFILES[taxCountry];

  return (
    <OptionCard label={translate(nameKey)} isSelected={isSelected} onSelect={onSelect}>
      <Row gap={8} style={{ flexGrow: 1 }}>
        <CountryFlag country={taxCountry} />
        <Column flex={1}>
          <AppText weight={500}>{translate(nameKey)}</AppText>
          {/* The mark shares the short line, which leaves the full width to the name. */}
          <Row justify="space-between">
            <AppText variant="caption" color="textSecondary">
              {currency}
            </AppText>
            <Column style={{ opacity: isSelected ? 1 : 0 }}>
              <SelectionMark kind="radio" isChecked />
            </Column>
          </Row>
        </Column>
      </Row>
    </OptionCard>
  );
}
