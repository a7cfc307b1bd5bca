import type { ReactElement } from 'react';

import { LargeScreenHeader } from '@/components/screen/LargeScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { AboutSection } from './AboutSection';
import { DataSection } from './DataSection';
import { GeneralSection } from './GeneralSection';
import { ProSection } from './ProSection';

export function SettingsScreen(): ReactElement {
  const { translate } = useLocalizer();

  return (
    <ScrollScreen header={<LargeScreenHeader title={translate('navigation.tabs.Settings')} />}>
      <GeneralSection />
      <ProSection />
      <DataSection />
      <AboutSection />
    </ScrollScreen>
  );
}
