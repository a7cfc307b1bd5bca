export const launch = {
  retry: 'Erneut versuchen',
  newerSchema: {
    title: 'Bonfolio aktualisieren',
    message:
      'Deine Daten stammen aus einer neueren Version und bleiben unverändert. Installiere die aktuelle Version, um sie zu öffnen.',
  },
  unreadableData: {
    title: 'Deine Daten lassen sich nicht öffnen',
    message:
      'Nichts wurde geändert oder gelöscht. Versuch es noch einmal oder starte dein Gerät neu. Entferne die App nicht: Das würde deine Belege löschen.',
  },
  renderError: {
    title: 'Etwas ist schiefgelaufen',
    message: 'Diese Ansicht konnte nicht angezeigt werden. Alles Gespeicherte ist sicher.',
  },
};
