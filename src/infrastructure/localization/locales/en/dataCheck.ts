export const dataCheck = {
  title: 'Check my data',
  start: 'Start check',
  repeat: 'Check again',
  status: {
    unchecked: 'Is everything still there?',
    intact: 'Everything is in order',
    problems: 'Some data needs attention',
  },
  introduction: 'The check runs on this device and deletes nothing.',
  intactFiles: {
    one: '%{count} original is exactly as you added it.',
    other: '%{count} originals are exactly as you added them.',
  },
  checks: {
    title: 'What is checked',
    files: {
      title: 'Original files',
      unchecked: 'Each one is compared with its checksum',
      passed: 'None missing or damaged',
      found: {
        one: 'Missing or damaged for %{count} receipt',
        other: 'Missing or damaged for %{count} receipts',
      },
    },
    records: {
      title: 'Records',
      unchecked: 'Receipts, folders and trips can be read',
      passed: 'All readable',
      found: {
        one: '%{count} part of the storage can’t be read',
        other: '%{count} parts of the storage can’t be read',
      },
    },
    unreferencedFiles: {
      title: 'Files without a receipt',
      unchecked: 'They return to your Inbox',
      passed: 'None found',
      found: {
        one: '%{count} file returned to your Inbox',
        other: '%{count} files returned to your Inbox',
      },
    },
  },
  progressTitle: 'Checking your data',
  progressCount: 'File %{checked} of %{total}',
  failureTitle: 'The check didn’t finish',
  failureMessage: 'Nothing was lost. Please try again.',
  problems: {
    title: 'Affected receipts',
    advice:
      'Their details are safe. Restoring a backup brings the originals back. With sync, a file may still be on your other device.',
    missing: 'Missing',
    damaged: 'Damaged',
  },
  nasRepair: {
    repaired: {
      one: '%{count} damaged original was restored from your NAS.',
      other: '%{count} damaged originals were restored from your NAS.',
    },
    failed: 'Couldn’t restore from your NAS',
  },
  unreadable: {
    title: 'Some data can’t be read',
    message: 'Lists and totals may be incomplete.',
    action: 'Check',
    advice:
      'Restart your device first. If that doesn’t help, an earlier backup can bring the records back: save a new backup, reinstall the app, then restore both backups. Don’t uninstall the app before the new backup is saved.',
  },
};
