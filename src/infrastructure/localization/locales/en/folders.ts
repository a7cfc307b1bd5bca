export const folders = {
  picker: {
    title: 'Choose a folder',
    keepInInbox: 'Keep in Inbox',
    keepInInboxHint: 'Not in your totals until you file it',
    empty: 'No folders here yet. Tap “New folder” to add one.',
  },
  newFolder: 'New folder',
  editFolder: 'Edit folder',
  createFolder: 'Create folder',
  deleteFolder: 'Delete folder',
  name: 'Name',
  area: 'Area',
  incomeFolder: 'Income folder',
  incomeFolderHint: 'Receipts filed here count as income',
  deleted: 'Folder deleted',
  missing: 'This folder no longer exists.',
  nameErrors: {
    empty: 'Enter a name.',
    tooLong: 'Use at most %{maxLength} characters.',
    duplicate: 'This area already has a folder with that name.',
  },
  notEmpty: {
    receipts: {
      one: 'Only empty folders can be deleted. Move its receipt first.',
      other: 'Only empty folders can be deleted. Move its %{count} receipts first.',
    },
    trips: 'Trips in your mileage log use this folder. Change them first.',
    recurringEntries: 'A recurring entry uses this folder. End it first.',
  },
};
