export const pro = {
  name: 'Bonfolio Pro',
  shortName: 'Pro',
  tagline: 'Pay once. No subscription.',
  thanks: 'Thank you for your support.',
  active: 'Active',
  unlock: 'Unlock',
  unlockForPrice: 'Unlock for %{price}',
  loadingPrice: 'Loading the price',
  restorePurchase: 'Restore purchase',
  restoring: 'Restoring…',
  freeFeatures: 'Scanning, folders, dashboard and mileage stay free.',
  unlocked: 'Bonfolio Pro is unlocked',
  locked: 'Pro is no longer active. Your data is unchanged.',
  features: {
    export: {
      title: 'Export for your accountant',
      description: 'ZIP with CSV, or a PDF report',
    },
    backup: {
      title: 'Backup and restore',
      description: 'Everything in one file you keep',
    },
    cloudSync: {
      title: 'Cloud sync',
      description: 'Your records, without the receipt files',
    },
    nasSync: {
      title: 'NAS sync',
      description: 'Records and receipt files on your own server',
    },
    themes: {
      title: 'Themes',
      description: 'Five more colors, light and dark',
    },
  },
  notices: {
    pending: {
      title: 'Payment pending',
      message: 'Pro unlocks by itself as soon as the store confirms your payment.',
    },
    cancelled: {
      title: 'Purchase canceled',
      message: 'You weren’t charged.',
    },
    purchaseFailed: {
      title: 'The purchase didn’t go through',
      message: 'Check your connection and payment method, then try again.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'This store account has no Pro purchase. Use the account you bought it with.',
    },
    restoreFailed: {
      title: 'Couldn’t restore',
      message: 'The store didn’t confirm a purchase. Check your connection and store sign-in.',
    },
    notSaved: {
      title: 'Pro isn’t unlocked yet',
      message:
        'You own Pro, but this device couldn’t save that. Free up some space, then restore the purchase.',
    },
    refunded: {
      title: 'Pro is no longer active',
      message:
        'The purchase was refunded, or the store account changed. All your data is still here.',
    },
    storeUnavailable: {
      title: 'The store isn’t available',
      message: 'Check your connection and store sign-in. Some regions don’t allow purchases.',
    },
  },
};
