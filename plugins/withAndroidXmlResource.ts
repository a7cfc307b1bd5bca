import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';
import { cpSync } from 'node:fs';
import { join } from 'node:path';

interface XmlResource {
  /** The name of an XML file in this directory, without its extension. */
  name: string;
  /** The attribute of `<application>` that refers to the resource. */
  attribute: string;
}

const withAndroidXmlResource: ConfigPlugin<XmlResource> = (config, { name, attribute }) => {
  const configWithFile = withDangerousMod(config, [
    'android',
    (modConfig): typeof modConfig => {
      const outputDirectory = join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/main/res/xml',
      );
      cpSync(join(__dirname, `${name}.xml`), join(outputDirectory, `${name}.xml`));
      return modConfig;
    },
  ]);

  return withAndroidManifest(configWithFile, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$[attribute] = `@xml/${name}`;
    return modConfig;
  });
};

export default withAndroidXmlResource;
