export const pro = {
  name: 'Bonfolio Pro',
  shortName: 'Pro',
  tagline: 'Einmal zahlen. Kein Abo.',
  thanks: 'Danke für deine Unterstützung.',
  active: 'Aktiv',
  unlock: 'Kaufen',
  unlockForPrice: 'Für %{price} freischalten',
  loadingPrice: 'Preis wird geladen',
  restorePurchase: 'Kauf wiederherstellen',
  restoring: 'Wird wiederhergestellt…',
  freeFeatures: 'Scannen, Ordner, Übersicht und Fahrten bleiben kostenlos.',
  unlocked: 'Bonfolio Pro ist freigeschaltet',
  locked: 'Pro ist nicht mehr aktiv. Deine Daten bleiben erhalten.',
  features: {
    export: {
      title: 'Export für die Steuerberatung',
      description: 'ZIP mit CSV oder PDF-Bericht',
    },
    backup: {
      title: 'Backup und Wiederherstellung',
      description: 'Alles in einer Datei, die dir gehört',
    },
    cloudSync: {
      title: 'Cloud-Sync',
      description: 'Deine Einträge, ohne die Belegdateien',
    },
    nasSync: {
      title: 'NAS-Sync',
      description: 'Einträge und Dateien auf deinem Server',
    },
    themes: {
      title: 'Designs',
      description: 'Fünf weitere Farben, hell und dunkel',
    },
  },
  notices: {
    pending: {
      title: 'Zahlung ausstehend',
      message: 'Pro wird automatisch freigeschaltet, sobald der Store deine Zahlung bestätigt.',
    },
    cancelled: {
      title: 'Kauf abgebrochen',
      message: 'Dir wurde nichts berechnet.',
    },
    purchaseFailed: {
      title: 'Der Kauf hat nicht geklappt',
      message: 'Prüfe deine Verbindung und Zahlungsmethode und versuch es noch einmal.',
    },
    nothingToRestore: {
      title: 'Kein Kauf gefunden',
      message:
        'Dieses Store-Konto hat Pro nicht gekauft. Nutze das Konto, mit dem du es gekauft hast.',
    },
    restoreFailed: {
      title: 'Wiederherstellen fehlgeschlagen',
      message:
        'Der Store hat keinen Kauf bestätigt. Prüfe deine Verbindung und die Anmeldung im Store.',
    },
    notSaved: {
      title: 'Pro ist noch nicht freigeschaltet',
      message:
        'Du hast Pro gekauft, aber dieses Gerät konnte das nicht speichern. Gib Speicher frei und stelle den Kauf wieder her.',
    },
    refunded: {
      title: 'Pro ist nicht mehr aktiv',
      message:
        'Der Kauf wurde erstattet oder das Store-Konto gewechselt. Alle deine Daten sind noch da.',
    },
    storeUnavailable: {
      title: 'Der Store ist nicht erreichbar',
      message:
        'Prüfe deine Verbindung und die Anmeldung im Store. In manchen Regionen sind keine Käufe möglich.',
    },
  },
};
