export const summary = {
  title: 'Tax year',
  overall: 'Overall',
  period: {
    label: 'Period',
    year: 'Year',
    quarter: 'Q%{quarter}',
    yearToDate: 'Year to date',
  },
  empty: 'Nothing to add up for this period. Try another area, quarter or year.',
  export: 'Export %{period}',
  show: 'Show',
  excluded: {
    title: 'Not counted',
    count: {
      one: '%{count} not counted',
      other: '%{count} not counted',
    },
  },
  vatInOtherPeriod: {
    title: 'Paid in another period',
  },
  emptyFigure: {
    title: 'No receipts',
    message: 'No filed receipt counts toward this figure. Receipts count once they’re in a folder.',
  },
  attention: {
    needsReview: {
      title: 'To check',
      message:
        'These receipts count in your totals, but a value may be misread. Open each one, compare it with the original and save.',
    },
    rateMissing: {
      title: 'Rate missing',
      message:
        'These receipts count once they have an exchange rate. Bonfolio tries again whenever you open the app, or you can open a receipt and enter the rate.',
    },
    incomplete: {
      title: 'Incomplete',
      message:
        'These receipts count once they have a date and a total. Open each one to add what’s missing.',
    },
    resolved: {
      title: 'All done',
      message: 'No receipt here needs your attention anymore.',
    },
  },
};
