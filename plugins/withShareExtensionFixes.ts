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

function addControllerMembers(controllerPath: string, swiftSource: string): void {
  const classDeclaration = 'class ShareViewController: UIViewController {';
  replaceInFile(controllerPath, classDeclaration, classDeclaration + swiftSource);
}

/**
 * Attachments load concurrently, and the template closes the extension when the one with the last
 * index has loaded, which loses every slower one.
 */
function waitForAllAttachments(controllerPath: string): void {
  addControllerMembers(
    controllerPath,
    `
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

/** An app can share a PDF from memory, and the template accepts only a file URL. */
function acceptPdfData(controllerPath: string): void {
  addControllerMembers(
    controllerPath,
    `
  func loadPdfUrl(from attachment: NSItemProvider) async throws -> URL? {
    let item = try await attachment.loadItem(forTypeIdentifier: pdfContentType)
    guard let data = item as? Data else {
      return item as? URL
    }
    let url = FileManager.default.temporaryDirectory.appendingPathComponent(UUID().uuidString + ".pdf")
    try data.write(to: url)
    return url
  }
`,
  );
  replaceInFile(
    controllerPath,
    'attachment.loadItem(forTypeIdentifier: self.pdfContentType) as? URL',
    'self.loadPdfUrl(from: attachment)',
  );
}

/** The template leaves a second copy in the app group, which is never deleted. */
function relocateScreenshotFiles(controllerPath: string): void {
  replaceInFile(
    controllerPath,
    'let screenshotPath = containerURL',
    'let screenshotPath = FileManager.default.temporaryDirectory',
  );
}

/** Edits the iOS share extension that expo-share-intent has generated. */
const withShareExtensionFixes: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'ios',
    (modConfig): typeof modConfig => {
      const directory = join(modConfig.modRequest.platformProjectRoot, 'ShareExtension');
      const controllerPath = join(directory, 'ShareViewController.swift');
      waitForAllAttachments(controllerPath);
      acceptPdfData(controllerPath);
      relocateScreenshotFiles(controllerPath);
      // The library's name option also names the Xcode target, which cannot equal the app's.
      replaceInFile(join(directory, 'ShareExtension-Info.plist'), ' - Share Extension', '');
      return modConfig;
    },
  ]);

export default withShareExtensionFixes;
