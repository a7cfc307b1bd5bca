import { type ConfigPlugin, IOSConfig } from 'expo/config-plugins';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const FILE_NAME = 'AddReceiptsIntent.swift';

/** Adds the Shortcuts action to the app target, from which Xcode extracts App Intents. */
const withAddReceiptsIntent: ConfigPlugin = (config) =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: FILE_NAME,
    contents: readFileSync(join(__dirname, FILE_NAME), 'utf8'),
    overwrite: true,
  });

export default withAddReceiptsIntent;
