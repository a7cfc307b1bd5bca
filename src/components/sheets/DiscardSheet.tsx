import type { ReactElement } from 'react';

import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { ConfirmSheet } from './ConfirmSheet';
import type { SheetVisibilityProps } from './ModalSheet';

interface DiscardSheetProps extends SheetVisibilityProps {
  onDiscard: () => void;
}

export function DiscardSheet({ onDiscard, ...visibilityProps }: DiscardSheetProps): ReactElement {
  const { translate } = useLocalizer();

  return (
    <ConfirmSheet
      {...visibilityProps}
      icon="pencil-off-outline"
      tone="warning"
      title={translate('common.discard.title')}
      message={translate('common.discard.message')}
      actions={[
        { label: translate('common.discard.keepEditing'), onPress: visibilityProps.onClose },
        { label: translate('common.discard.confirm'), variant: 'destructive', onPress: onDiscard },
      ]}
    />
  );
}
