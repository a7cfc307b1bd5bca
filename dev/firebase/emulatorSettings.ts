import emulatorConfig from '../../firebase.emulators.json';

/** The `demo-` prefix keeps the Firebase CLI and the SDKs from using a real project. */
export const EMULATOR_PROJECT_ID = 'demo-bonfolio';
export const EMULATORS = emulatorConfig.emulators;
export const RATE_FEED_PORT = 5002;
