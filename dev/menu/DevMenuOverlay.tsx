import { type ReactElement, useState } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { DevMenu } from './DevMenu';
import { MENU_COLORS } from './menuColors';
import type { DevControls } from '../createDevControls';

/** The menu on a phone or in a narrow window. Its handle fits into the screens' side margin. */
export function DevMenuOverlay({ controls }: { controls: DevControls }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = (): void => setIsOpen(false);

  return (
    <>
      <Handle role="button" aria-label="Dev menu" hitSlop={8} onPress={() => setIsOpen(true)}>
        <HandleLabel allowFontScaling={false}>{'D\nE\nV'}</HandleLabel>
      </Handle>
      <Modal visible={isOpen} animationType="fade" onRequestClose={closeMenu}>
        <SafeAreaProvider>
          <Background>
            <DevMenu controls={controls} onClose={closeMenu} />
          </Background>
        </SafeAreaProvider>
      </Modal>
    </>
  );
}

const Handle = styled.TouchableOpacity`
  position: absolute;
  top: 42%;
  right: 0;
  width: 14px;
  height: 64px;
  align-items: center;
  justify-content: center;
  border-top-left-radius: 8px;
  border-bottom-left-radius: 8px;
  background-color: ${MENU_COLORS.accent};
`;

const HandleLabel = styled.Text`
  font-size: 10px;
  font-weight: 700;
  text-align: center;
  color: ${MENU_COLORS.onAccent};
`;

const Background = styled(SafeAreaView)`
  flex: 1;
  background-color: ${MENU_COLORS.panel};
`;
