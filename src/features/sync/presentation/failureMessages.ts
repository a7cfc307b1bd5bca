import type { SyncMode } from '@/core/records/deviceSettings';
import type { Translate } from '@/infrastructure/localization/createLocalizer';

import type { SyncPauseCause } from '../domain/syncState';

/** The causes that both targets report, but that need other words for a NAS. */
const NAS_SPECIFIC_CAUSES = ['unreachable', 'signedOut', 'permissionDenied'] as const;

type FailureKey =
  `sync.failures.${SyncPauseCause}` | `sync.nasFailures.${(typeof NAS_SPECIFIC_CAUSES)[number]}`;

function getFailureKey(cause: SyncPauseCause, mode: SyncMode): FailureKey {
  const nasCause = NAS_SPECIFIC_CAUSES.find((candidate) => candidate === cause);
  return mode === 'nas' && nasCause ? `sync.nasFailures.${nasCause}` : `sync.failures.${cause}`;
}

export function formatFailure(translate: Translate, cause: SyncPauseCause, mode: SyncMode): string {
  return translate(`${getFailureKey(cause, mode)}.cause`);
}

export function formatFailureWithAdvice(
  translate: Translate,
  cause: SyncPauseCause,
  mode: SyncMode,
): string {
  const advice = translate(`${getFailureKey(cause, mode)}.advice`);
  return `${formatFailure(translate, cause, mode)} ${advice}`;
}
