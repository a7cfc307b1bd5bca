export const capture = {
  addSheet: {
    title: 'Beleg hinzufügen',
    scan: { title: 'Mit Kamera scannen', subtitle: 'Erkennt die Ränder für dich' },
    photos: { title: 'Aus Fotos wählen', subtitle: 'Eins oder mehrere auf einmal' },
    documents: { title: 'Datei importieren', subtitle: 'PDF, Bild oder XML, bis 25\u00a0MB' },
    manual: { title: 'Manuell eingeben', subtitle: 'Für Miete und alles ohne Beleg' },
    privacyNote: 'Der Text wird auf diesem Gerät gelesen',
  },
  camera: {
    title: 'Scannen',
    photos: 'Fotos',
    importFile: 'Dateien',
    takePhoto: 'Foto aufnehmen',
    retake: 'Wiederholen',
    turnTorchOn: 'Licht einschalten',
    turnTorchOff: 'Licht ausschalten',
    hint: 'Nimm den ganzen Beleg ins Bild',
    pagesTaken: {
      one: '%{count} Seite aufgenommen. Noch eine?',
      other: '%{count} Seiten aufgenommen. Noch eine?',
    },
    failed: {
      title: 'Die Kamera startet nicht',
      message: 'Schließe andere Apps, die die Kamera nutzen, und versuch es noch einmal.',
    },
    denied: {
      title: 'Kein Kamerazugriff',
      message:
        'Erlaube die Kamera in den Einstellungen, um zu scannen. Fotos und Dateien kannst du trotzdem importieren.',
    },
  },
  pages: {
    title: { one: '%{count} Seite gescannt', other: '%{count} Seiten gescannt' },
    question: 'Ist das ein Beleg oder sind es mehrere?',
    pageLabel: 'Seite %{pageNumber}',
    join: { title: 'Ein Beleg', subtitle: 'Die Seiten werden zu einem PDF' },
    separate: {
      title: { one: '%{count} einzelner Beleg', other: '%{count} einzelne Belege' },
      subtitle: 'Jede Seite ist ein eigener Beleg',
    },
    joining: 'Seiten werden zusammengefügt',
    joinFailures: {
      tooLarge:
        'Zusammen sind die Seiten größer als 25\u00a0MB. Füge sie als einzelne Belege hinzu.',
      diskFull: 'Zum Zusammenfügen fehlt Speicherplatz. Gib etwas frei und versuch es noch einmal.',
      failed:
        'Die Seiten ließen sich nicht zusammenfügen. Versuch es noch einmal oder füge sie als einzelne Belege hinzu.',
    },
  },
  discardScan: {
    title: 'Scan verwerfen?',
    message: 'Was du gescannt hast, ist noch nicht gespeichert.',
    keep: 'Scan behalten',
  },
  picking: 'Dateien werden geladen',
  importing: {
    title: 'Belege werden hinzugefügt',
    progress: '%{processedFileCount} von %{fileCount}',
  },
  added: { one: '%{count} Beleg hinzugefügt', other: '%{count} Belege hinzugefügt' },
  review: 'Prüfen',
  recognition: {
    title: 'Dein Beleg wird gelesen',
    message: 'Das passiert auf deinem Gerät.',
    inProgress: 'Suche nach Datum, Summe und Händler',
    pagesRead: 'Seite %{readPageCount} von %{pageCount} gelesen',
    skip: 'Angaben selbst eingeben',
  },
  failures: {
    tooLarge: {
      title: 'Diese Datei ist zu groß',
      message: 'Dateien dürfen bis zu 25\u00a0MB groß sein.',
    },
    empty: {
      title: 'Diese Datei ist leer',
      message: 'Sie hat keinen Inhalt. Lade oder speichere sie noch einmal.',
    },
    unsupported: {
      title: 'Dieser Dateityp wird nicht unterstützt',
      message: 'Möglich sind nur PDF, JPEG, PNG, HEIC und XML.',
    },
    unreadable: {
      title: 'Diese Datei ließ sich nicht öffnen',
      message: 'Sie ist nicht verfügbar. Lade sie auf dieses Gerät und füge sie noch einmal hinzu.',
    },
    diskFull: {
      title: 'Dein Speicher ist voll',
      message: 'Gib Speicherplatz frei und versuch es noch einmal.',
    },
    writeFailed: {
      title: 'Diese Datei ließ sich nicht speichern',
      message: 'Das Speichern ist fehlgeschlagen. Versuch es noch einmal.',
    },
  },
  failureSheet: {
    title: { one: '%{count} Datei nicht hinzugefügt', other: '%{count} Dateien nicht hinzugefügt' },
    notAdded: 'Nicht hinzugefügt',
    unnamedFile: 'Eine geteilte Datei',
    fileSize: '%{megabytes} MB',
    chooseAnotherFile: 'Andere Datei wählen',
  },
  errors: {
    cameraFailed: 'Die Kamera ließ sich nicht öffnen. Versuch es noch einmal.',
    photoFailed: 'Das Foto ließ sich nicht aufnehmen. Versuch es noch einmal.',
    pickerFailed: 'Deine Auswahl ließ sich nicht öffnen. Versuch es noch einmal.',
    settingsFailed:
      'Die Einstellungen ließen sich nicht öffnen. Öffne sie über den Startbildschirm.',
    incomingFailed:
      'Die geteilten Dateien ließen sich nicht empfangen. Öffne Bonfolio noch einmal.',
    recognitionNotSaved:
      'Die gelesenen Angaben eines Belegs ließen sich nicht speichern. Prüfe deinen freien Speicher.',
  },
};
