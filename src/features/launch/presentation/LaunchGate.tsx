import { type ReactElement, type ReactNode, useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { DashboardSkeleton } from '@/features/dashboard/presentation/DashboardSkeleton';
import type { Services } from '@/infrastructure/services/services';
import { ServicesContext } from '@/infrastructure/services/useServices';

import { AppearanceProvider } from './AppearanceProvider';
import { RecoveryScreen } from './RecoveryScreen';
import { StoredAppearanceProvider } from './StoredAppearanceProvider';
import { useLaunch } from './useLaunch';

interface LaunchGateProps {
  services: Services;
  children: ReactNode;
}

function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return <RecoveryScreen failure="renderError" onRetry={resetErrorBoundary} />;
}

/** Opens the stored data, then renders `children` with the services, language and theme. */
export function LaunchGate({ services, children }: LaunchGateProps): ReactElement {
  const [launchState, retryLaunch] = useLaunch(services);

  // Runs after the first screen has rendered, which needs no recognized text.
  useEffect(() => {
    if (launchState.kind === 'ready') void launchState.appServices.database.loadReceiptTexts();
  }, [launchState]);

  if (launchState.kind !== 'ready') {
    return (
      <AppearanceProvider>
        {launchState.kind === 'loading' ? (
          <DashboardSkeleton />
        ) : (
          <RecoveryScreen failure={launchState.failure} onRetry={retryLaunch} />
        )}
      </AppearanceProvider>
    );
  }

  return (
    <ServicesContext value={launchState.appServices}>
      <StoredAppearanceProvider>
        <ErrorBoundary FallbackComponent={RenderErrorScreen}>{children}</ErrorBoundary>
      </StoredAppearanceProvider>
    </ServicesContext>
  );
}
