export const backup = {
  title: 'Backup and restore',
  status: {
    never: 'No backup yet',
    today: 'Backed up today',
    yesterday: 'Backed up yesterday',
    date: 'Backed up on %{date}',
    deviceOnly: {
      one: '%{count} original exists only on this device',
      other: '%{count} originals exist only on this device',
    },
    size: '%{megabytes}\u00a0MB',
  },
  create: {
    action: 'Create backup',
    hint: 'A backup holds all your records and originals. It isn’t encrypted: keep it private and off this device.',
    progressTitle: 'Creating your backup',
    progressNote: 'The share sheet opens once the file has been checked.',
    failureTitle: 'Couldn’t create the backup',
    failureMessage: 'Your data is unchanged. Please try again.',
  },
  ready: {
    title: 'Your backup is ready',
    message: 'Choose where to keep it.',
    save: 'Save backup',
  },
  incomplete: {
    title: 'This backup isn’t complete',
    message: 'Only what is listed here is missing.',
    omittedFiles: {
      one: '%{count} original is damaged or not on this device.',
      other: '%{count} originals are damaged or not on this device.',
    },
    unreadableRecords: 'Some records on this device can’t be read. Keep your older backups.',
    save: 'Save backup anyway',
  },
  restore: {
    section: 'Restore',
    action: 'Restore from a file',
    actionHint: 'You confirm before anything changes',
    welcomeTitle: 'Bring your data with you',
    welcomeMessage:
      'Choose the backup from your old device to bring over your receipts, folders, trips and tax settings.',
    pickerFailed: 'Couldn’t open this file. Please try again.',
    checkingTitle: 'Checking the backup',
    checkingNote: 'Nothing changes until you confirm.',
    mergingTitle: 'Restoring your data',
    mergingNote: 'Keep Bonfolio open until it’s done.',
    restored: 'Backup restored',
    upToDateTitle: 'Nothing to restore',
    upToDateMessage: 'This device already has everything in that backup.',
    failureTitle: 'The restore didn’t finish',
    failureMessage: 'Nothing was lost. Restore the same file again to finish.',
  },
  invalid: {
    title: 'This file can’t be restored',
    incompleteArchive:
      'It’s incomplete or isn’t a ZIP file. Download or copy it again. Nothing was changed.',
    unrelatedArchive:
      'It isn’t a Bonfolio backup. Look for a name that starts with “Bonfolio-backup”. Nothing was changed.',
    multipleBackups: 'It holds several backups. Zip each one on its own. Nothing was changed.',
    newerVersion:
      'A newer version of Bonfolio made it. Update the app and try again. Nothing was changed.',
    damaged: 'It’s damaged, was edited or has a password. Try another copy. Nothing was changed.',
  },
  plan: {
    title: 'Restore this backup?',
    createdAt: 'Made on %{date} at %{time}',
    additions: 'Will be added',
    changes: 'Will change',
    rows: {
      receipts: 'Receipts',
      files: 'Original files',
      trips: 'Trips',
      folders: 'Folders',
      recurringEntries: 'Recurring entries',
      trashedReceipts: 'Recently deleted',
      updatedRecords: 'Entries with newer edits in the backup',
      undeletedRecords: 'Deleted entries that come back',
      taxSettings: 'Tax settings',
    },
    blockedRecords: {
      one: '%{count} record can’t be restored here, because part of this device’s data is unreadable. Keep this backup.',
      other:
        '%{count} records can’t be restored here, because part of this device’s data is unreadable. Keep this backup.',
    },
    note: 'Nothing is deleted, and your newer edits stay.',
    confirm: 'Restore',
  },
};
