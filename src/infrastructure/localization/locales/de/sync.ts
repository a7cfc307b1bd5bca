export const sync = {
  title: 'Sync',
  modes: {
    title: 'Synchronisieren mit',
    off: 'Aus',
    cloud: 'Cloud',
    nas: 'Mein NAS',
  },
  activeMode: {
    cloud: 'Cloud-Sync ist an',
    nas: 'NAS-Sync ist an',
  },
  off: {
    title: 'Sync ist aus',
    message:
      'Deine Änderungen bleiben auf diesem Gerät. Wähle „Cloud“ oder „Mein NAS“, um mehrere Geräte abzugleichen.',
  },
  turnOff: {
    title: 'Sync ausschalten?',
    message:
      'Nichts wird gelöscht, weder hier noch auf dem Server. Dieses Gerät sendet und empfängt keine Änderungen mehr.',
    action: 'Sync ausschalten',
  },
  cloud: {
    title: 'Deine Einträge auf jedem Gerät',
    message: 'Ohne Registrierung. Ein Wiederherstellungscode verbindet deine anderen Geräte.',
    scope:
      'Die Cloud überträgt Einträge, aber keine Belegfotos und PDFs. Nutze dafür ein NAS oder ein Backup.',
    replacesNas: 'Damit wird der NAS-Sync auf diesem Gerät ausgeschaltet.',
    turnOn: 'Cloud-Sync einschalten',
    startAgain: 'Mit neuem Code beginnen',
    devices: 'Andere Geräte',
  },
  deletion: {
    action: 'Meine Cloud-Daten löschen',
    title: 'Cloud-Daten löschen?',
    message:
      'Deine Einträge werden endgültig aus der Cloud entfernt und dein Code wird ungültig. Jedes Gerät behält seine eigene Kopie.',
    confirm: 'Cloud-Daten löschen',
    done: 'Cloud-Daten gelöscht',
    failed: 'Löschen nicht abgeschlossen',
  },
  nas: {
    server: 'WebDAV-Server',
    url: 'Server-URL',
    user: 'Benutzer',
    password: 'Passwort',
    urlRequired: 'Gib die WebDAV-Adresse deines Servers ein.',
    scope: 'Ein NAS überträgt deine Einträge und auch die Belegfotos und PDFs.',
    retention: 'Löschst du einen Beleg endgültig, bleiben seine Datei und seine Daten auf dem NAS.',
    plainHttp:
      'Mit http:// werden Passwort und Belege unverschlüsselt übertragen. Nutze es nur in einem Netz, dem du vertraust.',
    replacesCloud: 'Beim Speichern wird der Cloud-Sync auf diesem Gerät ausgeschaltet.',
    test: 'Verbindung testen',
    testSucceeded: 'Die Verbindung funktioniert',
  },
  emptyTarget: {
    title: 'Keine Bonfolio-Daten gefunden',
    message: 'Prüfe deine Eingabe oder richte dieses Gerät neu ein und synchronisiere von hier.',
    action: 'Dieses Gerät einrichten',
  },
  status: {
    title: 'Status',
    syncNow: 'Jetzt abgleichen',
    syncing: 'Wird abgeglichen …',
    lastSynced: 'Letzter Sync',
    never: 'Noch nie',
    today: 'Heute, %{time}',
    waiting: 'Noch hochzuladen',
    nothing: 'Nichts',
    recordCount: {
      one: '%{count} Eintrag',
      other: '%{count} Einträge',
    },
    fileCount: {
      one: '%{count} Datei',
      other: '%{count} Dateien',
    },
    files: 'Belegdateien werden übertragen',
    fileProgress: '%{completed} von %{total}',
  },
  paused: {
    title: 'Sync pausiert',
    lastSynced: 'Letzter Sync: %{time}.',
    neverSynced: 'Noch kein Sync.',
    nextTry: 'Nächster Versuch: %{time}.',
    retrying: 'Neuer Versuch läuft …',
    dataIsSafe: 'Auf diesem Gerät ist alles sicher.',
    retry: 'Erneut',
    fix: 'Beheben',
    unlock: 'Freischalten',
  },
  reports: {
    title: 'Nicht synchronisiert',
    dismiss: 'Ausblenden',
    unknownRecord: 'Änderung von einem anderen Gerät',
    recurringEntries: 'Wiederkehrender Eintrag',
    taxSettings: 'Steuereinstellung',
    problems: {
      invalid:
        'Beschädigte Daten wurden übersprungen. Speichere den Eintrag erneut auf einem Gerät, auf dem er stimmt.',
      rejected: 'Vom Server abgelehnt. Bearbeite und speichere den Eintrag erneut.',
      unreadable: 'Auf diesem Gerät nicht lesbar. Prüfe deine Daten in den Einstellungen.',
      fileTooLarge: 'Die Datei überschreitet das Upload-Limit deines Servers.',
      corruptFile: 'Die Datei ist beschädigt und wurde nicht kopiert.',
    },
  },
  code: {
    title: 'Wiederherstellungscode',
    description: 'Verbindet ein weiteres Gerät mit diesen Daten',
    heading: 'Bewahre den Code woanders auf',
    message:
      'Am besten im Passwortmanager oder auf Papier. Verlierst du deine Geräte, kommst du nur damit an deine Cloud-Daten.',
    warning: 'Wer diesen Code hat, kann deine Einträge lesen und ändern.',
    creating: 'Dein Code wird erstellt …',
    unavailable: 'Dein Code erscheint hier, sobald der Sync wieder läuft.',
    copy: 'Code kopieren',
    copied: 'Code kopiert',
    copyFailed: 'Kopieren fehlgeschlagen. Bitte schreib den Code ab.',
    done: 'Ich habe ihn gesichert',
  },
  replacement: {
    action: 'Code ersetzen',
    description: 'Wenn ein Gerät weg ist oder jemand den Code kennt',
    title: 'Code ersetzen?',
    message:
      'Der alte Code wird ungültig und deine anderen Geräte werden abgemeldet. Sie behalten ihre Daten und synchronisieren wieder, sobald du dort den neuen Code eingibst.',
    confirm: 'Ersetzen und andere abmelden',
  },
  entry: {
    title: 'Code eingeben',
    description: 'Tritt dem Cloud-Sync eines anderen Geräts bei',
    heading: 'Hol deine Einträge aus der Cloud',
    message:
      'Nimm deinen gesicherten Code oder sieh auf dem anderen Gerät unter Einstellungen, Cloud-Sync nach.',
    required: 'Gib deinen Wiederherstellungscode ein.',
    mergeNote:
      'Die Einträge dieses Geräts bleiben erhalten und kommen zu diesen Cloud-Daten hinzu.',
    accountNote:
      'Dieses Gerät hat schon Cloud-Daten. Lösche sie vorher oder sichere ihren Code: Danach sind sie nur noch damit erreichbar.',
    submit: 'Verbinden',
  },
  failures: {
    unreachable: {
      cause: 'Die Cloud ist nicht erreichbar.',
      advice: 'Prüfe deine Internetverbindung.',
    },
    timeout: {
      cause: 'Der Server braucht zu lange.',
      advice: 'Versuch es mit einer besseren Verbindung.',
    },
    serverError: {
      cause: 'Der Server meldet einen Fehler.',
      advice: 'Versuch es später noch einmal.',
    },
    notConfigured: {
      cause: 'Diese App-Version hat keinen Cloud-Sync.',
      advice: 'Nutze ein NAS oder ein Backup.',
    },
    signInRefused: {
      cause: 'Die Cloud hat dieses Gerät abgelehnt.',
      advice: 'Versuch es später noch einmal.',
    },
    signedOut: {
      cause: 'Dieses Gerät wurde abgemeldet.',
      advice:
        'Der Code wurde ersetzt oder die Cloud-Daten wurden gelöscht. Gib den aktuellen Code ein oder beginne mit einem neuen.',
    },
    permissionDenied: {
      cause: 'Die Cloud verweigert den Zugriff.',
      advice: 'Stelle deinen Kauf in den Einstellungen wieder her.',
    },
    purchaseNotVerified: {
      cause: 'Dein Kauf wurde nicht bestätigt.',
      advice: 'Melde dich mit dem Store-Konto an, mit dem du Pro gekauft hast.',
    },
    invalidRecoveryCode: {
      cause: 'Dieser Code funktioniert nicht.',
      advice: 'Prüfe alle 32 Zeichen. Ein ersetzter Code gilt nicht mehr.',
    },
    invalidUrl: {
      cause: 'Das ist keine Webadresse.',
      advice: 'Beispiel: https://nas.example.com/bonfolio.',
    },
    insecureUrl: {
      cause: 'http:// geht nur im lokalen Netz.',
      advice: 'Nutze die Adresse mit https://.',
    },
    wrongPassword: {
      cause: 'Benutzer oder Passwort ist falsch.',
      advice: 'Gib die Zugangsdaten deines NAS ein.',
    },
    unsupportedAuthentication: {
      cause: 'Dein NAS verlangt eine nicht unterstützte Anmeldung.',
      advice: 'Aktiviere Basic-Authentifizierung für WebDAV.',
    },
    untrustedCertificate: {
      cause: 'Das Zertifikat deines NAS ist nicht vertrauenswürdig.',
      advice: 'Installiere ein gültiges, etwa von Let’s Encrypt.',
    },
    redirected: {
      cause: 'Diese Adresse leitet weiter.',
      advice: 'Gib die endgültige WebDAV-Adresse ein.',
    },
    notWebDav: {
      cause: 'Unter dieser Adresse gibt es keinen WebDAV-Ordner.',
      advice: 'Aktiviere WebDAV auf dem NAS und prüfe Port und Pfad.',
    },
    noWritePermission: {
      cause: 'Dieser Benutzer darf im Ordner nicht schreiben.',
      advice: 'Gib ihm auf dem NAS Schreibrechte.',
    },
    fileTooLarge: {
      cause: 'Ein Upload ist zu groß für dein NAS.',
      advice: 'Erhöhe das Upload-Limit des Servers.',
    },
    corruptTransfer: {
      cause: 'Eine Übertragung kam beschädigt an.',
      advice: 'Prüfe die Verbindung und versuch es erneut.',
    },
    diskFull: {
      cause: 'Dein NAS ist voll.',
      advice: 'Gib Speicher frei oder erhöhe das Kontingent.',
    },
    proRequired: {
      cause: 'Sync braucht Bonfolio Pro.',
      advice: 'Schalte Pro frei oder stelle deinen Kauf wieder her.',
    },
    newerFormat: {
      cause: 'Aktualisiere Bonfolio für den Sync.',
      advice: 'Ein anderes Gerät nutzt eine neuere Version.',
    },
    deviceFull: {
      cause: 'Der Speicher dieses Geräts ist voll.',
      advice: 'Gib Speicher frei.',
    },
    deviceError: {
      cause: 'Dieses Gerät konnte Daten nicht lesen oder speichern.',
      advice: 'Starte die App neu.',
    },
  },
  nasFailures: {
    unreachable: {
      cause: 'Dein NAS antwortet nicht.',
      advice: 'Prüfe Adresse und Netzwerk.',
    },
    signedOut: {
      cause: 'Deine NAS-Zugangsdaten fehlen.',
      advice: 'Gib Benutzer und Passwort erneut ein.',
    },
    permissionDenied: {
      cause: 'Dieser Benutzer darf den Ordner nicht öffnen.',
      advice: 'Gib ihm auf dem NAS Zugriff.',
    },
  },
};
