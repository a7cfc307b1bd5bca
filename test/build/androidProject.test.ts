import { XMLParser } from 'fast-xml-parser';

import { setUpNativeProject } from './setUpNativeProject';
import { APPLICATION_ID } from '../../functions/src/purchases/purchaseProof';

/** Child elements by tag name, and the attributes without their namespace prefix under `$`. */
type XmlElement = { [tagName: string]: XmlElement[] } & { $: Record<string, string> };

const MANIFEST = 'AndroidManifest.xml';

const project = setUpNativeProject('android');
const parser = new XMLParser({
  ignoreAttributes: false,
  attributesGroupName: '$',
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

function findElements(fileName: string, elementPath: string): XmlElement[] {
  let elements: XmlElement[] = [parser.parse(project.readText(`app/src/main/${fileName}`))];
  for (const tagName of elementPath.split('/')) {
    elements = elements.flatMap((element) => element[tagName] ?? []);
  }
  return elements;
}

function findAttributes(fileName: string, elementPath: string): Record<string, string>[] {
  return findElements(fileName, elementPath).map((element) => element.$);
}

it('has the package name for which the server verifies purchases', () => {
  expect(project.readText('app/build.gradle')).toContain(`applicationId '${APPLICATION_ID}'`);
});

describe('permissions', () => {
  it('requests only those that a feature uses', () => {
    const permissions = findAttributes(MANIFEST, 'manifest/uses-permission');

    expect(permissions.filter(({ node }) => node !== 'remove').map(({ name }) => name)).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
    ]);
  });

  it.each(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'READ_MEDIA_IMAGES', 'RECORD_AUDIO'])(
    'keeps libraries from adding %s',
    (permission) => {
      expect(findAttributes(MANIFEST, 'manifest/uses-permission')).toContainEqual({
        name: `android.permission.${permission}`,
        node: 'remove',
      });
    },
  );
});

describe('incoming files', () => {
  it.each(['SEND', 'SEND_MULTIPLE', 'VIEW'])('accepts images, PDF and XML for %s', (actionName) => {
    const mimeTypes = findElements(MANIFEST, 'manifest/application/activity/intent-filter')
      .filter(({ action }) => action?.[0]?.$.name === `android.intent.action.${actionName}`)
      .flatMap(({ data }) => data ?? [])
      .flatMap(({ $ }) => $.mimeType ?? []);

    expect(mimeTypes).toEqual(['image/*', 'application/pdf', 'application/xml', 'text/xml']);
  });

  it('discards a redelivered intent before the libraries read it', () => {
    const activity = project.readText('app/src/main/java/com/bonfolio/app/MainActivity.kt');

    expect(activity).toMatch(/FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY.*super\.onCreate/s);
  });
});

describe('storage', () => {
  function listDomains(elementPath: string): unknown[] {
    const rules = findAttributes(
      'res/xml/data_extraction_rules.xml',
      `data-extraction-rules/${elementPath}`,
    );
    return rules.map(({ domain }) => domain);
  }

  it('raises the size limit of AsyncStorage', () => {
    expect(project.readText('gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=1024$/m);
  });

  it('replaces Auto Backup with the data extraction rules', () => {
    expect(findAttributes(MANIFEST, 'manifest/application')).toMatchObject([
      { allowBackup: 'false', dataExtractionRules: '@xml/data_extraction_rules' },
    ]);
  });

  it('excludes all data from cloud backups', () => {
    expect(listDomains('cloud-backup/exclude')).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  });

  it('transfers files and records to a new phone, but no secrets', () => {
    expect(listDomains('device-transfer/include')).toEqual(['file', 'database']);
  });
});

describe('network', () => {
  function findConfigAttributes(elementPath: string): Record<string, string>[] {
    return findAttributes(
      'res/xml/network_security_config.xml',
      `network-security-config/${elementPath}`,
    );
  }

  it('applies the network security configuration', () => {
    expect(findAttributes(MANIFEST, 'manifest/application')).toMatchObject([
      { networkSecurityConfig: '@xml/network_security_config' },
    ]);
  });

  it('permits http to a NAS', () => {
    expect(findConfigAttributes('base-config')).toEqual([{ cleartextTrafficPermitted: 'true' }]);
  });

  it.each([
    ['a NAS', 'base-config', ['system', 'user']],
    ['Firebase', 'domain-config', ['system']],
  ])('limits the certificate authorities for %s', (_, tagName, expectedSources) => {
    const certificates = findConfigAttributes(`${tagName}/trust-anchors/certificates`);

    expect(certificates.map(({ src }) => src)).toEqual(expectedSources);
  });

  it('removes the service that uploads ML Kit diagnostics', () => {
    expect(findAttributes(MANIFEST, 'manifest/application/service')).toContainEqual({
      name: 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      node: 'remove',
    });
  });
});
