import { act, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { Linking } from 'react-native';

import type { CameraPreviewProps } from '@/infrastructure/services/deviceServices';
import { createPickedFile } from '@test/factories/createPickedFile';
import { createPickedPhotos } from '@test/factories/createPickedPhotos';
import { createJpegBytes } from '@test/factories/documentBytes';
import { openTestServices, type TestServices } from '@test/support/openTestServices';
import { pressControl } from '@test/support/screens/pressControl';
import { renderApp } from '@test/support/screens/renderApp';
import { sendToBackground } from '@test/support/sendToBackground';

let services: TestServices;

async function takePhoto(): Promise<string> {
  return (await createPickedFile(services, 'photo.jpg', createJpegBytes('Summe 23,80'))).uri;
}

const CameraPreview = jest.fn(function FakeCameraPreview({ ref }: CameraPreviewProps) {
  useImperativeHandle(ref, () => ({ takePhoto }));
  return null;
});

async function startScan(): Promise<void> {
  await renderApp(services);
  await pressControl('button', 'Add receipt');
  await pressControl('button', /^Scan with camera/);
}

beforeEach(async () => {
  services = await openTestServices({}, { CameraPreview });
  jest.spyOn(services.documentScanner, 'scanPages').mockRejectedValue(new Error('No scanner'));
});

describe('without a document scanner', () => {
  beforeEach(startScan);

  it('reads a photo from the camera', async () => {
    await pressControl('button', 'Take photo');
    await pressControl('button', 'Done');

    expect(await screen.findByLabelText('Total')).toHaveDisplayValue('23.80');
  });

  it('does not return to the camera from the editor', async () => {
    await pressControl('button', 'Take photo');
    await pressControl('button', 'Done');
    await screen.findByLabelText('Total');

    await pressControl('button', 'Close');

    expect(await screen.findByRole('tab', { name: /Home/ })).toBeOnTheScreen();
  });

  it('removes only the last page on Retake', async () => {
    await pressControl('button', 'Take photo');
    await pressControl('button', 'Take photo');

    await pressControl('button', 'Retake');

    expect(screen.getByText(/^1 page taken/)).toBeOnTheScreen();
  });

  it('asks before closing with a photo that is not saved', async () => {
    await pressControl('button', 'Take photo');

    await pressControl('button', 'Close');

    expect(screen.getByRole('heading', { name: 'Discard this scan?' })).toBeOnTheScreen();
  });

  it('turns the torch on', async () => {
    await pressControl('button', 'Turn the light on');

    expect(CameraPreview.mock.lastCall?.[0].isTorchOn).toBe(true);
  });

  it('explains a camera that does not start', async () => {
    act(() => CameraPreview.mock.lastCall?.[0].onError());

    expect(screen.getByRole('heading', { name: 'The camera didn’t start' })).toBeOnTheScreen();
  });
});

describe('without camera permission', () => {
  let requestCameraPermission: jest.SpyInstance;

  beforeEach(async () => {
    requestCameraPermission = jest.spyOn(services.documentScanner, 'requestCameraPermission');
    requestCameraPermission.mockResolvedValue(false);
    await startScan();
    await screen.findByRole('heading', { name: 'Camera access is off' });
  });

  it('still imports a photo', async () => {
    const photos = await createPickedPhotos(services, ['Summe 12,40']);
    jest.spyOn(services.filePicker, 'pickPhotos').mockResolvedValue(photos);

    await pressControl('button', 'Photos');

    expect(await screen.findByLabelText('Total')).toHaveDisplayValue('12.40');
  });

  it('resumes the scan after access is granted in the system settings', async () => {
    jest.spyOn(Linking, 'openSettings').mockImplementation(async () => {
      requestCameraPermission.mockResolvedValue(true);
    });

    await pressControl('button', 'Open settings');
    act(() => sendToBackground(services, 10_000));

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });
});
