export const inbox = {
  summary: {
    one: '%{count} receipt, not in your totals yet',
    other: '%{count} receipts, not in your totals yet',
  },
  reviewAll: 'Review all',
  moveTo: 'Move to %{folder}',
  retryRecognition: 'Read again',
  pdfSource: '%{source} PDF',
  sources: {
    camera: 'Scanned',
    import: 'Imported',
    share: 'Shared',
    shortcut: 'Shortcut',
    manual: 'Manual entry',
    recurring: 'Recurring',
  },
  empty: {
    title: 'Nothing to review',
    message: 'New scans and files you share to Bonfolio wait here until you file them.',
  },
};
