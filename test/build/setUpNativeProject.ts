import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PROJECT_ROOT, runExpoCommand } from './runExpoCommand';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'locales',
  'modules',
  'plugins',
];
const PREBUILD_TIMEOUT_MS = 180_000;

interface NativeProject {
  rootDirectory: string;
  /** `path` is relative to the platform's directory. */
  readText(path: string): string;
}

/** Runs prebuild before the tests of a file, in a temporary copy that leaves the checkout as is. */
export function setUpNativeProject(platform: 'ios' | 'android'): NativeProject {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'bonfolio-prebuild-'));

  beforeAll(() => {
    for (const path of PREBUILD_INPUTS) {
      cpSync(join(PROJECT_ROOT, path), join(rootDirectory, path), { recursive: true });
    }
    symlinkSync(
      join(PROJECT_ROOT, 'node_modules'),
      join(rootDirectory, 'node_modules'),
      'junction',
    );
    runExpoCommand('cli', ['prebuild', '--no-install', '--platform', platform], rootDirectory);
  }, PREBUILD_TIMEOUT_MS);

  afterAll(() => rmSync(rootDirectory, { recursive: true }));

  return {
    rootDirectory,
    readText: (path) => readFileSync(join(rootDirectory, platform, path), 'utf8'),
  };
}
