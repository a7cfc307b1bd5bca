import type { ReactElement } from 'react';

import { Row } from '@/components/layout/Row';
import { ListGroup } from '@/components/lists/ListGroup';
import { Chip } from '@/components/selection/Chip';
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
      <Row role="radiogroup" aria-label={translate('summary.period.label')} gap={8} isWrapping>
        {[null, ...QUARTERS].map((quarter) => (
          <Chip
            key={quarter ?? 'year'}
            role="radio"
            label={
              quarter === null
                ? translate('summary.period.year')
                : translate('summary.period.quarter', { quarter })
            }
            isSelected={quarter === value.quarter}
            onPress={() => onChange({ ...value, quarter })}
          />
        ))}
      </Row>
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
