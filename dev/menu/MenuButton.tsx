import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { MENU_COLORS } from './menuColors';

interface MenuButtonProps {
  label: string;
  /** Makes the button one option of a choice. */
  isSelected?: boolean;
  onPress: () => void;
}

export function MenuButton({ label, isSelected, onPress }: MenuButtonProps): ReactElement {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      hitSlop={{ top: 6, bottom: 6 }}
      onPress={onPress}
      $isSelected={isSelected}
    >
      <Label $isSelected={isSelected}>{label}</Label>
    </Touchable>
  );
}

const Touchable = styled.TouchableOpacity<{ $isSelected?: boolean }>`
  min-width: 44px;
  min-height: 32px;
  padding: 0 10px;
  align-items: center;
  justify-content: center;
  border-radius: 8px;
  background-color: ${({ $isSelected }) => ($isSelected ? MENU_COLORS.accent : MENU_COLORS.control)};
`;

const Label = styled.Text<{ $isSelected?: boolean }>`
  font-size: 13px;
  font-weight: 500;
  color: ${({ $isSelected }) => ($isSelected ? MENU_COLORS.onAccent : MENU_COLORS.text)};
`;
