// Usage: tsx scripts/runWithEmulators.ts <test|dev> [arguments for Jest or Expo]
import { build } from 'esbuild';
import { spawn } from 'node:child_process';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startLoopbackServer } from '@test/support/startLoopbackServer';

import { EMULATOR_PROJECT_ID, RATE_FEED_PORT } from '../dev/firebase/emulatorSettings';
import { serveRateFeeds } from '../dev/firebase/serveRateFeeds';

const COMMANDS_BY_MODE: Record<string, string> = {
  test: 'npx jest --selectProjects emulator --runInBand',
  dev: 'npm run dev --',
};

const FIREBASE_ARGUMENTS = [
  'emulators:exec',
  '--config=firebase.emulators.json',
  `--project=${EMULATOR_PROJECT_ID}`,
  '--only=auth,firestore,functions',
];

/** Each variable turns off a default that reaches beyond the emulators. */
const ISOLATION_VARIABLES = {
  // Google's libraries probe the cloud metadata address for credentials.
  METADATA_SERVER_DETECTION: 'none',
  // The CLI queries the npm registry for newer versions of itself and of firebase-functions.
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  // Function discovery listens on every network interface, unless it writes to a file.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  // The CLI posts its status to an editor extension's port. The rate feed discards it.
  VSCODE_WEBHOOK_PORT: String(RATE_FEED_PORT),
};

function quoteForShell(text: string): string {
  return `'${text.replaceAll("'", "'\\''")}'`;
}

async function buildEmulatorFunctions(): Promise<void> {
  await build({
    entryPoints: ['dev/functions/index.ts'],
    outfile: 'dev/functions/dist/index.js',
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
}

/**
 * Gives the CLI a configuration without the developer's login and analytics consent. Its message
 * of the day counts as just fetched, since the CLI has no option to skip that request.
 */
async function writeCliConfig(configDirectory: string): Promise<void> {
  const configPath = path.join(configDirectory, 'configstore', 'firebase-tools.json');
  await mkdir(path.dirname(configPath));
  await writeFile(configPath, JSON.stringify({ motd: { fetched: Date.now() } }));
}

/** Resolves with the exit code once `command` and the emulators have ended. */
function runFirebaseCli(command: string, configDirectory: string): Promise<number> {
  // `configDirectory` is for the CLI only: a browser that `command` opens needs its usual profile.
  const restoredVariable = `XDG_CONFIG_HOME=${quoteForShell(process.env.XDG_CONFIG_HOME ?? '')}`;
  const cli = spawn('firebase', [...FIREBASE_ARGUMENTS, `${restoredVariable} ${command}`], {
    stdio: 'inherit',
    env: {
      ...process.env,
      ...ISOLATION_VARIABLES,
      XDG_CONFIG_HOME: configDirectory,
      // The default of 10 s is too short for a busy machine.
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      EXPO_PUBLIC_USE_FIREBASE_EMULATORS: 'true',
    },
  });
  // The terminal sends SIGINT to the CLI too, and a second one would abort its clean shutdown.
  process.on('SIGINT', () => {});
  process.on('SIGTERM', () => cli.kill());

  return new Promise((resolve, reject) => {
    cli.on('exit', (exitCode) => resolve(exitCode ?? 1));
    cli.on('error', (cause) => {
      reject(
        new Error('Cannot start `firebase`; see docs/firebase.md for what to install', { cause }),
      );
    });
  });
}

async function runWithEmulators([mode = '', ...extraArguments]: string[]): Promise<void> {
  const command = COMMANDS_BY_MODE[mode];
  if (!command) throw new Error(`mode is "${mode}"; expected "test" or "dev"`);
  const commandLine = [command, ...extraArguments.map(quoteForShell)].join(' ');

  await buildEmulatorFunctions();
  const rateFeed = await startLoopbackServer(serveRateFeeds, RATE_FEED_PORT);
  const configDirectory = await mkdtemp(path.join(tmpdir(), 'bonfolio-firebase-'));
  try {
    await writeCliConfig(configDirectory);
    process.exitCode = await runFirebaseCli(commandLine, configDirectory);
  } finally {
    await rateFeed.stopServer();
    await rm(configDirectory, { recursive: true });
  }
}

runWithEmulators(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
