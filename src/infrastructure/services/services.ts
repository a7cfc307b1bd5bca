import type { Billing } from './billing';
import type {
  DocumentRenderer,
  DocumentScanner,
  FilePicker,
  IncomingFileSource,
  TextRecognizer,
} from './captureServices';
import type {
  AppLifecycle,
  Clock,
  Crypto,
  DeviceAuthenticator,
  LocationProvider,
  NativeViews,
  PdfFontSource,
  ScreenCaptureBlocker,
  ShareSheet,
} from './deviceServices';
import type { ExchangeRateSource } from './exchangeRateSource';
import type { Archiver, FileSystem, KeyValueStorage, SecretStorage } from './storageServices';
import type { CloudConnection, NasConnection, NasLogin } from './syncServices';

/** Everything that needs a phone or a network. Each entry point passes its own implementations. */
export interface Services extends NativeViews {
  keyValueStorage: KeyValueStorage;
  secretStorage: SecretStorage;
  fileSystem: FileSystem;
  archiver: Archiver;

  documentScanner: DocumentScanner;
  filePicker: FilePicker;
  incomingFileSource: IncomingFileSource;
  documentRenderer: DocumentRenderer;
  textRecognizer: TextRecognizer;

  appLifecycle: AppLifecycle;
  clock: Clock;
  crypto: Crypto;
  deviceAuthenticator: DeviceAuthenticator;
  screenCaptureBlocker: ScreenCaptureBlocker;
  locationProvider: LocationProvider;
  shareSheet: ShareSheet;
  pdfFontSource: PdfFontSource;

  billing: Billing;
  exchangeRateSource: ExchangeRateSource;
  /** Sends nothing until a method of the connection is called. */
  connectCloud(): CloudConnection;
  /** Sends nothing until a method of the connection is called. */
  connectNas(login: NasLogin): NasConnection;
}
