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
  deviceLanguage: 'Same as device',
  taxSaved: 'Tax settings saved',
  syncStatus: {
    off: 'Off',
    idle: 'On',
    syncing: 'Syncing',
    paused: 'Paused',
  },
  regime: {
    title: 'Tax status',
    required: 'Choose your tax status to continue.',
  },
  vat: {
    titles: {
      vat: 'I charge VAT',
      salesTax: 'I collect sales tax',
    },
    hints: {
      DE: 'Turn off if you’re a small business (Kleinunternehmer) or have no business.',
      ES: 'Turn off if your work is exempt from VAT (IVA) or you have no business.',
      US: 'Turn on if you add sales tax to what your customers pay.',
      RU: 'Turn on if your invoices show VAT.',
    },
    latestYear: '%{year} and later',
    earliestYear: '%{year} and earlier',
  },
  countryChange: {
    title: 'With this change',
    addFolders: {
      one: 'Add %{count} folder',
      other: 'Add %{count} folders',
    },
    currentCurrency: 'Your current default is %{currency}',
    note: 'Tax terms and defaults change. Your receipts, folders and trips are all kept.',
  },
  currency: {
    title: 'Show totals in %{currency}?',
    message:
      'Totals for every year and new entries will use %{currency}. Receipts and trips keep their own amounts.',
    confirm: 'Switch to %{currency}',
    warningTitle: {
      one: '%{count} receipt needs a new rate',
      other: '%{count} receipts need a new rate',
    },
    warningMessage:
      'Exchange rates are looked up online for each date. Where you typed the rate, open the receipt and save it again. A receipt is left out of totals until it has a new rate.',
  },
  theme: {
    appearance: 'Appearance',
    colorSchemes: {
      system: 'System',
      light: 'Light',
      dark: 'Dark',
    },
    color: 'Color',
    colors: {
      navy: 'Navy',
      forest: 'Forest',
      violet: 'Violet',
      rose: 'Rose',
      copper: 'Copper',
      graphite: 'Graphite',
    },
  },
  privacy: {
    title: 'Read and stored on this device',
    message:
      'Bonfolio has no account, no ads and no tracking of its own. Here is everything that leaves this device.',
    automaticSection: 'Automatically',
    optionalSection: 'Only if you choose',
    labels: {
      trigger: 'When',
      content: 'What',
      recipient: 'To whom',
    },
    exchangeRates: {
      title: 'Exchange rates',
      trigger: 'A receipt isn’t in your default currency and has no rate yet.',
      content: 'Its date and the two currency codes. Never the amount, merchant or file.',
      recipient:
        'Bonfolio’s server at Google Firebase, which asks the European Central Bank or the Bank of Russia.',
    },
    purchase: {
      title: 'Pro purchase',
      trigger: 'You open the app, view the price, buy Pro or restore it.',
      content:
        'A request about Pro and, with an App Store purchase, a random ID. Bonfolio never sees your name or payment details.',
      recipient: 'The App Store or Google Play.',
    },
    diagnostics: {
      title: 'Scanner diagnostics',
      trigger:
        'You scan or add a receipt. Bonfolio disables the text reader’s reporting, but can’t do so for the scanner in Google Play services.',
      content:
        'Device and app details, an installation ID, timings, image format and size, and error codes. According to Google, no images or text.',
      recipient: 'Google.',
    },
    deviceBackup: {
      title: 'Device backup',
      trigger: 'Your iPhone or iPad makes its own backup, if you have that turned on.',
      content: 'Your records, receipt files and settings.',
      recipient: 'Your iCloud account or your computer.',
    },
    cloudSync: {
      title: 'Cloud sync',
      trigger: 'While it’s on, and when you enter a recovery code or delete your cloud data.',
      content:
        'Receipt details with their recognized text, folders, trips, recurring entries and tax settings; also an anonymous ID, your recovery code and proof of purchase. Never the receipt files.',
      recipient:
        'Bonfolio’s database at Google Firebase. The transfer is encrypted, but not end to end. The data stays there until you delete it.',
    },
    nasSync: {
      title: 'NAS sync',
      trigger: 'While it’s on, and when you test the connection.',
      content:
        'Your records with their recognized text, receipt files and tax settings, and your NAS user and password.',
      recipient:
        'Only the server you enter. An http address is unencrypted, so it works only on a local network.',
    },
    location: {
      title: 'Location',
      trigger: 'You use your current location for a trip.',
      content: 'Your coordinates, once, to find the address. Bonfolio keeps only the address.',
      recipient: 'Your device’s address service: Apple, or on Android usually Google.',
    },
    sharing: {
      title: 'Exports, backups and sharing',
      trigger: 'You share a receipt, an export or a backup.',
      content: 'That file. It isn’t encrypted, and never holds your NAS password or recovery code.',
      recipient: 'The app or person you pick.',
    },
    androidBackupNote: 'Bonfolio is left out of Android’s cloud backup.',
    ipAddressNote: 'As with any connection, each server also sees your IP address.',
  },
};
