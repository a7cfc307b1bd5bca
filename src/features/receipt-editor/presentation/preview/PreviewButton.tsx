import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard, type ViewProps } from 'react-native';
import styled from 'styled-components/native';

import { Touchable } from '@/components/buttons/Touchable';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { RADIUS } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';

import { useEditor } from '../form/useEditor';

type PreviewButtonProps = Pick<ViewProps, 'style' | 'onLayout' | 'children'>;

/** The dark surface of a preview. Pressing it opens the document full screen. */
export function PreviewButton(viewProps: PreviewButtonProps): ReactElement {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const { receipt } = useEditor();

  function openViewer(): void {
    Keyboard.dismiss();
    navigation.navigate('DocumentViewer', { receiptId: receipt.id });
  }

  return (
    <Surface {...viewProps} aria-label={translate('editor.viewer.open')} onPress={openViewer} />
  );
}

const Surface = styled(Touchable)`
  border-radius: ${RADIUS.card}px;
  background-color: ${selectColor('previewBackground')};
  overflow: hidden;
`;
