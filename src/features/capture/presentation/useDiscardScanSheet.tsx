import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

interface DiscardScanSheet {
  discardSheet: ReactElement;
  /** Opens the sheet, and calls `onDiscard` if the user confirms. */
  confirmDiscard(onDiscard: () => void): void;
}

/** Scanned pages exist nowhere else, so every exit that would remove them asks first. */
export function useDiscardScanSheet(): DiscardScanSheet {
  const { translate } = useLocalizer();
  const [request, setRequest] = useState<{ onDiscard: () => void } | null>(null);

  function closeSheet(): void {
    setRequest(null);
  }

  function discardScan(): void {
    closeSheet();
    request?.onDiscard();
  }

  return {
    confirmDiscard: (onDiscard) => setRequest({ onDiscard }),
    discardSheet: (
      <ConfirmSheet
        isVisible={request !== null}
        onClose={closeSheet}
        icon="trash-can-outline"
        tone="error"
        title={translate('capture.discardScan.title')}
        message={translate('capture.discardScan.message')}
        actions={[
          {
            label: translate('common.discard.confirm'),
            variant: 'destructive',
            onPress: discardScan,
          },
          {
            label: translate('capture.discardScan.keep'),
            variant: 'secondary',
            onPress: closeSheet,
          },
        ]}
      />
    ),
  };
}
