export const folderBrowser = {
  addFolder: 'Add a folder',
  created: 'Folder created',
  yearTotal: 'Total in %{year}',
  receipts: 'Receipts',
  otherYears: {
    one: '%{count} receipt in another year',
    other: '%{count} receipts in other years',
  },
  emptyYear: {
    title: 'No receipts in %{year}',
    message: 'This folder has receipts from other years. Choose a year above.',
  },
  empty: {
    title: 'This folder is empty',
    message: 'Scan a receipt into it, or move receipts here from your Inbox.',
  },
};
