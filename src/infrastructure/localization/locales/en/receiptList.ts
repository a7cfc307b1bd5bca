export const receiptList = {
  select: 'Select',
  selectAll: 'Select all',
  deselectAll: 'Deselect all',
  selectedCount: {
    one: '%{count} selected',
    other: '%{count} selected',
  },
  total: '%{total} in total',
  partialTotal: '%{total} · %{count} not counted',
  move: {
    action: 'Move to folder',
    title: 'Move to',
    confirm: {
      one: 'Move %{count} receipt',
      other: 'Move %{count} receipts',
    },
    keepCategory: 'Keep as is',
    destination: 'Will be filed in %{area} › %{folder}',
    limit: 'You can move up to %{count} receipts at a time.',
    applyLimit: 'Keep first %{count}',
    done: {
      one: '%{count} receipt moved',
      other: '%{count} receipts moved',
    },
    newIncome: {
      one: '%{count} now counts as income',
      other: '%{count} now count as income',
    },
  },
  duplicates: {
    title: {
      one: '%{count} possible duplicate',
      other: '%{count} possible duplicates',
    },
    message: 'A receipt that you file twice counts twice. Skipped ones stay in your Inbox.',
    more: 'and %{count} more',
    skip: 'Skip duplicates',
    moveAll: 'Move all anyway',
  },
  trash: {
    title: 'Recently deleted',
    retention:
      'Deleted receipts stay here for %{dayCount} days. After that they are gone for good.',
    deletedReceipt: 'Deleted receipt',
    emptyTitle: 'No deleted receipts',
    remainingDays: {
      one: '%{count} day left',
      other: '%{count} days left',
    },
    restore: 'Restore',
    restored: {
      one: '%{count} receipt restored',
      other: '%{count} receipts restored',
    },
    purge: 'Delete permanently',
    purgeTitle: {
      one: 'Delete this receipt permanently?',
      other: 'Delete %{count} receipts permanently?',
    },
    purgeMessage: 'Images and files are deleted too. This can’t be undone.',
    purged: {
      one: '%{count} receipt deleted permanently',
      other: '%{count} receipts deleted permanently',
    },
  },
};
