import type { ReactElement } from 'react';

import { SegmentPicker } from '@/components/selection/SegmentPicker';
import { type Quarter, QUARTERS } from '@/core/figureQuery';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

interface QuarterPickerProps {
  /** Null for the whole year. */
  quarter: Quarter | null;
  onChange: (quarter: Quarter | null) => void;
}

export function QuarterPicker({ quarter, onChange }: QuarterPickerProps): ReactElement {
  const { translate } = useLocalizer();
  const quarterOptions = QUARTERS.map((value) => ({
    value,
    label: translate('summary.period.quarter', { quarter: value }),
  }));

  return (
    <SegmentPicker<Quarter | 'year'>
      label={translate('summary.period.label')}
      options={[{ value: 'year', label: translate('summary.period.year') }, ...quarterOptions]}
      value={quarter ?? 'year'}
      onChange={(value) => onChange(value === 'year' ? null : value)}
    />
  );
}
