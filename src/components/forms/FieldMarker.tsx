import type { ReactElement } from 'react';

import type { IconName } from '@/core/iconName';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { IconLabel } from '../text/IconLabel';

/** Names the machine-readable source of a value, such as a QR code. */
export interface ExactSource {
  icon: IconName;
  label: string;
  shortLabel: string;
}

export interface FieldMarkerProps {
  isLowConfidence?: boolean;
  exactSource?: ExactSource;
}

export function FieldMarker({
  isLowConfidence,
  exactSource,
  isNarrow = false,
}: FieldMarkerProps & { isNarrow?: boolean }): ReactElement | null {
  const { translate } = useLocalizer();

  if (isLowConfidence) {
    return (
      <IconLabel icon="eye-outline" variant="fieldLabel" weight={600} color="warningText">
        {translate('common.checkThis')}
      </IconLabel>
    );
  }
  if (!exactSource) return null;
  return (
    <IconLabel icon={exactSource.icon} variant="fieldLabel" weight={600} color="successText">
      {isNarrow ? exactSource.shortLabel : exactSource.label}
    </IconLabel>
  );
}
