// PLACEHOLDER
export function SyncPausedBanner(): null {
  return null;
}
