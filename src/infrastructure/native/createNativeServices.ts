import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { CameraPreview } from './CameraPreview';
import { createDocumentScanner } from './createDocumentScanner';
import { createStoreBilling } from './createStoreBilling';
import { createTextRecognizer } from './createTextRecognizer';
import { DatePicker } from './DatePicker';
import { createIncomingFileSource } from './incoming/createIncomingFileSource';
import { nativeAppLifecycle } from './nativeAppLifecycle';
import { nativeArchiver } from './nativeArchiver';
import { nativeClock } from './nativeClock';
import { nativeCrypto } from './nativeCrypto';
import { nativeDeviceAuthenticator } from './nativeDeviceAuthenticator';
import { nativeDocumentRenderer } from './nativeDocumentRenderer';
import { nativeFilePicker } from './nativeFilePicker';
import { nativeFileSystem } from './nativeFileSystem';
import { nativeLocationProvider } from './nativeLocationProvider';
import { nativePdfFontSource } from './nativePdfFontSource';
import { nativeScreenCaptureBlocker } from './nativeScreenCaptureBlocker';
import { nativeSecretStorage } from './nativeSecretStorage';
import { nativeShareSheet } from './nativeShareSheet';
import { PdfDocumentView } from './PdfDocumentView';
import { storeBillingModule } from '../../../modules/store-billing/storeBillingModule';
import { textRecognitionModule } from '../../../modules/text-recognition/textRecognitionModule';
import { createFirebaseClientFactory } from '../firebase/createFirebaseClientFactory';
import { createFirebaseServices } from '../firebase/createFirebaseServices';
import { readFirebaseOptions } from '../firebase/readFirebaseOptions';
import type { Services } from '../services/services';
import { createNasConnection } from '../webdav/createNasConnection';

export function createNativeServices(): Services {
  const baseServices = {
    appLifecycle: nativeAppLifecycle,
    crypto: nativeCrypto,
    fileSystem: nativeFileSystem,
  };
  const firebaseOptions = readFirebaseOptions();
  const firebaseClientFactory =
    firebaseOptions &&
    createFirebaseClientFactory(firebaseOptions, getReactNativePersistence(AsyncStorage));

  return {
    ...baseServices,
    keyValueStorage: AsyncStorage,
    secretStorage: nativeSecretStorage,
    archiver: nativeArchiver,

    documentScanner: createDocumentScanner(baseServices),
    filePicker: nativeFilePicker,
    incomingFileSource: createIncomingFileSource(baseServices, Platform.OS),
    documentRenderer: nativeDocumentRenderer,
    textRecognizer: createTextRecognizer(textRecognitionModule, Platform.OS),

    clock: nativeClock,
    deviceAuthenticator: nativeDeviceAuthenticator,
    screenCaptureBlocker: nativeScreenCaptureBlocker,
    locationProvider: nativeLocationProvider,
    shareSheet: nativeShareSheet,
    pdfFontSource: nativePdfFontSource,

    billing: createStoreBilling(baseServices, storeBillingModule, Platform.OS),
    ...createFirebaseServices(firebaseClientFactory),
    connectNas: (login) => createNasConnection(login, baseServices),

    PdfDocumentView,
    CameraPreview,
    DatePicker,
  };
}
