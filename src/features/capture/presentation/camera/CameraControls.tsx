import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/icons/Icon';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { RADIUS, SIZES, SPACING } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';

import type { CameraPages } from './useCameraPages';
import { useCapture } from '../useCapture';

const THUMBNAIL_STYLE = { width: 28, height: 28, borderRadius: 6 };

interface SideButtonProps {
  label: string;
  isDisabled: boolean;
  onPress: () => void;
  children: ReactNode;
}

interface CameraControlsProps {
  cameraPages: CameraPages;
  hasCameraFailed: boolean;
  preselectedFolderId?: string;
}

function SideButton({ label, isDisabled, onPress, children }: SideButtonProps): ReactElement {
  return (
    <SideTouchable aria-label={label} disabled={isDisabled} onPress={() => onPress()}>
      {children}
      <AppText variant="caption" color="onGradient" align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </SideTouchable>
  );
}

export function CameraControls({
  cameraPages: { pages, isTakingPhoto, takePhoto, removeLastPage, finishScan },
  hasCameraFailed,
  preselectedFolderId,
}: CameraControlsProps): ReactElement {
  const { translate } = useLocalizer();
  const { importPhotos, importDocuments } = useCapture();
  const lastPage = pages.at(-1);
  const isShutterDisabled = hasCameraFailed || isTakingPhoto;

  return (
    <Container gap={8}>
      {lastPage ? (
        <SideButton
          label={translate('capture.camera.retake')}
          isDisabled={isTakingPhoto}
          onPress={removeLastPage}
        >
          <Image source={lastPage.uri} cachePolicy="none" style={THUMBNAIL_STYLE} />
        </SideButton>
      ) : (
        <SideButton
          label={translate('capture.camera.photos')}
          isDisabled={isTakingPhoto}
          onPress={() => importPhotos(preselectedFolderId)}
        >
          <Icon name="image-multiple-outline" size={28} color="onGradient" />
        </SideButton>
      )}
      <ShutterRing
        aria-label={translate('capture.camera.takePhoto')}
        disabled={isShutterDisabled}
        onPress={() => takePhoto()}
      >
        <ShutterDisc $isDisabled={isShutterDisabled} />
      </ShutterRing>
      {lastPage ? (
        <SideButton
          label={translate('common.done')}
          isDisabled={isTakingPhoto}
          onPress={finishScan}
        >
          <Icon name="check-circle" size={28} color="accent" />
        </SideButton>
      ) : (
        <SideButton
          label={translate('capture.camera.importFile')}
          isDisabled={isTakingPhoto}
          onPress={() => importDocuments(preselectedFolderId)}
        >
          <Icon name="file-document-outline" size={28} color="onGradient" />
        </SideButton>
      )}
    </Container>
  );
}

const Container = styled(Row)`
  width: 100%;
  max-width: ${SIZES.tabletSheetWidth}px;
  align-self: center;
  padding: 24px ${SPACING.screenMargin}px;
`;

const SideTouchable = styled(Touchable)`
  flex: 1;
  align-items: center;
  gap: 4px;
`;

const ShutterRing = styled(Touchable)`
  padding: 4px;
  border: 4px solid ${selectColor('accent')};
  border-radius: ${RADIUS.full}px;
`;

const ShutterDisc = styled.View<{ $isDisabled: boolean }>`
  width: 62px;
  height: 62px;
  border-radius: ${RADIUS.full}px;
  opacity: ${({ $isDisabled }) => ($isDisabled ? 0.4 : 1)};
  background-color: ${selectColor('onGradient')};
`;
