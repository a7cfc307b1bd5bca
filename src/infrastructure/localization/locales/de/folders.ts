export const folders = {
  picker: {
    title: 'Ordner wählen',
    keepInInbox: 'Im Eingang lassen',
    keepInInboxHint: 'Zählt erst, wenn du ihn ablegst',
    empty: 'Hier gibt es noch keine Ordner. Tippe auf „Neuer Ordner“.',
  },
  newFolder: 'Neuer Ordner',
  editFolder: 'Ordner bearbeiten',
  createFolder: 'Ordner anlegen',
  deleteFolder: 'Ordner löschen',
  name: 'Name',
  area: 'Bereich',
  incomeFolder: 'Einnahmen-Ordner',
  incomeFolderHint: 'Belege darin zählen als Einnahmen',
  deleted: 'Ordner gelöscht',
  missing: 'Diesen Ordner gibt es nicht mehr.',
  nameErrors: {
    empty: 'Gib einen Namen ein.',
    tooLong: 'Verwende höchstens %{maxLength} Zeichen.',
    duplicate: 'In diesem Bereich gibt es schon einen Ordner mit diesem Namen.',
  },
  notEmpty: {
    receipts: {
      one: 'Nur leere Ordner lassen sich löschen. Verschiebe zuerst den Beleg.',
      other: 'Nur leere Ordner lassen sich löschen. Verschiebe zuerst die %{count} Belege.',
    },
    trips: 'Diesem Ordner sind Fahrten zugeordnet. Ändere sie zuerst.',
    recurringEntries: 'Ein wiederkehrender Eintrag nutzt diesen Ordner. Beende ihn zuerst.',
  },
};
