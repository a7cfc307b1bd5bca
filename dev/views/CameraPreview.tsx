import { Image } from 'expo-image';
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { styled } from 'styled-components/native';

import type { CameraPreviewProps } from '@/infrastructure/services/deviceServices';

import type { SampleCamera } from '../standIns/createSampleCamera';
import type { StandInContext } from '../standIns/standInContext';

interface SampleCameraProps extends CameraPreviewProps, Pick<StandInContext, 'store'> {
  camera: SampleCamera;
}

/** Shows the sample receipt that the next photo will contain. */
export function CameraPreview({
  ref,
  isTorchOn,
  onError,
  camera,
  store,
}: SampleCameraProps): ReactElement {
  const [previewUri, setPreviewUri] = useState<string | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    function updatePreview(): void {
      if (store.getState().camera === 'failing') reportError();
      else camera.createPreview().then(({ uri }) => setPreviewUri(uri), reportError);
    }
    updatePreview();
    return store.subscribe(updatePreview);
  }, [camera, store]);

  useImperativeHandle(ref, () => ({ takePhoto: async () => (await camera.takePhoto()).uri }));

  return (
    <Viewfinder>
      <Image
        source={previewUri}
        contentFit="contain"
        style={{ flex: 1, opacity: isTorchOn ? 1 : 0.8 }}
      />
    </Viewfinder>
  );
}

const Viewfinder = styled.View`
  flex: 1;
  padding: 40px;
  background-color: #24211d;
`;
