import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';

import { OverlayHost } from '@/components/overlays/OverlayHost';
import { CaptureProvider } from '@/features/capture/presentation/CaptureProvider';
import { CaptureSheets } from '@/features/capture/presentation/sheets/CaptureSheets';
import { ProProvider } from '@/features/pro/presentation/ProProvider';
import { PurchaseSheet } from '@/features/pro/presentation/PurchaseSheet';
import { ReceiptsProvider } from '@/features/receipts/presentation/ReceiptsProvider';
import { useOccurrenceGeneration } from '@/features/recurring/presentation/useOccurrenceGeneration';
import { SyncProvider } from '@/features/sync/presentation/SyncProvider';

import { RootNavigator } from './RootNavigator';

function useNavigationTheme(): Theme {
  const { colorScheme, colors } = useTheme();
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
}

/** Mounts the features that outlive a screen. Each provider creates its store from the services. */
export function AppShell(): ReactElement {
  useOccurrenceGeneration();

  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <ProProvider>
        <ReceiptsProvider>
          <SyncProvider>
            <CaptureProvider>
              <OverlayHost>
                <RootNavigator />
                <CaptureSheets />
                <PurchaseSheet />
              </OverlayHost>
            </CaptureProvider>
          </SyncProvider>
        </ReceiptsProvider>
      </ProProvider>
    </NavigationContainer>
  );
}
