import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { LaunchGate } from '@/features/launch/presentation/LaunchGate';
import { LockGate } from '@/features/lock/presentation/LockGate';
import type { Services } from '@/infrastructure/services/services';
import { ReducedMotionProvider } from '@/infrastructure/theme/ReducedMotionProvider';
import { useAppFonts } from '@/infrastructure/theme/useAppFonts';
import { AppShell } from '@/navigation/AppShell';

export function App({ services }: { services: Services }): ReactElement {
  const isFontLoadingDone = useAppFonts();

  useEffect(() => {
    if (isFontLoadingDone) SplashScreen.hide();
  }, [isFontLoadingDone]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ReducedMotionProvider>
            {isFontLoadingDone && (
              <LaunchGate services={services}>
                <LockGate>
                  <AppShell />
                </LockGate>
              </LaunchGate>
            )}
          </ReducedMotionProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
