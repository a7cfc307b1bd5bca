import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { useToast } from '@/components/overlays/useToast';
import type { TranslationKey } from '@/infrastructure/localization/translations';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';

import { PreviewCacheContext } from './usePreview';
import { returnOrphanedReceiptsToInbox } from '../data/orphanedReceipts';
import { purgeExpiredReceipts } from '../data/purgeReceipts';
import { startRateResolver } from '../data/rates/startRateResolver';
import { createPreviewCache } from '../data/rendering/createPreviewCache';

/** Provides the preview cache, purges expired receipts and fetches missing exchange rates. */
export function ReceiptsProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const { translate } = useLocalizer();
  const { showError } = useToast();
  const [previewCache] = useState(() => createPreviewCache(services));
  const reportError = useEffectEvent((key: TranslationKey) => showError(translate(key)));

  useEffect(() => {
    purgeExpiredReceipts(services).catch(() => reportError('receipts.errors.purgeFailed'));
    // A folder can be deleted as empty while the partitions of its receipts are unreadable.
    returnOrphanedReceiptsToInbox(services).catch(() => reportError('common.errors.saveFailed'));
    return startRateResolver(services, () => reportError('receipts.errors.rateNotSaved'));
  }, [services]);

  return <PreviewCacheContext value={previewCache}>{children}</PreviewCacheContext>;
}
