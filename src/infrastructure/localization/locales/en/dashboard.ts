export const dashboard = {
  title: 'Overview',
  search: 'Search receipts',
  net: 'Net in %{year}, %{vatNote}',
  summary: 'Summary',
  chart: {
    label: 'Income and expenses by month',
    value: '%{month}: income %{income}, expenses %{expenses}',
    openMonth: 'All receipts of %{month}',
    thousands: '%{value}k',
    millions: '%{value}M',
    billions: '%{value}B',
  },
  attention: {
    inbox: {
      title: {
        one: '%{count} to review',
        other: '%{count} to review',
      },
      subtitle: 'In your Inbox',
    },
    needsReview: {
      title: {
        one: '%{count} to check',
        other: '%{count} to check',
      },
      subtitle: 'May be misread',
    },
    rateMissing: {
      title: {
        one: '%{count} rate missing',
        other: '%{count} rates missing',
      },
      subtitle: 'Not in totals',
    },
    incomplete: {
      title: {
        one: '%{count} incomplete',
        other: '%{count} incomplete',
      },
      subtitle: 'Not in totals',
    },
  },
  recentlyAdded: 'Recently added',
  topCategories: 'Largest expenses',
  empty: {
    title: 'No receipts yet',
    message: 'Scan your first one. Bonfolio reads the date, total and tax right on your device.',
    importFile: 'Import a file',
  },
};
