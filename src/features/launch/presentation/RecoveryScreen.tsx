import type { ReactElement } from 'react';

import { ActionButton } from '@/components/buttons/ActionButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import type { LaunchFailure } from './useLaunch';

interface RecoveryScreenProps {
  failure: LaunchFailure | 'renderError';
  onRetry: () => void;
}

export function RecoveryScreen({ failure, onRetry }: RecoveryScreenProps): ReactElement {
  const { translate } = useLocalizer();

  return (
    <ScrollScreen>
      <EmptyState
        illustration="folder"
        title={translate(`launch.${failure}.title`)}
        message={translate(`launch.${failure}.message`)}
      >
        {failure !== 'newerSchema' && (
          <ActionButton label={translate('launch.retry')} icon="refresh" onPress={onRetry} />
        )}
      </EmptyState>
    </ScrollScreen>
  );
}
