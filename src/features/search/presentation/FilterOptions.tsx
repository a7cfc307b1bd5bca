import type { ReactElement } from 'react';

import { SectionHeader } from '@/components/screen/SectionHeader';
import { ChipPicker } from '@/components/selection/ChipPicker';

interface FilterOptionsProps<TValue> {
  title: string;
  /** The label of the first option, which selects null. */
  allLabel: string;
  options: readonly TValue[];
  formatOption: (option: TValue) => string;
  value: TValue | null;
  onChange: (value: TValue | null) => void;
}

export function FilterOptions<TValue>({
  title,
  allLabel,
  options,
  formatOption,
  value,
  onChange,
}: FilterOptionsProps<TValue>): ReactElement {
  return (
    <>
      <SectionHeader title={title} />
      <ChipPicker
        label={title}
        options={[null, ...options]}
        formatOption={(option) => (option === null ? allLabel : formatOption(option))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
