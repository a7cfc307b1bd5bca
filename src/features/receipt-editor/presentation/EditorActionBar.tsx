import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ActionButton } from '@/components/buttons/ActionButton';
import { ActionBar } from '@/components/screen/ActionBar';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { DestinationRow } from './DestinationRow';

/** Below this window width, the arrow would push the buttons onto two rows. */
const MIN_ARROW_WIDTH = 360;

interface EditorActionBarProps {
  nextReceiptId: string | null;
  hasDestinationRow: boolean;
  isSaving: boolean;
  onSubmit: (nextReceiptId: string | null) => void;
}

export function EditorActionBar({
  nextReceiptId,
  hasDestinationRow,
  isSaving,
  onSubmit,
}: EditorActionBarProps): ReactElement {
  const { translate } = useLocalizer();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hasArrow = useWindowDimensions().width >= MIN_ARROW_WIDTH;
  const hasNext = nextReceiptId !== null;

  return (
    <ActionBar accessory={hasDestinationRow && !isKeyboardVisible && <DestinationRow />}>
      <ActionButton
        label={translate('common.save')}
        variant={hasNext ? 'secondary' : 'primary'}
        isLoading={isSaving && !hasNext}
        onPress={() => onSubmit(null)}
      />
      {hasNext && (
        <ActionButton
          label={translate('editor.saveAndNext')}
          trailingIcon={hasArrow ? 'arrow-right' : undefined}
          isLoading={isSaving}
          onPress={() => onSubmit(nextReceiptId)}
        />
      )}
    </ActionBar>
  );
}
