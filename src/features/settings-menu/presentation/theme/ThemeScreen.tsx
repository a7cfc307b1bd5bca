import { useNavigation } from '@react-navigation/native';
import chunk from 'lodash/chunk';
import type { ReactElement } from 'react';

import { Column } from '@/components/layout/Column';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { SectionHeader } from '@/components/screen/SectionHeader';
import { SegmentPicker } from '@/components/selection/SegmentPicker';
import { COLOR_SCHEME_PREFERENCES, THEME_NAMES } from '@/core/records/deviceSettings';
import { useProGate } from '@/features/pro/presentation/useProGate';
import { useDeviceSetting } from '@/features/settings/presentation/useDeviceSetting';
import { useSaveDeviceSettings } from '@/features/settings/presentation/useSaveDeviceSettings';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { ThemeCard } from './ThemeCard';
import { ThemePreview } from './ThemePreview';

const THEME_ROWS = chunk(THEME_NAMES, 3);

export function ThemeScreen(): ReactElement {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const { runProAction } = useProGate();
  const saveDeviceSettings = useSaveDeviceSettings();
  const selectedTheme = useDeviceSetting('theme');
  const selectedColorScheme = useDeviceSetting('colorScheme');

  return (
    <ScrollScreen
      header={<ScreenHeader title={translate('settings.rows.theme')} onBack={navigation.goBack} />}
    >
      <ThemePreview />
      <SectionHeader title={translate('settings.theme.appearance')} />
      <SegmentPicker
        label={translate('settings.theme.appearance')}
        options={COLOR_SCHEME_PREFERENCES.map((value) => ({
          value,
          label: translate(`settings.theme.colorSchemes.${value}`),
        }))}
        value={selectedColorScheme}
        onChange={(colorScheme) => runProAction(() => saveDeviceSettings({ colorScheme }))}
      />
      <SectionHeader title={translate('settings.theme.color')} />
      <Column gap={8} role="radiogroup" aria-label={translate('settings.theme.color')}>
        {THEME_ROWS.map((themeNames, rowIndex) => (
          <EqualColumns key={rowIndex}>
            {themeNames.map((theme) => (
              <ThemeCard
                key={theme}
                themeName={theme}
                isSelected={theme === selectedTheme}
                onSelect={() => runProAction(() => saveDeviceSettings({ theme }))}
              />
            ))}
          </EqualColumns>
        ))}
      </Column>
    </ScrollScreen>
  );
}
