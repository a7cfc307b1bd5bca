import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

export const PROJECT_ROOT = resolve(__dirname, '../..');

/** Runs an executable of the `expo` package without a network and returns its standard output. */
export function runExpoCommand(
  executable: 'cli' | 'autolinking',
  args: string[],
  workingDirectory: string,
): string {
  const scriptPath = resolve(PROJECT_ROOT, 'node_modules/expo/bin', executable);
  return execFileSync(process.execPath, [scriptPath, ...args], {
    cwd: workingDirectory,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
