export const onboarding = {
  welcome: {
    title: 'Jeder Beleg,\nbereit für die Steuer',
    benefits: {
      scanning: 'Scannen, prüfen, fertig',
      areas: 'Geschäft, Privates und Vermietung getrennt',
      privacy: 'Ohne Konto, Werbung und Tracking',
    },
    start: 'Los geht’s',
    returningUser: 'Ich nutze Bonfolio schon',
  },
  receipt: {
    merchant: 'PAPETERIE SOMMERFELD',
    address: 'Lerchenstr. 8 · Köln',
    date: '16.12.26',
    number: '14:32 Bon 4471',
    notebook: 'Notizbuch A5',
    pencils: 'Bleistifte 6er',
    pen: 'Füller',
    total: 'SUMME',
    tax: 'enth. MwSt.',
    footer: 'Vielen Dank!',
  },
  callouts: {
    date: 'Datum',
    total: 'Summe',
    area: 'Vorschlag',
  },
  setup: {
    step: 'Schritt 2 von 2',
    title: 'Dein Steuerland',
    message: 'Bestimmt Ordner, Währung und Steuerbegriffe.',
    submit: 'Meine Ordner anlegen',
  },
  returningUser: {
    title: 'Willkommen zurück',
    message: 'Hol deine Daten auf dieses Gerät.',
    backup: {
      title: 'Backup wiederherstellen',
      description: 'Einträge und Belegdateien',
    },
    cloudSync: {
      title: 'Code eingeben',
      description: 'Einträge aus dem Cloud-Sync',
    },
    nasSync: {
      title: 'NAS verbinden',
      description: 'Einträge und Dateien von deinem Server',
    },
    proHint:
      'Pro schon gekauft? Wähle im nächsten Schritt „Kauf wiederherstellen“. Du zahlst nicht noch einmal.',
  },
};
