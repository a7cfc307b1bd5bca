import type { ReactElement } from 'react';

import type { ActionButtonProps } from '@/components/buttons/ActionButton';
import { Banner } from '@/components/feedback/Banner';
import { ListGroup } from '@/components/lists/ListGroup';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { isRetryableFailure } from '@/features/receipts/data/files/fileFailure';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { FileFailureRow } from './FileFailureRow';
import type { ImportResult } from '../../data/importResult';

interface ImportFailureSheetProps {
  /** The sheet is visible while this has failures. */
  result: ImportResult;
  onRetry: () => void;
  onChooseFile?: () => void;
  onClose: () => void;
}

export function ImportFailureSheet({
  result: { receipts, failures },
  onRetry,
  onChooseFile,
  onClose,
}: ImportFailureSheetProps): ReactElement {
  const { translate } = useLocalizer();
  const singleReason = failures.length === 1 ? failures[0]?.reason : undefined;

  function listRecoveryActions(): ActionButtonProps[] {
    if (failures.some(isRetryableFailure)) {
      return [{ label: translate('common.retry'), onPress: onRetry }];
    }
    if (!onChooseFile) return [];
    return [{ label: translate('capture.failureSheet.chooseAnotherFile'), onPress: onChooseFile }];
  }

  return (
    <ConfirmSheet
      isVisible={failures.length > 0}
      onClose={onClose}
      icon="file-alert-outline"
      tone="error"
      title={
        singleReason
          ? translate(`capture.failures.${singleReason}.title`)
          : translate('capture.failureSheet.title', { count: failures.length })
      }
      message={singleReason && translate(`capture.failures.${singleReason}.message`)}
      actions={[
        ...listRecoveryActions(),
        { label: translate('common.close'), variant: 'secondary', onPress: onClose },
      ]}
    >
      {receipts.length > 0 && (
        <Banner tone="success" message={translate('capture.added', { count: receipts.length })} />
      )}
      <ListGroup>
        {failures.map((failure, index) => (
          <FileFailureRow key={index} failure={failure} isReasonShown={!singleReason} />
        ))}
      </ListGroup>
    </ConfirmSheet>
  );
}
