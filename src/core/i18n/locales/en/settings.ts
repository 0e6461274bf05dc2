export const settings = {
  title: 'Settings',
  profile: 'Profile',
  profileSaved: 'Profile saved',
  app: 'App',
  leadTime: 'Reminders',
  language: { title: 'Language', system: 'Same as the device', pl: 'Polski', en: 'English' },
  theme: { title: 'Appearance', system: 'Same as the device', light: 'Light', dark: 'Dark' },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of this device?',
    message: 'The journal stays in your account. Signing in again needs a connection.',
    unsent_one:
      '{{count}} change has not reached the server. It will be sent only after you sign in on this device again.',
    unsent_other:
      '{{count}} changes have not reached the server. They will be sent only after you sign in on this device again.',
  },
  deleteAccount: {
    action: 'Delete account',
    screenTitle: 'Deleting your account',
    title: 'Keep your journal first',
    message:
      'With the account we delete every entry and its history, and your plots, products, purchases and contractors. They cannot be recovered.',
    dutyTitle: 'The record must be kept for 3 years.',
    dutyMessage:
      'This duty continues after the account is deleted. Export the record as Excel or CSV.',
    subscription:
      'Deleting the account does not cancel the subscription. Turn renewal off in the App Store or Google Play.',
    exportFirst: 'Export the journal',
    confirmTitle: 'Delete the account {{email}}?',
    confirmMessage:
      'All data will be removed from the server and this device. This cannot be undone.',
    confirm: 'Delete account for good',
    deleted: 'Account deleted',
  },
  credits: {
    title: 'Data credits',
    disclaimer: 'Kroplik helps you keep the record, but the product label is always binding.',
    register: {
      title: 'Product register and labels',
      message:
        'The Polish Ministry of Agriculture and Rural Development, public data (CC BY 4.0). Each product shows the edition date.',
    },
    eppo: { title: 'Crop codes and Latin names', message: 'EPPO Global Database, November 2025.' },
    bbch: {
      title: 'Growth stages',
      message:
        'BBCH scales from the code lists of the German authority BVL, with our own descriptions.',
    },
    threats: {
      title: 'Threat descriptions',
      message: 'Written by a language model. They are a guide and do not replace a diagnosis.',
    },
    weather: { title: 'Temperature and wind', message: 'Open-Meteo (CC BY 4.0).' },
    design: {
      title: 'Typefaces and icons',
      message: 'Inter and Source Serif 4 (SIL Open Font License), Lucide (ISC).',
    },
    version: 'Kroplik {{version}}',
  },
};
