import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { RootStackRoutes } from '@/core/routes';
import { BackupScreen } from '@/features/backup/presentation/BackupScreen';
import { CameraDeniedScreen } from '@/features/capture/presentation/camera/CameraDeniedScreen';
import { CameraScreen } from '@/features/capture/presentation/camera/CameraScreen';
import { RecognitionScreen } from '@/features/capture/presentation/recognition/RecognitionScreen';
import { DataCheckScreen } from '@/features/data-check/presentation/DataCheckScreen';
import { ExportScreen } from '@/features/export/presentation/ExportScreen';
import { MileageRatesScreen } from '@/features/mileage/presentation/MileageRatesScreen';
import { TripEditorScreen } from '@/features/mileage/presentation/TripEditorScreen';
import { TaxSetupScreen } from '@/features/onboarding/presentation/TaxSetupScreen';
import { WelcomeScreen } from '@/features/onboarding/presentation/WelcomeScreen';
import { DocumentViewerScreen } from '@/features/receipt-editor/presentation/DocumentViewerScreen';
import { ReceiptEditorScreen } from '@/features/receipt-editor/presentation/ReceiptEditorScreen';
import { RecentlyDeletedScreen } from '@/features/receipt-list/presentation/trash/RecentlyDeletedScreen';
import { RecurringEntriesScreen } from '@/features/recurring/presentation/RecurringEntriesScreen';
import { SearchScreen } from '@/features/search/presentation/SearchScreen';
import { useIsOnboarded } from '@/features/settings/presentation/useIsOnboarded';
import { PrivacyScreen } from '@/features/settings-menu/presentation/privacy/PrivacyScreen';
import { TaxSettingsScreen } from '@/features/settings-menu/presentation/tax/TaxSettingsScreen';
import { ThemeScreen } from '@/features/settings-menu/presentation/theme/ThemeScreen';
import { AttentionReceiptsScreen } from '@/features/summary/presentation/AttentionReceiptsScreen';
import { FigureReceiptsScreen } from '@/features/summary/presentation/FigureReceiptsScreen';
import { RecoveryCodeEntryScreen } from '@/features/sync/presentation/RecoveryCodeEntryScreen';
import { RecoveryCodeScreen } from '@/features/sync/presentation/RecoveryCodeScreen';
import { SyncScreen } from '@/features/sync/presentation/SyncScreen';

import { TabNavigator } from './TabNavigator';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<RootStackRoutes>();

export function RootNavigator(): ReactElement {
  const isOnboarded = useIsOnboarded();
  const stackOptions = useStackOptions('default');
  // These screens only look modal. A native modal would cover sheets, toasts and the lock.
  const modalOptions = useStackOptions('slide_from_bottom');

  return (
    <Stack.Navigator screenOptions={stackOptions}>
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="FigureReceipts" component={FigureReceiptsScreen} />
          <Stack.Screen name="AttentionReceipts" component={AttentionReceiptsScreen} />
          <Stack.Screen name="TaxSettings" component={TaxSettingsScreen} />
          <Stack.Screen name="MileageRates" component={MileageRatesScreen} />
          <Stack.Screen name="RecurringEntries" component={RecurringEntriesScreen} />
          <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
          <Stack.Screen name="Theme" component={ThemeScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="DataCheck" component={DataCheckScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
          <Stack.Group screenOptions={modalOptions}>
            <Stack.Screen name="Camera" component={CameraScreen} />
            <Stack.Screen name="CameraDenied" component={CameraDeniedScreen} />
            <Stack.Screen name="Recognition" component={RecognitionScreen} />
            <Stack.Screen name="ReceiptEditor" component={ReceiptEditorScreen} />
            {/* From iOS 26, a drag anywhere navigates back, which conflicts with panning. */}
            <Stack.Screen
              name="DocumentViewer"
              component={DocumentViewerScreen}
              options={{ fullScreenGestureEnabled: false }}
            />
            <Stack.Screen name="TripEditor" component={TripEditorScreen} />
          </Stack.Group>
        </>
      ) : (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="TaxSetup" component={TaxSetupScreen} />
        </>
      )}
      {/* Onboarding also restores data. The key closes these screens when it completes. */}
      <Stack.Group navigationKey={isOnboarded ? 'onboarded' : 'onboarding'}>
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Sync" component={SyncScreen} />
        <Stack.Screen name="RecoveryCodeEntry" component={RecoveryCodeEntryScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
