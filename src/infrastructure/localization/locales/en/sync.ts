export const sync = {
  title: 'Sync',
  modes: {
    title: 'Sync to',
    off: 'Off',
    cloud: 'Cloud',
    nas: 'My NAS',
  },
  activeMode: {
    cloud: 'Cloud sync is on',
    nas: 'NAS sync is on',
  },
  off: {
    title: 'Sync is off',
    message:
      'Your changes stay on this device. Choose Cloud or My NAS to keep several devices in step.',
  },
  turnOff: {
    title: 'Turn off sync?',
    message:
      'Nothing is deleted, here or on the server. This device stops sending and receiving changes.',
    action: 'Turn off sync',
  },
  cloud: {
    title: 'Your records on every device',
    message: 'No sign-up. A recovery code connects your other devices.',
    scope:
      'The cloud carries records, not receipt photos or PDFs. For those, use a NAS or a backup.',
    replacesNas: 'This turns off NAS sync on this device.',
    turnOn: 'Turn on cloud sync',
    startAgain: 'Start with a new code',
    devices: 'Other devices',
  },
  deletion: {
    action: 'Delete my cloud data',
    title: 'Delete your cloud data?',
    message:
      'Your records are removed from the cloud for good, and your recovery code stops working. Each device keeps its own copy.',
    confirm: 'Delete cloud data',
    done: 'Cloud data deleted',
    failed: 'Couldn’t finish deleting',
  },
  nas: {
    server: 'WebDAV server',
    url: 'Server URL',
    user: 'User',
    password: 'Password',
    urlRequired: 'Enter your server’s WebDAV address.',
    scope: 'A NAS carries your records and also the receipt photos and PDFs.',
    retention: 'When you delete a receipt permanently, its file and details stay on the NAS.',
    plainHttp:
      'With http://, your password and receipts travel unencrypted. Use it only on a network you trust.',
    replacesCloud: 'Saving turns off cloud sync on this device.',
    test: 'Test connection',
    testSucceeded: 'The connection works',
  },
  emptyTarget: {
    title: 'No Bonfolio data found',
    message: 'Check what you entered, or set up this device and sync from here.',
    action: 'Set up this device',
  },
  status: {
    title: 'Status',
    syncNow: 'Sync now',
    syncing: 'Syncing…',
    lastSynced: 'Last synced',
    never: 'Never synced',
    today: 'Today, %{time}',
    waiting: 'Waiting to upload',
    nothing: 'Nothing',
    recordCount: {
      one: '%{count} record',
      other: '%{count} records',
    },
    fileCount: {
      one: '%{count} file',
      other: '%{count} files',
    },
    files: 'Transferring receipt files',
    fileProgress: '%{completed} of %{total}',
  },
  paused: {
    title: 'Sync paused',
    lastSynced: 'Last synced: %{time}.',
    neverSynced: 'Not synced yet.',
    nextTry: 'Next try at %{time}.',
    retrying: 'Trying again…',
    dataIsSafe: 'Everything is safe on this device.',
    retry: 'Retry',
    fix: 'Fix',
    unlock: 'Unlock',
  },
  reports: {
    title: 'Couldn’t sync',
    dismiss: 'Dismiss',
    unknownRecord: 'A change from another device',
    recurringEntries: 'Recurring entry',
    taxSettings: 'Tax setting',
    problems: {
      invalid:
        'Damaged data was skipped. Saving the record again, on a device where it looks right, resends it.',
      rejected: 'The server refused it. Edit and save it to try again.',
      unreadable: 'This device can’t read it. Use “Check my data” in Settings.',
      fileTooLarge: 'Its file exceeds your server’s upload limit.',
      corruptFile: 'Its file is damaged and wasn’t copied.',
    },
  },
  code: {
    title: 'Recovery code',
    description: 'Connects another device to this data',
    heading: 'Keep this code safe',
    message:
      'Store it outside this device: in a password manager or on paper. If you lose your devices, it’s the only way back to your cloud data.',
    warning: 'Anyone with this code can read and change your records.',
    creating: 'Creating your code…',
    unavailable: 'Your code appears here once sync resumes.',
    copy: 'Copy code',
    copied: 'Code copied',
    copyFailed: 'Couldn’t copy. Please write the code down.',
    done: 'I’ve saved it',
  },
  replacement: {
    action: 'Replace code',
    description: 'If you lost a device, or someone saw the code',
    title: 'Replace your code?',
    message:
      'The old code stops working and your other devices are signed out. They keep their data and sync again once you enter the new code there.',
    confirm: 'Replace and sign out others',
  },
  entry: {
    title: 'Enter a recovery code',
    description: 'Joins the cloud sync of another device',
    heading: 'Get your cloud records',
    message:
      'Use the code you saved, or look it up on your other device under Settings, Cloud sync.',
    required: 'Enter your recovery code.',
    mergeNote: 'The records on this device are kept and added to that cloud data.',
    accountNote:
      'This device already has cloud data. Delete it first or keep its code: after connecting, only that code reaches it.',
    submit: 'Connect',
  },
  failures: {
    unreachable: {
      cause: 'The cloud can’t be reached.',
      advice: 'Check your internet connection.',
    },
    timeout: {
      cause: 'The server took too long.',
      advice: 'Try again on a better connection.',
    },
    serverError: {
      cause: 'The server reported an error.',
      advice: 'Try again later.',
    },
    notConfigured: {
      cause: 'This version of the app has no cloud sync.',
      advice: 'Use a NAS or a backup instead.',
    },
    signInRefused: {
      cause: 'The cloud refused this device.',
      advice: 'Try again later.',
    },
    signedOut: {
      cause: 'This device was signed out.',
      advice:
        'The code was replaced or the cloud data was deleted. Enter the current code, or start with a new one.',
    },
    permissionDenied: {
      cause: 'The cloud denied access.',
      advice: 'Restore your purchase in Settings, then try again.',
    },
    purchaseNotVerified: {
      cause: 'Your purchase couldn’t be confirmed.',
      advice: 'Check that you’re signed in to the store account that bought Pro.',
    },
    invalidRecoveryCode: {
      cause: 'This code doesn’t work.',
      advice: 'Check all 32 characters. A code that was replaced is no longer valid.',
    },
    invalidUrl: {
      cause: 'This isn’t a web address.',
      advice: 'It should look like https://nas.example.com/bonfolio.',
    },
    insecureUrl: {
      cause: 'http:// works only on your local network.',
      advice: 'Use the https:// address.',
    },
    wrongPassword: {
      cause: 'The user or password is wrong.',
      advice: 'Enter the login that you use on your NAS.',
    },
    unsupportedAuthentication: {
      cause: 'Your NAS asks for an unsupported kind of login.',
      advice: 'Turn on Basic authentication for WebDAV.',
    },
    untrustedCertificate: {
      cause: 'Your NAS’s certificate isn’t trusted.',
      advice: 'Install a valid one, for example from Let’s Encrypt.',
    },
    redirected: {
      cause: 'This address redirects elsewhere.',
      advice: 'Enter the final WebDAV address.',
    },
    notWebDav: {
      cause: 'There’s no WebDAV folder at this address.',
      advice: 'Turn on WebDAV on your NAS, and check the port and path.',
    },
    noWritePermission: {
      cause: 'This user can’t write to the folder.',
      advice: 'Give it write access on your NAS.',
    },
    fileTooLarge: {
      cause: 'An upload is too large for your NAS.',
      advice: 'Raise the server’s upload limit.',
    },
    corruptTransfer: {
      cause: 'A transfer arrived damaged.',
      advice: 'Check your connection and try again.',
    },
    diskFull: {
      cause: 'Your NAS is full.',
      advice: 'Free up space or raise the user’s quota.',
    },
    proRequired: {
      cause: 'Sync needs Bonfolio Pro.',
      advice: 'Unlock Pro or restore your purchase.',
    },
    newerFormat: {
      cause: 'Update Bonfolio to keep syncing.',
      advice: 'Another device uses a newer version.',
    },
    deviceFull: {
      cause: 'This device is out of storage.',
      advice: 'Free up some space.',
    },
    deviceError: {
      cause: 'This device couldn’t read or save its data.',
      advice: 'Restart the app and try again.',
    },
  },
  nasFailures: {
    unreachable: {
      cause: 'Your NAS isn’t answering.',
      advice: 'Check the address and your network.',
    },
    signedOut: {
      cause: 'Your NAS login is missing.',
      advice: 'Enter the user and password again.',
    },
    permissionDenied: {
      cause: 'This user can’t open the folder.',
      advice: 'Give it access on your NAS.',
    },
  },
};
