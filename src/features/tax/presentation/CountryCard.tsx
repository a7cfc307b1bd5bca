import type { ReactElement } from 'react';
import styled from 'styled-components/native';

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
          <AppText variant="caption" color="textSecondary">
            {currency}
          </AppText>
        </Column>
      </Row>
      {isSelected && (
        <MarkSlot>
          <SelectionMark kind="radio" isChecked />
        </MarkSlot>
      )}
    </OptionCard>
  );
}

/** In the corner, so that a long country name keeps the full width. */
const MarkSlot = styled.View`
  position: absolute;
  right: 7px;
  bottom: 7px;
`;
