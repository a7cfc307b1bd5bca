import type { ReactElement } from 'react';

import { TAX_COUNTRIES } from '@/core/records/fields';

import { MenuButton } from './MenuButton';
import { MenuRow } from './MenuRow';
import { MenuSection } from './MenuSection';
import type { DevControls } from '../createDevControls';

const BACKGROUND_DURATIONS_IN_SECONDS = [10, 61];

export interface SectionProps {
  controls: DevControls;
  runAction: (action: () => Promise<void>) => void;
}

export function ActionSections({ controls, runAction }: SectionProps): ReactElement {
  function renderButton(label: string, action: () => Promise<void>): ReactElement {
    return <MenuButton key={label} label={label} onPress={() => runAction(action)} />;
  }

  return (
    <>
      <MenuSection
        title="Data"
        note="Adds at least a full year of invented records. Choosing a country erases your records first."
      >
        <MenuRow label="This device">
          {renderButton('Load a demo year', () => controls.loadDemoYear())}
          {renderButton('Erase all data', controls.resetDevice)}
        </MenuRow>
        <MenuRow label="Demo for">
          {TAX_COUNTRIES.map((country) =>
            renderButton(country, () => controls.loadDemoYear(country)),
          )}
        </MenuRow>
      </MenuSection>
      <MenuSection title="Events">
        <MenuRow label="Share in">
          {renderButton('A sample', controls.shareSample)}
          {renderButton('Choose files', controls.shareChosenFiles)}
        </MenuRow>
        <MenuRow label="Background">
          {BACKGROUND_DURATIONS_IN_SECONDS.map((seconds) =>
            renderButton(`For ${seconds} s`, () => controls.sendToBackground(seconds * 1000)),
          )}
        </MenuRow>
      </MenuSection>
    </>
  );
}
