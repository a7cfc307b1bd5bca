import { PROJECT_ROOT, runExpoCommand } from './runExpoCommand';

it.each([
  ['apple', 'TextRecognitionModule'],
  ['apple', 'StoreBillingModule'],
  ['apple', 'MonotonicClockModule'],
  ['android', 'com.bonfolio.textrecognition.TextRecognitionModule'],
  ['android', 'com.bonfolio.storebilling.StoreBillingModule'],
  ['android', 'com.bonfolio.monotonicclock.MonotonicClockModule'],
])('links a local module on %s: %s', (platform, className) => {
  const output = runExpoCommand(
    'autolinking',
    ['resolve', '--platform', platform, '--json'],
    PROJECT_ROOT,
  );

  expect(output).toContain(`"${className}"`);
});
