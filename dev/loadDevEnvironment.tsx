import { nativeCrypto } from '@/infrastructure/native/nativeCrypto';
import type { Services } from '@/infrastructure/services/services';

import { createDevControls, type DevControls } from './createDevControls';
import { createBillingStandIn } from './standIns/createBillingStandIn';
import { createCaptureStandIns } from './standIns/createCaptureStandIns';
import { createDeviceStandIns } from './standIns/createDeviceStandIns';
import { createIncomingFileStandIn } from './standIns/createIncomingFileStandIn';
import { createLifecycleStandIn } from './standIns/createLifecycleStandIn';
import { createNetworkStandIns } from './standIns/createNetworkStandIns';
import { createSampleCamera } from './standIns/createSampleCamera';
import { createStorageStandIns } from './standIns/createStorageStandIns';
import { loadStandInContext } from './standIns/standInContext';
import { CameraPreview } from './views/CameraPreview';
import { DatePicker } from './views/DatePicker';
import { PdfDocumentView } from './views/PdfDocumentView';

export interface DevEnvironment {
  services: Services;
  controls: DevControls;
}

/** The Firebase SDK is large, so it is bundled only when it is used. */
async function loadEmulatorServices(): Promise<Partial<Services>> {
  if (process.env.EXPO_PUBLIC_USE_FIREBASE_EMULATORS !== 'true') return {};
  const { createEmulatorServices } = await import('./standIns/createEmulatorServices');
  return createEmulatorServices();
}

export async function loadDevEnvironment(): Promise<DevEnvironment> {
  const context = await loadStandInContext();
  const lifecycle = createLifecycleStandIn(context);
  const camera = createSampleCamera(context, lifecycle.clock);
  const incomingFileSource = createIncomingFileStandIn(context);

  const services: Services = {
    ...(await createStorageStandIns(context)),
    ...createCaptureStandIns(context, camera),
    ...createDeviceStandIns(context),
    ...createNetworkStandIns(context),
    ...(await loadEmulatorServices()),
    incomingFileSource,
    appLifecycle: lifecycle.appLifecycle,
    clock: lifecycle.clock,
    crypto: nativeCrypto,
    billing: createBillingStandIn(context),
    CameraPreview: (props) => <CameraPreview {...props} camera={camera} store={context.store} />,
    DatePicker,
    PdfDocumentView,
  };
  const { filePicker } = services;
  const controls = createDevControls(context, {
    camera,
    filePicker,
    incomingFileSource,
    lifecycle,
  });
  return { services, controls };
}
