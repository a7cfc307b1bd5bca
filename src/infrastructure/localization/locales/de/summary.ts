export const summary = {
  title: 'Steuerjahr',
  overall: 'Gesamt',
  period: {
    label: 'Zeitraum',
    year: 'Jahr',
    quarter: 'Q%{quarter}',
    yearToDate: 'Seit Jahresbeginn',
  },
  empty: 'Hier gibt es noch nichts auszuwerten. Wähle einen anderen Bereich oder Zeitraum.',
  export: '%{period} exportieren',
  show: 'Anzeigen',
  excluded: {
    title: 'Nicht gezählt',
    count: {
      one: '%{count} nicht gezählt',
      other: '%{count} nicht gezählt',
    },
  },
  vatInOtherPeriod: {
    title: 'Andere Zahlungsperiode',
  },
  emptyFigure: {
    title: 'Keine Belege',
    message:
      'Kein abgelegter Beleg zählt zu dieser Zahl. Belege zählen, sobald sie in einem Ordner liegen.',
  },
  attention: {
    needsReview: {
      title: 'Unsicher gelesen',
      message:
        'Diese Belege zählen mit, aber ein Wert könnte falsch gelesen sein. Öffne sie, vergleiche mit dem Original und speichere.',
    },
    rateMissing: {
      title: 'Kurs fehlt',
      message:
        'Diese Belege zählen, sobald sie einen Wechselkurs haben. Bonfolio versucht es bei jedem Öffnen der App erneut. Du kannst den Kurs auch im Beleg eintragen.',
    },
    incomplete: {
      title: 'Unvollständig',
      message:
        'Diese Belege zählen, sobald sie Datum und Betrag haben. Öffne sie und ergänze, was fehlt.',
    },
    resolved: {
      title: 'Alles erledigt',
      message: 'Hier braucht kein Beleg mehr deine Aufmerksamkeit.',
    },
  },
};
