export const launch = {
  retry: 'Try again',
  newerSchema: {
    title: 'Update Bonfolio',
    message:
      'Your data was saved by a newer version and is untouched. Install the latest version to open it.',
  },
  unreadableData: {
    title: 'Can’t open your data',
    message:
      'Nothing was changed or deleted. Try again, or restart your device. Don’t remove the app: that would erase your receipts.',
  },
  renderError: {
    title: 'Something went wrong',
    message: 'This screen couldn’t be shown. Everything you saved is safe.',
  },
};
