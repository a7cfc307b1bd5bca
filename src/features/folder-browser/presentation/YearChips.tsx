import type { ReactElement } from 'react';

import { Row } from '@/components/layout/Row';
import { Chip } from '@/components/selection/Chip';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

interface YearChipsProps {
  year: number;
  /** In any order. */
  years: readonly number[];
  onChange: (year: number) => void;
}

/** Renders nothing unless there is a year to switch to. */
export function YearChips({ year, years, onChange }: YearChipsProps): ReactElement | null {
  const { translate } = useLocalizer();
  const options = [...new Set([year, ...years])].sort((first, second) => second - first);

  if (options.length === 1) return null;
  return (
    <Row role="radiogroup" aria-label={translate('common.taxYear')} gap={8} isWrapping>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={String(option)}
          isSelected={option === year}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}
