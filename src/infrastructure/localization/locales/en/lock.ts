export const lock = {
  title: 'Bonfolio is locked',
  message: 'Use your face, fingerprint or passcode to see your receipts.',
  unlock: 'Unlock',
  prompts: {
    unlock: 'Unlock Bonfolio',
    enable: 'Turn on the app lock',
    disable: 'Turn off the app lock',
  },
  promptFailed: 'Your device couldn’t check that it’s you. Please try again.',
  passcodeRemoved: 'The app lock was turned off because this device has no passcode.',
  setting: {
    title: 'App lock',
    noPasscode: 'Set a passcode on this device to use it',
    changeFailed: 'Couldn’t change the app lock. Please try again.',
  },
  blockingFailed: 'Couldn’t change how Bonfolio appears in the app switcher.',
};
