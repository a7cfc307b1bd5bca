import type { ReactElement } from 'react';

import { LargeScreenHeader } from '@/components/screen/LargeScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { DataSection } from './DataSection';
import { ProSection } from './ProSection';

export function SettingsScreen(): ReactElement {
  const { translate } = useLocalizer();

  return (
    <ScrollScreen header={<LargeScreenHeader title={translate('navigation.tabs.Settings')} />}>
      <ProSection />
      <DataSection />
    </ScrollScreen>
  );
}
