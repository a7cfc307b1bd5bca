import type { ReactElement } from 'react';

import { Chip } from './Chip';
import { Row } from '../layout/Row';

interface ChipPickerProps<TValue> {
  /** The group's name for screen readers. */
  label: string;
  options: readonly TValue[];
  formatOption: (option: TValue) => string;
  value: TValue;
  onChange: (value: TValue) => void;
}

export function ChipPicker<TValue>({
  label,
  options,
  formatOption,
  value,
  onChange,
}: ChipPickerProps<TValue>): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} gap={8} isWrapping>
      {options.map((option) => (
        <Chip
          key={String(option)}
          role="radio"
          label={formatOption(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}
