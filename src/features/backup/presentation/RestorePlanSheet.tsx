import type { ReactElement } from 'react';

import { ActionButton } from '@/components/buttons/ActionButton';
import { Banner } from '@/components/feedback/Banner';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { getLocalCalendarDate } from '@/core/calendarDate';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { RestorePlanGroup } from './RestorePlanGroup';
import type { RestorePlan } from '../data/restore/planRestore';

interface RestorePlanSheetProps {
  /** Null hides the sheet. */
  plan: RestorePlan | null;
  onConfirm: () => void;
  onClose: () => void;
}

export function RestorePlanSheet({
  plan,
  onConfirm,
  onClose,
}: RestorePlanSheetProps): ReactElement {
  const { translate, formatDate, formatTime } = useLocalizer();

  function formatCreationTime({ backupCreatedAt }: RestorePlan): string {
    const date = formatDate(getLocalCalendarDate(backupCreatedAt));
    return translate('backup.plan.createdAt', { date, time: formatTime(backupCreatedAt) });
  }

  return (
    <ModalSheet
      isVisible={plan !== null}
      onClose={onClose}
      title={translate('backup.plan.title')}
      subtitle={plan ? formatCreationTime(plan) : undefined}
      footer={
        <ActionButton
          icon="backup-restore"
          label={translate('backup.plan.confirm')}
          onPress={onConfirm}
        />
      }
    >
      {plan && (
        <>
          <Banner
            tone="success"
            icon="shield-check-outline"
            message={translate('backup.plan.note')}
          />
          {plan.blockedRecordCount > 0 && (
            <Banner
              tone="warning"
              message={translate('backup.plan.blockedRecords', { count: plan.blockedRecordCount })}
            />
          )}
          <RestorePlanGroup
            title={translate('backup.plan.additions')}
            tone="accent"
            plan={plan}
            rowNames={[
              'receipts',
              'files',
              'trips',
              'folders',
              'recurringEntries',
              'trashedReceipts',
            ]}
          />
          <RestorePlanGroup
            title={translate('backup.plan.changes')}
            tone="warning"
            plan={plan}
            rowNames={['updatedRecords', 'undeletedRecords', 'taxSettings']}
          />
        </>
      )}
    </ModalSheet>
  );
}
