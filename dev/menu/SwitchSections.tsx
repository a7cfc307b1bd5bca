import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { NAS_LOGIN } from '@test/fakes/createMemoryNasServer';

import type { SectionProps } from './ActionSections';
import { MenuChoice } from './MenuChoice';
import { MenuSection } from './MenuSection';
import { SWITCH_OPTIONS, type SwitchName } from '../switches';

const SECTIONS: { title: string; switchNames: SwitchName[]; note?: string }[] = [
  { title: 'Scanning', switchNames: ['sample', 'pageCount', 'camera', 'scanner', 'recognizer'] },
  {
    title: 'Device',
    switchNames: ['storage', 'unlock', 'location'],
    note: 'Unlock is "Rejected" when the user cancels, and "Unavailable" without a passcode.',
  },
  {
    title: 'Pro',
    switchNames: ['store', 'purchase'],
    note: '"Owned" approves a pending purchase. "Not owned" refunds a purchase.',
  },
  {
    title: 'Network',
    switchNames: ['network', 'nas'],
    note: `Test NAS: ${NAS_LOGIN.url}\nUser: ${NAS_LOGIN.user}\nPassword: ${NAS_LOGIN.password}`,
  },
];

export function SwitchSections({ controls, runAction }: SectionProps): ReactElement[] {
  const state = useStore(controls.store);

  return SECTIONS.map(({ title, switchNames, note }) => (
    <MenuSection key={title} title={title} note={note}>
      {switchNames.map((name) => (
        <MenuChoice<string | number>
          key={name}
          name={name}
          options={SWITCH_OPTIONS[name]}
          value={state[name]}
          onSelect={(value) => runAction(() => controls.saveState({ [name]: value }))}
        />
      ))}
    </MenuSection>
  ));
}
