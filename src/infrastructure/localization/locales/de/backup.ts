export const backup = {
  title: 'Backup',
  status: {
    never: 'Noch kein Backup',
    today: 'Heute gesichert',
    yesterday: 'Gestern gesichert',
    date: 'Gesichert am %{date}',
    deviceOnly: {
      one: '%{count} Original liegt nur auf diesem Gerät',
      other: '%{count} Originale liegen nur auf diesem Gerät',
    },
    size: '%{megabytes}\u00a0MB',
  },
  create: {
    action: 'Backup erstellen',
    hint: 'Ein Backup ist eine Datei mit all deinen Einträgen und Originalen. Sie ist nicht verschlüsselt. Bewahre sie geschützt und außerhalb dieses Geräts auf.',
    progressTitle: 'Backup wird erstellt',
    progressNote: 'Sobald die Datei geprüft ist, kannst du sie speichern oder teilen.',
    failureTitle: 'Backup fehlgeschlagen',
    failureMessage: 'Deine Daten sind unverändert. Bitte versuch es noch einmal.',
  },
  ready: {
    title: 'Dein Backup ist fertig',
    message: 'Wähle, wo du es aufbewahrst.',
    save: 'Backup speichern',
  },
  incomplete: {
    title: 'Das Backup ist unvollständig',
    message: 'Es fehlt nur, was hier steht.',
    omittedFiles: {
      one: '%{count} Original ist beschädigt oder nicht auf diesem Gerät.',
      other: '%{count} Originale sind beschädigt oder nicht auf diesem Gerät.',
    },
    unreadableRecords:
      'Einige Einträge auf diesem Gerät sind nicht lesbar. Behalte deine älteren Backups.',
    save: 'Trotzdem speichern',
  },
  restore: {
    section: 'Wiederherstellen',
    action: 'Aus Datei wiederherstellen',
    actionHint: 'Du bestätigst, bevor sich etwas ändert',
    welcomeTitle: 'Nimm deine Daten mit',
    welcomeMessage:
      'Wähle das Backup deines alten Geräts und übernimm Belege, Ordner, Fahrten und Steuereinstellungen.',
    pickerFailed: 'Die Datei ließ sich nicht öffnen. Bitte versuch es noch einmal.',
    checkingTitle: 'Backup wird geprüft',
    checkingNote: 'Bis du bestätigst, ändert sich nichts.',
    mergingTitle: 'Daten werden wiederhergestellt',
    mergingNote: 'Lass Bonfolio so lange geöffnet.',
    restored: 'Backup wiederhergestellt',
    upToDateTitle: 'Nichts wiederherzustellen',
    upToDateMessage: 'Dieses Gerät hat schon alles aus diesem Backup.',
    failureTitle: 'Wiederherstellung nicht abgeschlossen',
    failureMessage: 'Nichts ist verloren. Stelle dieselbe Datei noch einmal wieder her.',
  },
  invalid: {
    title: 'Wiederherstellen nicht möglich',
    incompleteArchive:
      'Die Datei ist unvollständig oder keine ZIP-Datei. Lade oder kopiere sie erneut. Nichts wurde geändert.',
    unrelatedArchive:
      'Die Datei ist kein Bonfolio-Backup. Dessen Name beginnt mit „Bonfolio-backup“. Nichts wurde geändert.',
    multipleBackups:
      'Die Datei enthält mehrere Backups. Packe jedes in eine eigene ZIP-Datei. Nichts wurde geändert.',
    newerVersion:
      'Die Datei stammt aus einer neueren Bonfolio-Version. Aktualisiere die App. Nichts wurde geändert.',
    damaged:
      'Die Datei ist beschädigt, bearbeitet oder passwortgeschützt. Versuch eine andere Kopie. Nichts wurde geändert.',
  },
  plan: {
    title: 'Wiederherstellen?',
    createdAt: 'Backup vom %{date}, %{time}',
    additions: 'Kommt hinzu',
    changes: 'Ändert sich',
    rows: {
      receipts: 'Belege',
      files: 'Originaldateien',
      trips: 'Fahrten',
      folders: 'Ordner',
      recurringEntries: 'Wiederkehrende Einträge',
      trashedReceipts: 'Zuletzt gelöscht',
      updatedRecords: 'Einträge mit neuerem Stand im Backup',
      undeletedRecords: 'Gelöschte Einträge, die zurückkommen',
      taxSettings: 'Steuereinstellungen',
    },
    blockedRecords: {
      one: '%{count} Eintrag lässt sich hier nicht wiederherstellen, weil Daten auf diesem Gerät nicht lesbar sind. Behalte dieses Backup.',
      other:
        '%{count} Einträge lassen sich hier nicht wiederherstellen, weil Daten auf diesem Gerät nicht lesbar sind. Behalte dieses Backup.',
    },
    note: 'Nichts wird gelöscht, neuere Änderungen bleiben.',
    confirm: 'Wiederherstellen',
  },
};
