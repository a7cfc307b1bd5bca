import type { ReactElement } from 'react';

import { playHaptic } from '@/infrastructure/theme/playHaptic';

import { SelectionMark } from './SelectionMark';
import { SwitchMark } from './SwitchMark';
import { Column } from '../layout/Column';
import { ListRow, type ListRowProps } from '../lists/ListRow';

const DISABLED_MARK_STYLE = { opacity: 0.4 };

interface SelectionRowProps extends Omit<ListRowProps, 'accessory' | 'hasChevron' | 'onPress'> {
  role: 'radio' | 'checkbox' | 'switch';
  isChecked: boolean;
  /** Receives the requested state, which for a radio is always true. */
  onChange: (isChecked: boolean) => void;
}

export function SelectionRow({
  role,
  isChecked,
  onChange,
  ...rowProps
}: SelectionRowProps): ReactElement {
  function requestChange(): void {
    playHaptic('selection');
    onChange(role === 'radio' || !isChecked);
  }

  return (
    <ListRow
      isCompact
      role={role}
      aria-checked={isChecked}
      onPress={requestChange}
      accessory={
        <Column style={rowProps.isDisabled && DISABLED_MARK_STYLE}>
          {role === 'switch' ? (
            <SwitchMark isChecked={isChecked} />
          ) : (
            <SelectionMark kind={role} isChecked={isChecked} />
          )}
        </Column>
      }
      {...rowProps}
    />
  );
}
