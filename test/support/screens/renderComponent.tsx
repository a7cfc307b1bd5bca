import { NavigationContainer } from '@react-navigation/native';
import { renderAsync } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'styled-components/native';

import { OverlayHost } from '@/components/overlays/OverlayHost';
import type { Language } from '@/core/records/fields';
import { createLocalizer } from '@/infrastructure/localization/createLocalizer';
import { LocalizerContext } from '@/infrastructure/localization/useLocalizer';
import { ServicesContext } from '@/infrastructure/services/useServices';
import { createTheme } from '@/infrastructure/theme/createTheme';
import { ReducedMotionProvider } from '@/infrastructure/theme/ReducedMotionProvider';

import { openTestServices, type TestServices } from '../openTestServices';

const THEME = createTheme({ themeName: 'navy', colorScheme: 'light', fontFamily: 'Outfit' });

interface RenderOptions {
  services?: TestServices;
  language?: Language;
}

/** Renders `element` inside the providers that shared components need, without any feature. */
export async function renderComponent(
  element: ReactElement,
  options: RenderOptions = {},
): Promise<void> {
  const services = options.services ?? (await openTestServices());
  const localizer = createLocalizer(options.language ?? 'en', 'DE');

  function Providers({ children }: { children: ReactNode }): ReactElement {
    return (
      <GestureHandlerRootView>
        <ReducedMotionProvider>
          <ServicesContext value={services}>
            <LocalizerContext value={localizer}>
              <ThemeProvider theme={THEME}>
                <NavigationContainer>
                  <OverlayHost>{children}</OverlayHost>
                </NavigationContainer>
              </ThemeProvider>
            </LocalizerContext>
          </ServicesContext>
        </ReducedMotionProvider>
      </GestureHandlerRootView>
    );
  }

  await renderAsync(element, { wrapper: Providers });
}
