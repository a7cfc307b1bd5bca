import plist from '@expo/plist';

import { LANGUAGES } from '@/core/records/fields';

import { setUpNativeProject } from './setUpNativeProject';
import { APPLICATION_ID } from '../../functions/src/purchases/purchaseProof';

const PERMISSION_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const XCODE_PROJECT = 'Bonfolio.xcodeproj/project.pbxproj';

const project = setUpNativeProject('ios');

function readPlist(path: string): Record<string, unknown> {
  return plist.parse(project.readText(path));
}

function readInfoPlist(): Record<string, unknown> {
  return readPlist('Bonfolio/Info.plist');
}

/** Returns the sorted keys of the well-formed entries in a `.strings` file. */
function listStringKeys(language: string, tableName: string): string[] | undefined {
  const table = project.readText(`Bonfolio/Supporting/${language}.lproj/${tableName}.strings`);
  return table.match(/^\w+(?= = "[^"]+";$)/gm)?.sort();
}

it('has the bundle identifier for which the server verifies purchases', () => {
  expect(project.readText(XCODE_PROJECT)).toContain(
    `PRODUCT_BUNDLE_IDENTIFIER = "${APPLICATION_ID}";`,
  );
});

describe('permissions', () => {
  it('declares only those that a feature or a linked framework requires', () => {
    const keys = Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'));

    expect(keys).toEqual(PERMISSION_KEYS);
  });

  it.each(PERMISSION_KEYS)("replaces the library's default text of %s", (key) => {
    expect(readInfoPlist()[key]).toMatch(/^Bonfolio /);
  });

  it.each(LANGUAGES)('has every text in %s', (language) => {
    expect(listStringKeys(language, 'InfoPlist')).toEqual(PERMISSION_KEYS);
  });
});

describe('Info.plist', () => {
  it('includes the records in device backups', () => {
    expect(readInfoPlist().RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it("follows the system's dark mode", () => {
    expect(readInfoPlist().UIUserInterfaceStyle).toBe('Automatic');
  });

  it('permits http on the local network only', () => {
    expect(readInfoPlist().NSAppTransportSecurity).toMatchObject({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('offers "Open in" for images, PDF and XML', () => {
    expect(readInfoPlist().CFBundleDocumentTypes).toMatchObject([
      {
        LSItemContentTypes: [
          'public.jpeg',
          'public.png',
          'public.heic',
          'com.adobe.pdf',
          'public.xml',
        ],
      },
    ]);
  });

  it('receives a copy of an opened file, which the app may move', () => {
    expect(readInfoPlist().LSSupportsOpeningDocumentsInPlace).toBe(false);
  });
});

describe('share extension', () => {
  const EXTENSION_PLIST = 'ShareExtension/ShareExtension-Info.plist';

  it("has the app's name", () => {
    expect(readPlist(EXTENSION_PLIST).CFBundleDisplayName).toBe('Bonfolio');
  });

  it('accepts up to 100 images or files', () => {
    expect(readPlist(EXTENSION_PLIST)).toHaveProperty(
      'NSExtension.NSExtensionAttributes.NSExtensionActivationRule',
      {
        NSExtensionActivationSupportsImageWithMaxCount: 100,
        NSExtensionActivationSupportsFileWithMaxCount: 100,
      },
    );
  });

  it.each(['Bonfolio', 'ShareExtension'])('gives the target %s the app group', (target) => {
    expect(readPlist(`${target}/${target}.entitlements`)).toEqual({
      'com.apple.security.application-groups': ['group.com.bonfolio.app'],
    });
  });

  it('waits for all attachments before it opens the app', () => {
    expect(project.readText('ShareExtension/ShareViewController.swift')).toContain(
      'if self.countLoadedAttachment() == content.attachments?.count {',
    );
  });

  it('accepts a PDF that has no file URL', () => {
    expect(project.readText('ShareExtension/ShareViewController.swift')).toContain(
      'if let url = try? await self.loadPdfUrl(from: attachment) {',
    );
  });

  it('writes its copy of a screenshot to the temporary directory', () => {
    expect(project.readText('ShareExtension/ShareViewController.swift')).toContain(
      'let screenshotPath = FileManager.default.temporaryDirectory.appendingPathComponent(',
    );
  });
});

describe('Shortcuts action', () => {
  it('is compiled in the same build phase as the app delegate', () => {
    const fileLists = project.readText(XCODE_PROJECT).match(/files = \([^)]*\)/g);

    expect(fileLists?.find((files) => files.includes('AppDelegate.swift'))).toContain(
      'AddReceiptsIntent.swift',
    );
  });

  it.each(LANGUAGES)('has every text in %s', (language) => {
    const usedKeys = project
      .readText('Bonfolio/AddReceiptsIntent.swift')
      .match(/add_receipts_\w+/g);

    expect(listStringKeys(language, 'Localizable')).toEqual([...(usedKeys ?? [])].sort());
  });
});
