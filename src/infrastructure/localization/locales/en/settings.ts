export const settings = {
  sections: {
    general: 'General',
    data: 'Your data',
    about: 'About',
  },
  rows: {
    taxCountry: 'Tax country',
    language: 'Language',
    currency: 'Default currency',
    allowanceRate: 'Allowance rate',
    export: 'Export',
    theme: 'Theme',
    recurringEntries: 'Recurring entries',
    privacy: 'Privacy',
    version: 'Version',
  },
};
