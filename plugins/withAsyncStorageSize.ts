import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

/** A limit, not an allocation. The default of 6 MB holds only a few thousand receipts. */
const MAX_DATABASE_SIZE_MB = 1024;

const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(MAX_DATABASE_SIZE_MB),
    );
    return modConfig;
  });

export default withAsyncStorageSize;
