import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { type BackupOmissions, hasOmissions } from '../domain/backupOmissions';

interface PendingBackupSheetProps {
  /** Null hides the sheet. */
  backup: BackupOmissions | null;
  onSave: () => void;
  onClose: () => void;
}

export function PendingBackupSheet({
  backup,
  onSave,
  onClose,
}: PendingBackupSheetProps): ReactElement {
  const { translate } = useLocalizer();
  const isIncomplete = backup !== null && hasOmissions(backup);
  const keyPrefix = isIncomplete ? 'backup.incomplete' : 'backup.ready';
  const omittedFileCount = backup?.omittedFileCount ?? 0;

  return (
    <ConfirmSheet
      isVisible={backup !== null}
      onClose={onClose}
      icon={isIncomplete ? 'shield-alert-outline' : 'shield-check-outline'}
      tone={isIncomplete ? 'warning' : 'success'}
      title={translate(`${keyPrefix}.title`)}
      message={translate(`${keyPrefix}.message`)}
      actions={[
        { label: translate(`${keyPrefix}.save`), icon: 'export-variant', onPress: onSave },
        { label: translate('common.cancel'), variant: 'secondary', onPress: onClose },
      ]}
    >
      {omittedFileCount > 0 && (
        <Banner
          tone="warning"
          icon="file-alert-outline"
          message={translate('backup.incomplete.omittedFiles', { count: omittedFileCount })}
        />
      )}
      {backup?.hasUnreadableRecords && (
        <Banner
          tone="warning"
          icon="database-alert-outline"
          message={translate('backup.incomplete.unreadableRecords')}
        />
      )}
    </ConfirmSheet>
  );
}
