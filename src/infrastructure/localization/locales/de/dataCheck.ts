export const dataCheck = {
  title: 'Meine Daten prüfen',
  start: 'Prüfung starten',
  repeat: 'Erneut prüfen',
  status: {
    unchecked: 'Ist noch alles da?',
    intact: 'Alles in Ordnung',
    problems: 'Es gibt Probleme',
  },
  introduction: 'Die Prüfung läuft auf diesem Gerät und löscht nichts.',
  intactFiles: {
    one: '%{count} Original ist unverändert.',
    other: '%{count} Originale sind unverändert.',
  },
  checks: {
    title: 'Das wird geprüft',
    files: {
      title: 'Originaldateien',
      unchecked: 'Jede wird mit ihrer Prüfsumme verglichen',
      passed: 'Keine fehlt oder ist beschädigt',
      found: {
        one: 'Bei %{count} Beleg fehlend oder beschädigt',
        other: 'Bei %{count} Belegen fehlend oder beschädigt',
      },
    },
    records: {
      title: 'Einträge',
      unchecked: 'Belege, Ordner und Fahrten sind lesbar',
      passed: 'Alle lesbar',
      found: {
        one: '%{count} Speicherbereich ist nicht lesbar',
        other: '%{count} Speicherbereiche sind nicht lesbar',
      },
    },
    unreferencedFiles: {
      title: 'Dateien ohne Beleg',
      unchecked: 'Sie kommen zurück in den Eingang',
      passed: 'Keine gefunden',
      found: {
        one: '%{count} Datei ist wieder im Eingang',
        other: '%{count} Dateien sind wieder im Eingang',
      },
    },
  },
  progressTitle: 'Daten werden geprüft',
  progressCount: 'Datei %{checked} von %{total}',
  failureTitle: 'Prüfung nicht abgeschlossen',
  failureMessage: 'Nichts ist verloren. Bitte versuch es noch einmal.',
  problems: {
    title: 'Betroffene Belege',
    advice:
      'Die Belegdaten sind sicher. Ein Backup bringt die Originale zurück. Mit Sync kann eine Datei noch auf deinem anderen Gerät liegen.',
    missing: 'Fehlt',
    damaged: 'Beschädigt',
  },
  nasRepair: {
    repaired: {
      one: '%{count} beschädigtes Original wurde von deinem NAS wiederhergestellt.',
      other: '%{count} beschädigte Originale wurden von deinem NAS wiederhergestellt.',
    },
    failed: 'Abruf vom NAS fehlgeschlagen',
  },
  unreadable: {
    title: 'Daten teils nicht lesbar',
    message: 'Listen und Summen können unvollständig sein.',
    action: 'Prüfen',
    advice:
      'Starte zuerst dein Gerät neu. Hilft das nicht, kann ein früheres Backup die Einträge zurückbringen: Speichere ein neues Backup, installiere die App neu und stelle beide Backups wieder her. Lösche die App erst, wenn das neue Backup gespeichert ist.',
  },
};
