import { PROJECT_ROOT, runExpoCommand } from './runExpoCommand';

it.each([
  ['apple', 'TextRecognitionModule'],
  ['apple', 'StoreBillingModule'],
  ['android', 'com.bonfolio.textrecognition.TextRecognitionModule'],
  ['android', 'com.bonfolio.storebilling.StoreBillingModule'],
])('links a local module on %s: %s', (platform, className) => {
  const output = runExpoCommand(
    'autolinking',
    ['resolve', '--platform', platform, '--json'],
    PROJECT_ROOT,
  );

  expect(output).toContain(`"${className}"`);
});
