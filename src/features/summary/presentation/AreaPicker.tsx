import type { ReactElement } from 'react';

import { SegmentPicker } from '@/components/selection/SegmentPicker';
import type { AreaFilter } from '@/core/figureQuery';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { getAreaNameKey } from './getAreaNameKey';

interface AreaPickerProps {
  area: AreaFilter;
  areas: readonly AreaFilter[];
  onChange: (area: AreaFilter) => void;
}

export function AreaPicker({ area, areas, onChange }: AreaPickerProps): ReactElement {
  const { translate } = useLocalizer();

  return (
    <SegmentPicker
      label={translate('folders.area')}
      options={areas.map((value) => ({ value, label: translate(getAreaNameKey(value)) }))}
      value={area}
      onChange={onChange}
    />
  );
}
