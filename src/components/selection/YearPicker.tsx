import union from 'lodash/union';
import { type ReactElement, useState } from 'react';

import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { PillButton } from '../buttons/PillButton';
import { OptionSheet } from '../sheets/OptionSheet';

interface YearPickerProps {
  year: number;
  /** In any order. `year` is always offered. */
  years: readonly number[];
  onChange: (year: number) => void;
}

export function YearPicker({ year, years, onChange }: YearPickerProps): ReactElement {
  const { translate } = useLocalizer();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = translate('common.taxYear');
  const options = union(years, [year])
    .sort((first, second) => second - first)
    .map((value) => ({ value, label: String(value) }));

  return (
    <>
      <PillButton
        label={String(year)}
        accessibilityLabel={`${title} ${year}`}
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={title}
        options={options}
        value={year}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
