import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { useLastSyncLabel } from './useLastSyncLabel';
import { isCredentialFailure } from '../../domain/isCredentialFailure';
import { formatFailure, formatFailureWithAdvice } from '../failureMessages';
import { useSyncSelector } from '../useSyncSelector';

/** The compact form states the last success. The sync screen has a row for it, and gives advice. */
export function usePauseMessage(isCompact: boolean): string | null {
  const { translate, formatTime } = useLocalizer();
  const mode = useSyncSelector((state) => state.mode);
  const cause = useSyncSelector((state) => state.failureCause);
  const nextRetryAt = useSyncSelector((state) => state.nextRetryAt);
  const isRetrying = useSyncSelector((state) => state.status === 'syncing');
  const lastSyncLabel = useLastSyncLabel({ isCompact });
  if (cause === null) return null;

  const lastSuccess =
    lastSyncLabel === null
      ? translate('sync.paused.neverSynced')
      : translate('sync.paused.lastSynced', { time: lastSyncLabel });
  const sentences = isCompact
    ? [formatFailure(translate, cause, mode), lastSuccess]
    : [formatFailureWithAdvice(translate, cause, mode), translate('sync.paused.dataIsSafe')];

  if (isRetrying) sentences.push(translate('sync.paused.retrying'));
  if (nextRetryAt !== null && !isCredentialFailure(cause)) {
    sentences.push(translate('sync.paused.nextTry', { time: formatTime(nextRetryAt) }));
  }
  return sentences.join(' ');
}
