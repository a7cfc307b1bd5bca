import type { ReactElement } from 'react';

import { ChipPicker } from '@/components/selection/ChipPicker';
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
    <ChipPicker
      label={translate('common.taxYear')}
      options={options}
      formatOption={String}
      value={year}
      onChange={onChange}
    />
  );
}
