export const settings = {
  sections: {
    general: 'Allgemein',
    data: 'Deine Daten',
    about: 'Info',
  },
  rows: {
    taxCountry: 'Steuerland',
    language: 'Sprache',
    currency: 'Standardwährung',
    allowanceRate: 'Kilometersatz',
    export: 'Export',
    theme: 'Design',
    recurringEntries: 'Wiederkehrende Einträge',
    privacy: 'Datenschutz',
    version: 'Version',
  },
  deviceLanguage: 'Wie auf dem Gerät',
  taxSaved: 'Steuereinstellungen gespeichert',
  syncStatus: {
    off: 'Aus',
    idle: 'An',
    syncing: 'Läuft',
    paused: 'Pausiert',
  },
  regime: {
    title: 'Steuerstatus',
    required: 'Wähle deinen Steuerstatus, um fortzufahren.',
  },
  vat: {
    titles: {
      vat: 'Ich berechne MwSt.',
      salesTax: 'Ich erhebe Sales Tax',
    },
    hints: {
      DE: 'Schalte das aus, wenn du Kleinunternehmer bist oder keinen Betrieb hast.',
      ES: 'Schalte das aus, wenn deine Tätigkeit von der IVA befreit ist oder du keinen Betrieb hast.',
      US: 'Schalte das ein, wenn du deinen Kunden Sales Tax berechnest.',
      RU: 'Schalte das ein, wenn deine Rechnungen MwSt. ausweisen.',
    },
    latestYear: 'Ab %{year}',
    earliestYear: '%{year} und früher',
  },
  countryChange: {
    title: 'Mit diesem Wechsel',
    addFolders: {
      one: '%{count} Ordner hinzufügen',
      other: '%{count} Ordner hinzufügen',
    },
    currentCurrency: 'Bisherige Standardwährung: %{currency}',
    note: 'Steuerbegriffe und Vorgaben ändern sich. Deine Belege, Ordner und Fahrten bleiben erhalten.',
  },
  currency: {
    title: 'Summen in %{currency} anzeigen?',
    message:
      'Die Summen aller Jahre und neue Einträge verwenden dann %{currency}. Belege und Fahrten behalten ihre Beträge.',
    confirm: 'Auf %{currency} umstellen',
    warningTitle: {
      one: '%{count} Beleg braucht einen neuen Kurs',
      other: '%{count} Belege brauchen einen neuen Kurs',
    },
    warningMessage:
      'Wechselkurse werden für jedes Datum online abgerufen. Hast du den Kurs selbst eingegeben, öffne den Beleg und speichere ihn erneut. Ohne neuen Kurs zählt ein Beleg nicht zu den Summen.',
  },
  theme: {
    appearance: 'Darstellung',
    colorSchemes: {
      system: 'System',
      light: 'Hell',
      dark: 'Dunkel',
    },
    color: 'Farbe',
    colors: {
      navy: 'Marine',
      forest: 'Wald',
      violet: 'Violett',
      rose: 'Rosé',
      copper: 'Kupfer',
      graphite: 'Graphit',
    },
  },
  privacy: {
    title: 'Auf diesem Gerät gelesen und gespeichert',
    message:
      'Bonfolio hat kein Konto, keine Werbung und kein eigenes Tracking. Hier steht alles, was dieses Gerät verlässt.',
    automaticSection: 'Automatisch',
    optionalSection: 'Nur auf deinen Wunsch',
    labels: {
      trigger: 'Wann',
      content: 'Was',
      recipient: 'An wen',
    },
    exchangeRates: {
      title: 'Wechselkurse',
      trigger: 'Ein Beleg ist nicht in deiner Standardwährung und hat noch keinen Kurs.',
      content: 'Sein Datum und die beiden Währungscodes. Nie Betrag, Händler oder Datei.',
      recipient:
        'Bonfolios Server bei Google Firebase, der die Europäische Zentralbank oder die Bank von Russland abfragt.',
    },
    purchase: {
      title: 'Pro-Kauf',
      trigger:
        'Du öffnest die App, siehst dir den Preis an, kaufst Pro oder stellst es wieder her.',
      content:
        'Eine Anfrage zu Pro und beim Kauf im App Store eine zufällige Kennung. Bonfolio sieht weder deinen Namen noch deine Zahlungsdaten.',
      recipient: 'Den App Store oder Google Play.',
    },
    diagnostics: {
      title: 'Scanner-Diagnosedaten',
      trigger:
        'Du scannst einen Beleg oder fügst einen hinzu. Bonfolio deaktiviert die Berichte der Texterkennung, kann das aber nicht für den Scanner der Google Play-Dienste tun.',
      content:
        'Geräte- und App-Daten, eine Installationskennung, Laufzeiten, Bildformat und -größe sowie Fehlercodes. Laut Google keine Bilder und kein Text.',
      recipient: 'Google.',
    },
    deviceBackup: {
      title: 'Geräte-Backup',
      trigger:
        'Dein iPhone oder iPad erstellt sein eigenes Backup, sofern du das eingeschaltet hast.',
      content: 'Deine Einträge, Belegdateien und Einstellungen.',
      recipient: 'Dein iCloud-Konto oder deinen Computer.',
    },
    cloudSync: {
      title: 'Cloud-Sync',
      trigger:
        'Solange er eingeschaltet ist und wenn du einen Wiederherstellungscode eingibst oder deine Cloud-Daten löschst.',
      content:
        'Belegdaten samt erkanntem Text, Ordner, Fahrten, wiederkehrende Einträge und Steuereinstellungen, dazu eine anonyme Kennung, dein Wiederherstellungscode und der Kaufnachweis. Nie die Belegdateien.',
      recipient:
        'Bonfolios Datenbank bei Google Firebase. Die Übertragung ist verschlüsselt, aber nicht Ende-zu-Ende. Die Daten bleiben dort, bis du sie löschst.',
    },
    nasSync: {
      title: 'NAS-Sync',
      trigger: 'Solange er eingeschaltet ist und wenn du die Verbindung testest.',
      content:
        'Deine Einträge samt erkanntem Text, Belegdateien und Steuereinstellungen sowie dein NAS-Benutzer und Passwort.',
      recipient:
        'Nur den Server, den du einträgst. Eine http-Adresse ist unverschlüsselt und funktioniert deshalb nur im lokalen Netz.',
    },
    location: {
      title: 'Standort',
      trigger: 'Du verwendest deinen aktuellen Standort für eine Fahrt.',
      content:
        'Einmalig deine Koordinaten, um die Adresse zu finden. Bonfolio speichert nur die Adresse.',
      recipient: 'Den Adressdienst deines Geräts: Apple, unter Android meist Google.',
    },
    sharing: {
      title: 'Export, Backup und Teilen',
      trigger: 'Du teilst einen Beleg, einen Export oder ein Backup.',
      content:
        'Diese Datei. Sie ist nicht verschlüsselt und enthält nie dein NAS-Passwort oder deinen Wiederherstellungscode.',
      recipient: 'Die App oder Person, die du auswählst.',
    },
    androidBackupNote: 'Bonfolio ist vom Cloud-Backup von Android ausgenommen.',
    ipAddressNote: 'Wie bei jeder Verbindung sieht der jeweilige Server auch deine IP-Adresse.',
  },
};
