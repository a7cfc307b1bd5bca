import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const parentDirectory = mkdtempSync(path.join(tmpdir(), 'bonfolio-'));
afterAll(() => rmSync(parentDirectory, { recursive: true }));

/** Returns a new directory that is removed after the test file has run. */
export function createTestDirectory(): string {
  return mkdtempSync(parentDirectory + path.sep);
}
