export const navigation = {
  tabs: {
    Home: 'Home',
    Inbox: 'Inbox',
    Folders: 'Folders',
    Mileage: 'Mileage',
    Settings: 'Settings',
  },
  inboxCountHint: '%{count} to review',
  addReceipt: 'Add receipt',
  storedOnDevice: 'Stored on this device',
};
