import { type ReactElement, type ReactNode, useEffect } from 'react';

import type { ActionButtonProps } from '@/components/buttons/ActionButton';
import type { CenteredMessageProps } from '@/components/feedback/CenteredMessage';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import type { SheetVisibilityProps } from '@/components/sheets/ModalSheet';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { playHaptic } from '@/infrastructure/theme/playHaptic';

interface DuplicateWarningSheetProps extends SheetVisibilityProps, CenteredMessageProps {
  /** The choice that saves no duplicate. */
  alternativeAction: ActionButtonProps;
  confirmAction: ActionButtonProps;
  children: ReactNode;
}

/** The layout of every duplicate warning. Its default action is Cancel. */
export function DuplicateWarningSheet({
  alternativeAction,
  confirmAction,
  ...sheetProps
}: DuplicateWarningSheetProps): ReactElement {
  const { translate } = useLocalizer();
  const { isVisible, onClose } = sheetProps;

  useEffect(() => {
    if (isVisible) playHaptic('warning');
  }, [isVisible]);

  return (
    <ConfirmSheet
      {...sheetProps}
      icon="content-duplicate"
      tone="warning"
      actions={[
        { label: translate('common.cancel'), onPress: onClose },
        { ...alternativeAction, variant: 'secondary' },
        { ...confirmAction, variant: 'text' },
      ]}
    />
  );
}
