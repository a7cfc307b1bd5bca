export const receipts = {
  untitled: 'Beleg ohne Namen',
  noDate: 'Ohne Datum',
  flags: {
    recognizing: 'Wird gelesen…',
    unrecognized: 'Nicht gelesen',
    duplicate: 'Mögliches Duplikat',
    rateMissing: 'Kurs fehlt',
    incomplete: 'Unvollständig',
  },
  duplicate: {
    sameFile: 'Du hast schon einen Beleg mit derselben Datei gespeichert.',
    sameValues: 'Du hast schon einen Beleg mit gleichem Datum, Betrag und Händler gespeichert.',
    samePayment:
      'Ein Eintrag mit gleichem Betrag und ähnlichem Datum könnte dieselbe Zahlung sein.',
    openExisting: 'Vorhandenen öffnen',
    saveAnyway: 'Trotzdem speichern',
  },
  deletion: {
    title: {
      one: 'Diesen Beleg löschen?',
      other: '%{count} Belege löschen?',
    },
    message: 'Belege bleiben %{dayCount} Tage in den Einstellungen unter „Zuletzt gelöscht“.',
    confirm: {
      one: 'Beleg löschen',
      other: '%{count} Belege löschen',
    },
    done: {
      one: '%{count} Beleg gelöscht',
      other: '%{count} Belege gelöscht',
    },
  },
  errors: {
    rateNotSaved: 'Ein Wechselkurs wurde nicht gespeichert. Prüfe deinen freien Speicher.',
    purgeFailed: 'Alte Belege in „Zuletzt gelöscht“ konnten nicht entfernt werden.',
  },
  scanReceipt: 'Beleg scannen',
};
