import type { ReactElement } from 'react';

import type { Localizer } from '@/infrastructure/localization/createLocalizer';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { InsufficientSpaceError } from '@/infrastructure/storage/freeSpace';
import { isDiskFullError } from '@/infrastructure/storage/isDiskFullError';

import type { TaskState } from './useCancellableTask';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

const BYTES_PER_MEGABYTE = 1_000_000;

interface TaskFailureSheetProps {
  taskState: TaskState<unknown>;
  title: string;
  /** A full disk has its own message. */
  message: string;
  onRetry: () => void;
  onClose: () => void;
}

function getDiskSpaceMessage(
  error: unknown,
  { translate, formatNumber }: Localizer,
): string | null {
  if (error instanceof InsufficientSpaceError) {
    const megabytes = formatNumber(Math.ceil(error.missingByteCount / BYTES_PER_MEGABYTE));
    return translate('common.errors.insufficientSpace', { megabytes });
  }
  return isDiskFullError(error) ? translate('common.errors.diskFull') : null;
}

export function TaskFailureSheet({
  taskState,
  title,
  message,
  onRetry,
  onClose,
}: TaskFailureSheetProps): ReactElement {
  const localizer = useLocalizer();
  const hasFailed = taskState.kind === 'failed';
  const diskSpaceMessage = hasFailed ? getDiskSpaceMessage(taskState.error, localizer) : null;

  return (
    <ConfirmSheet
      isVisible={hasFailed}
      onClose={onClose}
      icon={diskSpaceMessage === null ? 'alert-circle-outline' : 'database-alert-outline'}
      tone="error"
      title={title}
      message={diskSpaceMessage ?? message}
      actions={[
        { label: localizer.translate('common.retry'), onPress: onRetry },
        { label: localizer.translate('common.cancel'), variant: 'secondary', onPress: onClose },
      ]}
    />
  );
}
