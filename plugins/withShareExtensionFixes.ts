import { type ConfigPlugin, withFinalizedMod } from 'expo/config-plugins';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

function replaceInFile(path: string, searchText: string, replacement: string): void {
  const contents = readFileSync(path, 'utf8');
  if (!contents.includes(searchText)) {
    throw new Error(
      `${path} lacks searchText "${searchText}"; review expo-share-intent's template`,
    );
  }
  writeFileSync(path, contents.replaceAll(searchText, replacement));
}

/**
 * Attachments load concurrently, and the template closes the extension when the one with the last
 * index has loaded, which loses every slower one.
 */
function waitForAllAttachments(controllerPath: string): void {
  const classDeclaration = 'class ShareViewController: UIViewController {';
  replaceInFile(
    controllerPath,
    classDeclaration,
    `${classDeclaration}
  var loadedAttachmentCount = 0

  func countLoadedAttachment() -> Int {
    loadedAttachmentCount += 1
    return loadedAttachmentCount
  }
`,
  );
  replaceInFile(
    controllerPath,
    'index == (content.attachments?.count)! - 1',
    'self.countLoadedAttachment() == content.attachments?.count',
  );
}

/** Edits the iOS share extension that expo-share-intent has generated. */
const withShareExtensionFixes: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'ios',
    (modConfig): typeof modConfig => {
      const directory = join(modConfig.modRequest.platformProjectRoot, 'ShareExtension');
      waitForAllAttachments(join(directory, 'ShareViewController.swift'));
      // The library's name option also names the Xcode target, which cannot equal the app's.
      replaceInFile(join(directory, 'ShareExtension-Info.plist'), ' - Share Extension', '');
      return modConfig;
    },
  ]);

export default withShareExtensionFixes;
