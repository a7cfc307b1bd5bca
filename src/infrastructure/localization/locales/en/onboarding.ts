export const onboarding = {
  welcome: {
    title: 'Every receipt,\nready for tax time',
    benefits: {
      scanning: 'Scan it, check it, done',
      areas: 'Business, private and rental, kept apart',
      privacy: 'No account, no ads, no tracking',
    },
    start: 'Get started',
    returningUser: 'I already use Bonfolio',
  },
  receipt: {
    merchant: 'SUMMERFIELD PAPER',
    address: '8 Lark Street',
    date: '12/16/26',
    number: '14:32 No. 4471',
    notebook: 'Notebook A5',
    pencils: 'Pencil set',
    pen: 'Fountain pen',
    total: 'TOTAL',
    tax: 'Tax included',
    footer: 'Thank you!',
  },
  callouts: {
    date: 'Date',
    total: 'Total',
    area: 'Suggested',
  },
  setup: {
    step: 'Step 2 of 2',
    title: 'Your tax country',
    message: 'Sets your folders, currency and tax terms.',
    submit: 'Create my folders',
  },
  returningUser: {
    title: 'Welcome back',
    message: 'Bring your data to this device.',
    backup: {
      title: 'Restore a backup',
      description: 'Records and receipt files',
    },
    cloudSync: {
      title: 'Enter a recovery code',
      description: 'Records from cloud sync',
    },
    nasSync: {
      title: 'Connect a NAS',
      description: 'Records and files from your server',
    },
    proHint: 'Already bought Pro? Choose “Restore purchase” in the next step. You won’t pay again.',
  },
};
