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
    allowanceRate: 'Fahrtpauschale',
    export: 'Export',
    theme: 'Design',
    recurringEntries: 'Wiederkehrende Einträge',
    privacy: 'Datenschutz',
    version: 'Version',
  },
};
