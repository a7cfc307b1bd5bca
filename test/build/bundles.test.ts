import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PROJECT_ROOT, runExpoCommand } from './runExpoCommand';

const EXPORT_TIMEOUT_MS = 900_000;
const ADAPTER_DIRECTORY = '/src/infrastructure/native';

const outputDirectory = mkdtempSync(join(tmpdir(), 'bonfolio-export-'));

function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' });
}

/** Returns the paths of the bundled modules, starting with `/` at the project root. */
function listBundledSources(platform: string): string[] {
  const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
  return listFiles(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(join(bundleDirectory, fileName), 'utf8')).sources,
    );
}

beforeAll(() => {
  // The Hermes compiler has no Linux build for Arm.
  const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
  const args = ['export', '--source-maps', '--output-dir', outputDirectory];
  runExpoCommand('cli', hasHermesCompiler ? args : [...args, '--no-bytecode'], PROJECT_ROOT);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  it('contains no development or test code', () => {
    const developmentSources = listBundledSources(platform).filter((path) =>
      /^\/(dev|test)\/|\.test\.tsx?$/.test(path),
    );

    expect(developmentSources).toEqual([]);
  });

  it('contains every native adapter', () => {
    const bundledSources = listBundledSources(platform);
    const adapterPaths = listFiles(join(PROJECT_ROOT, ADAPTER_DIRECTORY))
      .filter((path) => /^\w+\.tsx?$/.test(path))
      .map((path) => `${ADAPTER_DIRECTORY}/${path}`);

    expect(adapterPaths.filter((path) => !bundledSources.includes(path))).toEqual([]);
  });

  it("contains Firebase Auth's React Native build, which can persist a sign-in", () => {
    expect(listBundledSources(platform)).toContain('/node_modules/@firebase/auth/dist/rn/index.js');
  });
});
