import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { ActivityIndicator, ScrollView } from 'react-native';
import { styled } from 'styled-components/native';

import { ActionSections } from './ActionSections';
import { MenuButton } from './MenuButton';
import { MENU_COLORS } from './menuColors';
import { SwitchSections } from './SwitchSections';
import type { DevControls } from '../createDevControls';

type DevMenuProps = PropsWithChildren<{
  /** Null until the app has started. */
  controls: DevControls | null;
  onClose?: () => void;
}>;

export function DevMenu({ controls, onClose, children }: DevMenuProps): ReactElement {
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function runAction(action: () => Promise<void>): void {
    setIsRunning(true);
    setErrorMessage(null);
    action()
      .catch((error: unknown) => setErrorMessage(String(error)))
      .finally(() => setIsRunning(false));
  }

  return (
    <Panel>
      <Header>
        <Title role="heading">Dev menu</Title>
        {(isRunning || !controls) && <ActivityIndicator color={MENU_COLORS.accent} />}
        {onClose && <MenuButton label="Close" onPress={onClose} />}
      </Header>
      {errorMessage !== null && <ErrorMessage role="alert">{errorMessage}</ErrorMessage>}
      <ScrollView>
        {children}
        {controls && (
          <>
            <ActionSections
              controls={controls}
              runAction={(action) => runAction(() => action().then(onClose))}
            />
            <SwitchSections controls={controls} runAction={runAction} />
          </>
        )}
      </ScrollView>
    </Panel>
  );
}

const Panel = styled.View`
  flex: 1;
  background-color: ${MENU_COLORS.panel};
`;

const Header = styled.View`
  min-height: 56px;
  padding: 0 16px;
  flex-direction: row;
  align-items: center;
  gap: 12px;
`;

const Title = styled.Text`
  flex: 1;
  font-size: 18px;
  font-weight: 700;
  color: ${MENU_COLORS.text};
`;

const ErrorMessage = styled.Text`
  padding: 0 16px 12px;
  color: ${MENU_COLORS.error};
`;
