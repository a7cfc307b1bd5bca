import type { ReactElement, ReactNode } from 'react';

import { useDeviceSetting } from '@/features/settings/presentation/useDeviceSetting';
import { useTaxSettings } from '@/features/settings/presentation/useTaxSettings';

import { AppearanceProvider } from './AppearanceProvider';

/** The theme choice stays stored without Pro, and applies again once Pro is restored. */
export function StoredAppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const language = useDeviceSetting('language');
  const themeName = useDeviceSetting('theme');
  const colorSchemePreference = useDeviceSetting('colorScheme');
  const isProOwned = useDeviceSetting('proOwned');
  const { taxCountry } = useTaxSettings().jurisdiction;

  return (
    <AppearanceProvider
      language={language ?? undefined}
      taxCountry={taxCountry}
      themeName={isProOwned ? themeName : undefined}
      colorSchemePreference={isProOwned ? colorSchemePreference : undefined}
    >
      {children}
    </AppearanceProvider>
  );
}
