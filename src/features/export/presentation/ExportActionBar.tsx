import type { ReactElement } from 'react';

import { ActionButton } from '@/components/buttons/ActionButton';
import { ActionBar } from '@/components/screen/ActionBar';
import { AppText } from '@/components/text/AppText';
import { joinLabels } from '@/core/joinLabels';
import { formatPeriod } from '@/features/summary/domain/report/formatPeriod';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useLayout } from '@/infrastructure/theme/useLayout';

import type { ExportSelection } from './useExportSelection';

interface ExportActionBarProps {
  selection: ExportSelection;
  onExport: () => void;
}

export function ExportActionBar({ selection, onExport }: ExportActionBarProps): ReactElement {
  const localizer = useLocalizer();
  const { isTablet } = useLayout();
  const { translate } = localizer;
  const { format, period } = selection.options;
  const { receiptCount, tripCount } = selection.counts;
  const isEmpty = receiptCount + tripCount === 0;
  const contentText = joinLabels(
    formatPeriod(period, localizer),
    translate('common.receiptCount', { count: receiptCount }),
    tripCount > 0 ? translate('mileage.tripCount', { count: tripCount }) : null,
  );

  return (
    <ActionBar
      accessory={
        <AppText
          aria-live="polite"
          variant="caption"
          color="textSecondary"
          align={isTablet ? 'right' : 'center'}
          style={{ paddingVertical: 10 }}
        >
          {isEmpty ? translate('dataExport.nothingToExport') : contentText}
        </AppText>
      }
    >
      <ActionButton
        icon="export-variant"
        label={translate(`dataExport.formats.${format}.action`)}
        isDisabled={isEmpty}
        onPress={onExport}
      />
    </ActionBar>
  );
}
