import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/buttons/ActionButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import type { ScreenProps } from '@/core/routes';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { useCameraSettings } from './useCameraSettings';
import { useCapture } from '../useCapture';

export function CameraDeniedScreen({ route }: ScreenProps<'CameraDenied'>): ReactElement {
  const { preselectedFolderId } = route.params;
  const { translate } = useLocalizer();
  const navigation = useNavigation();
  const { importPhotos, importDocuments } = useCapture();
  const openSettings = useCameraSettings(preselectedFolderId);

  return (
    <ScrollScreen
      header={
        <ScreenHeader title={translate('capture.camera.title')} onClose={navigation.goBack} />
      }
    >
      <EmptyState
        illustration="camera"
        title={translate('capture.camera.denied.title')}
        message={translate('capture.camera.denied.message')}
      >
        <ActionButton label={translate('common.openSettings')} onPress={openSettings} />
        <EqualColumns>
          <ActionButton
            variant="secondary"
            icon="image-multiple-outline"
            label={translate('capture.camera.photos')}
            onPress={() => importPhotos(preselectedFolderId)}
          />
          <ActionButton
            variant="secondary"
            icon="file-document-outline"
            label={translate('capture.camera.importFile')}
            onPress={() => importDocuments(preselectedFolderId)}
          />
        </EqualColumns>
      </EmptyState>
    </ScrollScreen>
  );
}
