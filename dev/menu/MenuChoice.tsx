import capitalize from 'lodash/capitalize';
import lowerCase from 'lodash/lowerCase';
import type { ReactElement } from 'react';

import { MenuButton } from './MenuButton';
import { MenuRow } from './MenuRow';

interface MenuChoiceProps<TValue> {
  name: string;
  options: readonly TValue[];
  value: TValue;
  onSelect: (value: TValue) => void;
}

/** `notOwned` becomes `Not owned`. */
function formatIdentifier(identifier: string | number): string {
  return capitalize(lowerCase(String(identifier)));
}

export function MenuChoice<TValue extends string | number>({
  name,
  options,
  value,
  onSelect,
}: MenuChoiceProps<TValue>): ReactElement {
  return (
    <MenuRow label={formatIdentifier(name)}>
      {options.map((option) => (
        <MenuButton
          key={option}
          label={formatIdentifier(option)}
          isSelected={option === value}
          onPress={() => onSelect(option)}
        />
      ))}
    </MenuRow>
  );
}
