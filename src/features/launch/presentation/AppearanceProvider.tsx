import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';

import type { ColorSchemePreference, ThemeName } from '@/core/records/deviceSettings';
import type { Language, TaxCountry } from '@/core/records/fields';
import { createLocalizer } from '@/infrastructure/localization/createLocalizer';
import { getDeviceLanguage } from '@/infrastructure/localization/getDeviceLanguage';
import { LocalizerContext } from '@/infrastructure/localization/useLocalizer';
import { createTheme } from '@/infrastructure/theme/createTheme';
import { selectFontFamily } from '@/infrastructure/theme/typography';

/** The defaults apply while the stored settings are unavailable. */
interface AppearanceProviderProps {
  language?: Language;
  taxCountry?: TaxCountry;
  themeName?: ThemeName;
  colorSchemePreference?: ColorSchemePreference;
  children: ReactNode;
}

export function AppearanceProvider({
  language = getDeviceLanguage(),
  taxCountry = 'DE',
  themeName = 'navy',
  colorSchemePreference = 'system',
  children,
}: AppearanceProviderProps): ReactElement {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme =
    colorSchemePreference === 'system' ? systemColorScheme : colorSchemePreference;
  const fontFamily = selectFontFamily(language, taxCountry);

  const localizer = useMemo(() => createLocalizer(language, taxCountry), [language, taxCountry]);
  const theme = useMemo(
    () => createTheme({ themeName, colorScheme, fontFamily }),
    [themeName, colorScheme, fontFamily],
  );

  return (
    <LocalizerContext value={localizer}>
      <ThemeProvider theme={theme}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </LocalizerContext>
  );
}
