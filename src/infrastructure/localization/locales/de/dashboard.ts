export const dashboard = {
  title: 'Übersicht',
  search: 'Belege suchen',
  net: 'Saldo %{year}, %{vatNote}',
  summary: 'Auswertung',
  chart: {
    label: 'Einnahmen und Ausgaben nach Monat',
    value: '%{month}: Einnahmen %{income}, Ausgaben %{expenses}',
    openMonth: 'Alle Belege im %{month}',
    thousands: '%{value}k',
    millions: '%{value} Mio.',
    billions: '%{value} Mrd.',
  },
  attention: {
    inbox: {
      title: {
        one: '%{count} zu prüfen',
        other: '%{count} zu prüfen',
      },
      subtitle: 'Im Eingang',
    },
    needsReview: {
      title: {
        one: '%{count} unsicher',
        other: '%{count} unsicher',
      },
      subtitle: 'Werte prüfen',
    },
    rateMissing: {
      title: {
        one: '%{count} Kurs fehlt',
        other: '%{count} Kurse fehlen',
      },
      subtitle: 'Nicht gezählt',
    },
    incomplete: {
      title: {
        one: '%{count} lückenhaft',
        other: '%{count} lückenhaft',
      },
      subtitle: 'Nicht gezählt',
    },
  },
  recentlyAdded: 'Zuletzt hinzugefügt',
  topCategories: 'Größte Ausgaben',
  empty: {
    title: 'Noch keine Belege',
    message:
      'Scanne deinen ersten. Bonfolio liest Datum, Betrag und Steuer direkt auf deinem Gerät.',
    importFile: 'Datei importieren',
  },
};
