export const receipts = {
  untitled: 'Untitled receipt',
  noDate: 'No date',
  flags: {
    recognizing: 'Reading…',
    unrecognized: 'Not read',
    duplicate: 'Possible duplicate',
    rateMissing: 'Rate missing',
    incomplete: 'Incomplete',
  },
  duplicate: {
    sameFile: 'You already saved a receipt with the same file.',
    sameValues: 'You already saved a receipt with the same date, total and merchant.',
    samePayment: 'An entry with the same total and a nearby date may be the same payment.',
    openExisting: 'Open existing',
    saveAnyway: 'Save anyway',
  },
  deletion: {
    title: {
      one: 'Delete this receipt?',
      other: 'Delete %{count} receipts?',
    },
    message: 'Receipts stay in Recently deleted, under Settings, for %{dayCount} days.',
    confirm: {
      one: 'Delete receipt',
      other: 'Delete %{count} receipts',
    },
    done: {
      one: '%{count} receipt deleted',
      other: '%{count} receipts deleted',
    },
  },
  errors: {
    rateNotSaved: 'Couldn’t save an exchange rate. Check your free storage.',
    purgeFailed: 'Couldn’t clear old receipts from Recently deleted.',
  },
  scanReceipt: 'Scan a receipt',
};
