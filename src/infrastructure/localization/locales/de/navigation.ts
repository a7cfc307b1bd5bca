export const navigation = {
  tabs: {
    Home: 'Start',
    Inbox: 'Eingang',
    Folders: 'Ordner',
    Mileage: 'Fahrten',
    Settings: 'Einstellungen',
  },
  inboxCountHint: '%{count} zu prüfen',
  addReceipt: 'Neuer Beleg',
  storedOnDevice: 'Auf diesem Gerät gespeichert',
};
