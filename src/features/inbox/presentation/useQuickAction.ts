import type { ComponentProps } from 'react';

import type { Chip } from '@/components/selection/Chip';
import { joinLabels } from '@/core/joinLabels';
import { useRecognition } from '@/features/capture/presentation/recognition/useRecognition';
import { splitFolderName } from '@/features/folders/domain/splitFolderName';
import { isReadyToFile } from '@/features/receipts/domain/filing';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import type { InboxItem } from '../domain/listInboxItems';

/** Returns the chip of an Inbox row, which files or opens the receipt, or retries recognition. */
export function useQuickAction(
  { receipt, hasPaymentMatch, suggestedTarget }: InboxItem,
  onFile: () => void,
  onOpen: () => void,
): ComponentProps<typeof Chip> | null {
  const { translate, formatPercent } = useLocalizer();
  const { isUnsaved, retryRecognition } = useRecognition(receipt.id);

  if (hasPaymentMatch) {
    const label = translate('recurring.match.compare');
    return { label, icon: 'compare-horizontal', tone: 'accent', onPress: onOpen };
  }
  if (suggestedTarget) {
    const { folder, businessSharePercent } = suggestedTarget;
    const isPartlyPrivate = folder.area === 'business' && businessSharePercent < 100;
    const label = joinLabels(
      isPartlyPrivate ? formatPercent(businessSharePercent) : null,
      translate('inbox.moveTo', { folder: splitFolderName(folder).title }),
    );
    return { label, icon: 'folder-move-outline', tone: folder.area, onPress: onFile };
  }
  if (isReadyToFile(receipt)) {
    const label = translate('folders.picker.title');
    return { label, icon: 'folder-outline', tone: 'neutral', onPress: onFile };
  }
  if (receipt.recognitionStatus === 'failed' || isUnsaved) {
    const label = translate('inbox.retryRecognition');
    return { label, icon: 'refresh', tone: 'accent', onPress: retryRecognition };
  }
  return null;
}
