import type { ReactElement } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';

import { ActionButton } from '@/components/buttons/ActionButton';
import { CenteredMessage } from '@/components/feedback/CenteredMessage';
import { Icon } from '@/components/icons/Icon';
import { Column } from '@/components/layout/Column';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

const CONTENT_STYLE: ViewStyle = {
  width: '100%',
  maxWidth: 400,
  flexGrow: 1,
  alignSelf: 'center',
  justifyContent: 'center',
  gap: 20,
  paddingHorizontal: 40,
};

export function CameraFailureNotice({ onRetry }: { onRetry: () => void }): ReactElement {
  const { translate } = useLocalizer();

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={CONTENT_STYLE}>
      <Column align="center">
        <Icon name="camera-off-outline" size={56} color="accent" />
      </Column>
      <CenteredMessage
        isOnGradient
        title={translate('capture.camera.failed.title')}
        message={translate('capture.camera.failed.message')}
      />
      <ActionButton variant="accent" label={translate('common.retry')} onPress={onRetry} />
    </ScrollView>
  );
}
