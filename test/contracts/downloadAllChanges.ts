import type { ChangePage, SyncTarget } from '@/infrastructure/services/syncServices';

/** Returns every page after `startCursor` as one page. */
export async function downloadAllChanges(
  target: SyncTarget,
  startCursor: string | null = null,
): Promise<ChangePage> {
  const page = await target.downloadChanges(startCursor);
  if (!page.hasMore) return page;

  const remainder = await downloadAllChanges(target, page.cursor);
  return { ...remainder, documents: [...page.documents, ...remainder.documents] };
}
