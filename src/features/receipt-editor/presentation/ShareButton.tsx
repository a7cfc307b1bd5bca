import type { ReactElement } from 'react';

import { IconButton } from '@/components/buttons/IconButton';
import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { useToast } from '@/components/overlays/useToast';
import type { Receipt } from '@/core/records/receipt';
import { shareOriginal } from '@/features/receipts/data/files/shareOriginal';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';

export function ShareButton({ receipt }: { receipt: Receipt }): ReactElement {
  const services = useServices();
  const { translate } = useLocalizer();
  const { showError } = useToast();

  const [shareFile, isSharing] = useAsyncAction(
    async () => {
      const { kind } = await shareOriginal(services, receipt);
      if (kind === 'fileMissing') showError(translate('editor.problems.fileMissing.title'));
    },
    { errorMessage: translate('editor.shareFailed') },
  );

  return (
    <IconButton
      icon="export-variant"
      label={translate('editor.share')}
      isLoading={isSharing}
      onPress={shareFile}
    />
  );
}
