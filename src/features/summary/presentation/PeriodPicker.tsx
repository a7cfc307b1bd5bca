import type { ReactElement } from 'react';

import { ListGroup } from '@/components/lists/ListGroup';
import { ChipPicker } from '@/components/selection/ChipPicker';
import { SelectionRow } from '@/components/selection/SelectionRow';
import { type Quarter, QUARTERS } from '@/core/figureQuery';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

export interface PeriodChoice {
  /** Null for the whole year. */
  quarter: Quarter | null;
  isYearToDate: boolean;
}

interface PeriodPickerProps {
  value: PeriodChoice;
  onChange: (value: PeriodChoice) => void;
}

export function PeriodPicker({ value, onChange }: PeriodPickerProps): ReactElement {
  const { translate } = useLocalizer();

  return (
    <>
      <ChipPicker
        label={translate('summary.period.label')}
        options={[null, ...QUARTERS]}
        formatOption={(quarter) =>
          quarter === null
            ? translate('summary.period.year')
            : translate('summary.period.quarter', { quarter })
        }
        value={value.quarter}
        onChange={(quarter) => onChange({ ...value, quarter })}
      />
      {value.quarter !== null && (
        <ListGroup>
          <SelectionRow
            role="switch"
            icon="calendar-range-outline"
            title={translate('summary.period.yearToDate')}
            isChecked={value.isYearToDate}
            onChange={(isYearToDate) => onChange({ ...value, isYearToDate })}
          />
        </ListGroup>
      )}
    </>
  );
}
