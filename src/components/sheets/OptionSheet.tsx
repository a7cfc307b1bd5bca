import type { ReactElement, ReactNode } from 'react';

import { ModalSheet, type SheetVisibilityProps } from './ModalSheet';
import { ListGroup } from '../lists/ListGroup';
import type { ListRowProps } from '../lists/ListRow';
import { SelectionRow } from '../selection/SelectionRow';

interface SheetOption<TValue> extends Pick<ListRowProps, 'subtitle' | 'icon' | 'tone' | 'leading'> {
  value: TValue;
  label: string;
}

interface OptionSheetProps<TValue> extends SheetVisibilityProps {
  title: string;
  subtitle?: string;
  options: readonly SheetOption<TValue>[];
  value: TValue | null;
  /** Called after `onClose`. */
  onSelect: (value: TValue) => void;
  footer?: ReactNode;
}

export function OptionSheet<TValue extends string | number | boolean | null>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<TValue>): ReactElement {
  function selectValue(selectedValue: TValue): void {
    sheetProps.onClose();
    onSelect(selectedValue);
  }

  return (
    <ModalSheet {...sheetProps}>
      <ListGroup role="radiogroup">
        {options.map(({ value: optionValue, label, ...rowProps }) => (
          <SelectionRow
            key={String(optionValue)}
            role="radio"
            title={label}
            isChecked={optionValue === value}
            onChange={() => selectValue(optionValue)}
            {...rowProps}
          />
        ))}
      </ListGroup>
    </ModalSheet>
  );
}
