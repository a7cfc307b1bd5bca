export const settings = {
  sections: {
    general: 'General',
    data: 'Tus datos',
    about: 'Acerca de',
  },
  rows: {
    taxCountry: 'País fiscal',
    language: 'Idioma',
    currency: 'Moneda principal',
    allowanceRate: 'Tarifa por distancia',
    export: 'Exportar',
    theme: 'Tema',
    recurringEntries: 'Registros periódicos',
    privacy: 'Privacidad',
    version: 'Versión',
  },
};
