import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { IconButton } from '@/components/buttons/IconButton';
import { Column } from '@/components/layout/Column';
import { HeaderRow } from '@/components/screen/HeaderRow';
import { AppText } from '@/components/text/AppText';
import type { ScreenProps } from '@/core/routes';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import type { CameraPreviewHandle } from '@/infrastructure/services/deviceServices';
import { useServices } from '@/infrastructure/services/useServices';
import { SPACING } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';

import { CameraControls } from './CameraControls';
import { CameraFailureNotice } from './CameraFailureNotice';
import { useCameraPages } from './useCameraPages';
import { StatusPill } from '../StatusPill';

/** The fallback for devices without the system's document scanner. */
export function CameraScreen({ route }: ScreenProps<'Camera'>): ReactElement {
  const { preselectedFolderId } = route.params;
  const { CameraPreview } = useServices();
  const { translate } = useLocalizer();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraPreviewHandle>(null);
  const cameraPages = useCameraPages(cameraRef, preselectedFolderId);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const pageCount = cameraPages.pages.length;

  return (
    <Container style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <StatusBar style="light" />
      <HeaderRow>
        <IconButton
          icon="close"
          variant="plain"
          color="onGradient"
          label={translate('common.close')}
          onPress={navigation.goBack}
        />
        <Column flex={1}>
          <AppText role="heading" variant="headerTitle" color="onGradient" align="center">
            {translate('capture.camera.title')}
          </AppText>
        </Column>
        <IconButton
          icon={isTorchOn ? 'flash' : 'flash-off'}
          variant={isTorchOn ? 'translucent' : 'plain'}
          color="onGradient"
          label={translate(
            isTorchOn ? 'capture.camera.turnTorchOff' : 'capture.camera.turnTorchOn',
          )}
          isDisabled={hasCameraFailed}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </HeaderRow>
      {hasCameraFailed ? (
        <CameraFailureNotice onRetry={() => setHasCameraFailed(false)} />
      ) : (
        <Column flex={1}>
          <CameraPreview
            ref={cameraRef}
            isTorchOn={isTorchOn}
            onError={() => setHasCameraFailed(true)}
          />
          <HintAnchor>
            <StatusPill icon="crop-free" isSuccess={pageCount > 0}>
              {pageCount > 0
                ? translate('capture.camera.pagesTaken', { count: pageCount })
                : translate('capture.camera.hint')}
            </StatusPill>
          </HintAnchor>
        </Column>
      )}
      <CameraControls
        cameraPages={cameraPages}
        hasCameraFailed={hasCameraFailed}
        preselectedFolderId={preselectedFolderId}
      />
      {cameraPages.discardSheet}
    </Container>
  );
}

const Container = styled.View`
  flex: 1;
  background-color: ${selectColor('cameraBackground')};
`;

const HintAnchor = styled.View`
  position: absolute;
  right: ${SPACING.screenMargin}px;
  bottom: 20px;
  left: ${SPACING.screenMargin}px;
`;
