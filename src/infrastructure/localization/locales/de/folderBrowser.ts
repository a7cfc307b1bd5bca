export const folderBrowser = {
  addFolder: 'Ordner hinzufügen',
  created: 'Ordner angelegt',
  yearTotal: 'Summe %{year}',
  receipts: 'Belege',
  otherYears: {
    one: '%{count} Beleg aus einem anderen Jahr',
    other: '%{count} Belege aus anderen Jahren',
  },
  emptyYear: {
    title: 'Keine Belege für %{year}',
    message: 'Dieser Ordner enthält Belege aus anderen Jahren. Wähle oben ein Jahr.',
  },
  empty: {
    title: 'Dieser Ordner ist leer',
    message: 'Scanne einen Beleg hinein oder verschiebe Belege aus dem Eingang hierher.',
  },
};
