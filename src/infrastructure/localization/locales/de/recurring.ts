export const recurring = {
  repeat: 'Wiederholen',
  repeatHint: 'Für Miete, Abos und andere feste Beträge',
  intervals: {
    never: 'Nie',
    monthly: 'Monatlich',
    quarterly: 'Vierteljährlich',
    yearly: 'Jährlich',
  },
  nextDate: 'wieder am %{date}',
  endDate: 'beendet am %{date}',
  preview: {
    next: 'Der nächste Eintrag folgt am %{date}.',
    withPast: {
      one: 'Beim Speichern kommt %{count} bereits fälliger Eintrag hinzu. Der nächste folgt am %{date}.',
      other:
        'Beim Speichern kommen %{count} bereits fällige Einträge hinzu. Der nächste folgt am %{date}.',
    },
  },
  added: {
    one: '%{count} wiederkehrender Eintrag hinzugefügt',
    other: '%{count} wiederkehrende Einträge hinzugefügt',
  },
  notAdded:
    'Wiederkehrende Einträge konnten nicht hinzugefügt werden. Bonfolio versucht es beim nächsten Öffnen erneut.',
  sections: {
    running: 'Demnächst',
    ended: 'Beendet',
  },
  empty: {
    title: 'Keine wiederkehrenden Einträge',
    message:
      'Trag Miete oder ein Abo einmal ein und wähle „Wiederholen“. Bonfolio legt den Eintrag dann jeden Monat, jedes Quartal oder jedes Jahr an.',
  },
  newEntry: 'Neuer Eintrag',
  creationHint: 'Weitere legst du über „Wiederholen“ in einem Beleg oder neuen Eintrag an.',
  amount: {
    label: 'Betrag',
    hint: 'Ein neuer Betrag gilt ab %{date}. Frühere Einträge bleiben unverändert.',
    taxHint: 'Steuern ändern sich im Verhältnis zum Betrag.',
    invalid: 'Gib einen Betrag ungleich 0 ein, z. B. %{example}.',
    saved: 'Betrag für künftige Einträge geändert',
  },
  end: {
    action: 'Wiederholung beenden',
    title: 'Wiederholung beenden?',
    message: 'Für „%{name}“ kommen keine Einträge mehr hinzu. Die vorhandenen bleiben.',
    done: 'Wiederholung beendet',
  },
  match: {
    compare: 'Vergleichen',
    title: 'Schon erfasst?',
    filelessEntry:
      '„%{name}“ (%{date}) hat denselben Betrag und keine Datei. Hänge diesen Beleg dort an, damit er nur einmal zählt.',
    filedPayment:
      'Dieser wiederkehrende Eintrag zählt noch nicht, weil „%{name}“ (%{date}) denselben Betrag hat. Lösche ihn, wenn es dieselbe Zahlung ist.',
  },
  attach: {
    offer: 'An den Eintrag anhängen',
    title: 'An diesen Eintrag anhängen?',
    message:
      'Der Eintrag behält Datum und Ordner und erhält die Datei sowie fehlende Angaben. Der Beleg verlässt den Eingang.',
    confirm: 'Beleg anhängen',
    keepBoth: 'Beide behalten',
    done: 'Beleg angehängt',
    changed: 'Nichts angehängt, weil sich der Eintrag inzwischen geändert hat.',
  },
};
