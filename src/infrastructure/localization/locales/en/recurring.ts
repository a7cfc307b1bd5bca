export const recurring = {
  repeat: 'Repeat',
  repeatHint: 'For rent, subscriptions and other fixed amounts',
  intervals: {
    never: 'Never',
    monthly: 'Monthly',
    quarterly: 'Quarterly',
    yearly: 'Yearly',
  },
  nextDate: 'next on %{date}',
  endDate: 'ended on %{date}',
  preview: {
    next: 'The next entry is added on %{date}.',
    withPast: {
      one: 'Saving also adds %{count} entry that is already due. The next follows on %{date}.',
      other: 'Saving also adds %{count} entries that are already due. The next follows on %{date}.',
    },
  },
  added: {
    one: '%{count} recurring entry added',
    other: '%{count} recurring entries added',
  },
  notAdded: 'Couldn’t add your recurring entries. Bonfolio tries again when you next open it.',
  sections: {
    running: 'Coming up',
    ended: 'Ended',
  },
  empty: {
    title: 'No recurring entries',
    message:
      'Enter your rent or a subscription once and set “Repeat”. Bonfolio then adds it every month, quarter or year.',
  },
  newEntry: 'New entry',
  creationHint: 'To add another, set “Repeat” on a receipt or a new entry.',
  amount: {
    label: 'Amount',
    hint: 'A new amount applies from %{date}. Earlier entries stay as they are.',
    taxHint: 'Taxes change in proportion to the amount.',
    invalid: 'Enter an amount other than 0, such as %{example}.',
    saved: 'Amount changed for future entries',
  },
  end: {
    action: 'Stop repeating',
    title: 'Stop repeating?',
    message: 'No more entries are added for “%{name}”. The existing ones stay.',
    done: 'No longer repeats',
  },
  match: {
    compare: 'Compare',
    title: 'Already entered?',
    filelessEntry:
      '“%{name}” (%{date}) has the same total and no file. Attach this receipt so that it counts only once.',
    filedPayment:
      'This recurring entry isn’t counted yet, because “%{name}” (%{date}) has the same total. Delete it if both are the same payment.',
  },
  attach: {
    offer: 'Attach to that entry',
    title: 'Attach to this entry?',
    message:
      'The entry keeps its date and folder, and gets the file and any details it lacks. The receipt leaves your Inbox.',
    confirm: 'Attach receipt',
    keepBoth: 'Keep both',
    done: 'Receipt attached',
    changed: 'Nothing was attached, because the entry changed in the meantime.',
  },
};
