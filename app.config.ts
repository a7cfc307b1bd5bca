import type { ExpoConfig } from 'expo/config';

import { ios as permissionTexts } from './locales/en.json';
import { version } from './package.json';

const APPLICATION_ID = 'com.bonfolio.app';
/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;
const BRAND_COLOR = '#1C2A4E';
const LANGUAGES = ['de', 'en', 'es', 'ru'];

const MAX_SHARED_FILE_COUNT = 100;
const RECEIPT_MIME_TYPES = ['image/*', 'application/pdf', 'application/xml', 'text/xml'];
const RECEIPT_TYPE_IDENTIFIERS = [
  'public.jpeg',
  'public.png',
  'public.heic',
  'com.adobe.pdf',
  'public.xml',
];

/** The addresses for which parseServerUrl.ts accepts http. */
const LOCAL_ADDRESS_RANGES = [
  '10.0.0.0/8',
  '169.254.0.0/16',
  '172.16.0.0/12',
  '192.168.0.0/16',
  'fc00::/7',
  'fe80::/10',
];

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APPLICATION_ID,
  buildNumber: String(BUILD_NUMBER),
  appleTeamId: process.env.APPLE_TEAM_ID || undefined,
  supportsTablet: true,
  config: { usesNonExemptEncryption: false },
  infoPlist: {
    // By default a restored device backup would contain the files but not their records.
    RCTAsyncStorageExcludeFromBackup: false,
    LSSupportsOpeningDocumentsInPlace: false,
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: 'Receipt',
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: RECEIPT_TYPE_IDENTIFIERS,
      },
    ],
    NSLocalNetworkUsageDescription: permissionTexts.NSLocalNetworkUsageDescription,
    NSAppTransportSecurity: {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
      NSExceptionDomains: Object.fromEntries(
        LOCAL_ADDRESS_RANGES.map((range) => [range, { NSExceptionAllowsInsecureHTTPLoads: true }]),
      ),
    },
    // Applies to iPhones only. The `orientation` option would also lock Android tablets.
    UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
  },
};

const android: ExpoConfig['android'] = {
  package: APPLICATION_ID,
  versionCode: BUILD_NUMBER,
  allowBackup: false,
  adaptiveIcon: {
    foregroundImage: './assets/adaptive-icon-foreground.png',
    monochromeImage: './assets/adaptive-icon-monochrome.png',
    backgroundColor: BRAND_COLOR,
  },
  intentFilters: [
    {
      action: 'VIEW',
      category: ['DEFAULT'],
      data: RECEIPT_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
    },
  ],
  // DETECT_SCREEN_CAPTURE must stay: expo-screen-capture uses it on launch.
  blockedPermissions: [
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.READ_MEDIA_IMAGES',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ],
};

const permissionPlugins: ExpoConfig['plugins'] = [
  [
    'expo-camera',
    {
      cameraPermission: permissionTexts.NSCameraUsageDescription,
      microphonePermission: false,
      recordAudioAndroid: false,
      barcodeScannerEnabled: false,
    },
  ],
  [
    'expo-image-picker',
    {
      photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
      microphonePermission: false,
    },
  ],
  ['expo-local-authentication', { faceIDPermission: permissionTexts.NSFaceIDUsageDescription }],
  [
    'expo-location',
    {
      locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      // Never shown. The library links Core Motion, so App Store Connect requires the text.
      motionUsagePermission: permissionTexts.NSMotionUsageDescription,
    },
  ],
];

const incomingFilePlugins: ExpoConfig['plugins'] = [
  [
    'expo-share-intent',
    {
      iosActivationRules: {
        NSExtensionActivationSupportsImageWithMaxCount: MAX_SHARED_FILE_COUNT,
        NSExtensionActivationSupportsFileWithMaxCount: MAX_SHARED_FILE_COUNT,
      },
      androidIntentFilters: RECEIPT_MIME_TYPES,
      androidMultiIntentFilters: RECEIPT_MIME_TYPES,
    },
  ],
  './plugins/withShareExtensionFixes',
  './plugins/withAddReceiptsIntent',
  './plugins/withoutIntentRedelivery',
];

const storagePlugins: ExpoConfig['plugins'] = [
  './plugins/withAsyncStorageSize',
  // Its own rules would transfer neither records nor files to a new phone.
  ['expo-secure-store', { configureAndroidBackup: false }],
  [
    './plugins/withAndroidXmlResource',
    { name: 'data_extraction_rules', attribute: 'android:dataExtractionRules' },
  ],
];

const networkPlugins: ExpoConfig['plugins'] = [
  './plugins/withoutMlKitDiagnostics',
  [
    './plugins/withAndroidXmlResource',
    { name: 'network_security_config', attribute: 'android:networkSecurityConfig' },
  ],
];

const config: ExpoConfig = {
  name: 'Bonfolio',
  slug: 'bonfolio',
  scheme: 'bonfolio',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./locales/${language}.json`]),
  ),
  experiments: { reactCompiler: true },
  ios,
  android,
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ...permissionPlugins,
    ...incomingFilePlugins,
    ...storagePlugins,
    ...networkPlugins,
  ],
};

export default config;
