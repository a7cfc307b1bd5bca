const { spawn } = require('node:child_process');

// Offline mode skips the requests to Expo's servers, which fail the start without a network.
const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env };
const expoArguments = ['start', 'dev', '--dev-client', ...process.argv.slice(2)];

const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
  env,
  stdio: 'inherit',
});
expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
