import { CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import styled from 'styled-components/native';

import type { CameraPreviewProps } from '../services/deviceServices';

const JPEG_QUALITY = 0.8;

const Viewfinder = styled(CameraView)`
  flex: 1;
`;

export function CameraPreview({ ref, isTorchOn, onError }: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto was called on an unmounted camera');
      const photo = await cameraRef.current.takePictureAsync({ quality: JPEG_QUALITY });
      return photo.uri;
    },
  }));

  return <Viewfinder ref={cameraRef} enableTorch={isTorchOn} onMountError={onError} />;
}
