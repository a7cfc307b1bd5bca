import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useUnsavedChangesGuard } from '@/components/forms/useUnsavedChangesGuard';
import { FormScreen } from '@/components/screen/FormScreen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { SectionHeader } from '@/components/screen/SectionHeader';
import { SegmentPicker } from '@/components/selection/SegmentPicker';
import type { SyncMode } from '@/core/records/deviceSettings';
import type { ScreenProps } from '@/core/routes';
import { useIsOnboarded } from '@/features/settings/presentation/useIsOnboarded';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { CloudSection } from './cloud/CloudSection';
import { DeleteCloudDataRow } from './cloud/DeleteCloudDataRow';
import { NasActionBar } from './nas/NasActionBar';
import { NasSection } from './nas/NasSection';
import { useNasLoginForm } from './nas/useNasLoginForm';
import { EmptyTargetBanner } from './status/EmptyTargetBanner';
import { PauseBanner } from './status/PauseBanner';
import { SyncOffCard } from './SyncOffCard';
import { useSyncSelector } from './useSyncSelector';

const MODES: readonly SyncMode[] = ['off', 'cloud', 'nas'];

/** Selecting a segment only shows that mode. Its own button activates it. */
export function SyncScreen({ route }: ScreenProps<'Sync'>): ReactElement {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const isOnboarded = useIsOnboarded();
  const activeMode = useSyncSelector((state) => state.mode);
  const [selectedMode, setSelectedMode] = useState(route.params.initialMode ?? activeMode);
  const nasForm = useNasLoginForm();
  const { discardSheet } = useUnsavedChangesGuard(nasForm.isDirty);

  return (
    <FormScreen
      header={<ScreenHeader title={translate('sync.title')} onBack={navigation.goBack} />}
      footer={selectedMode === 'nas' && <NasActionBar form={nasForm} />}
    >
      <PauseBanner />
      <EmptyTargetBanner />
      {isOnboarded && (
        <>
          <SectionHeader title={translate('sync.modes.title')} />
          <SegmentPicker
            label={translate('sync.modes.title')}
            options={MODES.map((value) => ({ value, label: translate(`sync.modes.${value}`) }))}
            value={selectedMode}
            onChange={setSelectedMode}
          />
        </>
      )}
      {selectedMode === 'off' && <SyncOffCard />}
      {selectedMode === 'cloud' && <CloudSection />}
      {selectedMode === 'nas' ? <NasSection form={nasForm} /> : <DeleteCloudDataRow />}
      {discardSheet}
    </FormScreen>
  );
}
