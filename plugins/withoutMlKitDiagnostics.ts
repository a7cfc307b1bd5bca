import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const SERVICE_NAME = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/** ML Kit has no opt-out. Without this service its transport has no backend and drops all events. */
const withoutMlKitDiagnostics: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = application.service?.filter(
      ({ $ }) => $['android:name'] !== SERVICE_NAME,
    );
    const removal = { 'android:name': SERVICE_NAME, 'tools:node': 'remove' };
    application.service = [...(otherServices ?? []), { $: removal }];
    return modConfig;
  });

export default withoutMlKitDiagnostics;
