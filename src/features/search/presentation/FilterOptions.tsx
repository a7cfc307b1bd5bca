import type { ReactElement } from 'react';

import { Row } from '@/components/layout/Row';
import { SectionHeader } from '@/components/screen/SectionHeader';
import { Chip } from '@/components/selection/Chip';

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
      <Row role="radiogroup" aria-label={title} gap={8} isWrapping>
        {[null, ...options].map((option) => (
          <Chip
            key={String(option)}
            role="radio"
            label={option === null ? allLabel : formatOption(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
    </>
  );
}
