export const subscription = {
  title: 'Subscription',
  headline: 'The whole season in one journal.',
  buy: 'Buy subscription',
  restore: 'Restore purchase',
  checkPayment: 'Check payment',
  activated: 'Your subscription is active. Thank you!',
  stores: { apple: 'the App Store', google: 'Google Play' },
  trial: {
    label: 'Trial entries used',
    remaining_one: 'You can add {{count}} more entry for free.',
    remaining_other: 'You can add {{count}} more entries for free.',
    exhausted: 'Further entries need a subscription. You keep the ones you have.',
  },
  expired: {
    title: 'Your subscription has expired.',
    titleWithDay: 'Your subscription expired on {{day}}.',
    message: 'You can still view, edit and export your entries.',
  },
  active: {
    title: 'Your subscription is active',
    paidUntil: 'Paid until {{day}}',
    manage: 'Manage subscription',
    manageOnPhone:
      'Change or cancel it on your phone, in the store where you bought it: the App Store or Google Play.',
  },
  plan: {
    name: 'Yearly plan',
    perYear: 'a year',
    loading: 'Getting the price from the store…',
    noPrice: 'The price appears once the store can be reached.',
  },
  benefits: {
    entries: 'Unlimited entries of every kind',
    record: 'Full plot history, ready to export',
    devices: 'On your phone and in the browser',
  },
  buyOnPhone: {
    title: 'Subscribe on your phone.',
    message:
      'Sign in to the Kroplik app with the same address and choose More, then Subscription. It works here straight away.',
  },
  problems: {
    pending: {
      title: 'Your payment is pending.',
      message: 'The subscription starts by itself once {{store}} approves it.',
    },
    unconfirmed: {
      title: 'Your purchase is not confirmed yet.',
      message: 'Do not pay again. We will finish once the server can be reached.',
    },
    expired: { title: 'Your earlier subscription has expired.', message: 'You can buy it again.' },
    notFound: {
      title: 'No purchase found.',
      message: 'Check that {{store}} uses the account you paid with.',
    },
    otherAccount: {
      title: 'This purchase belongs to another account.',
      message: 'Sign in with the email address you used when you bought it.',
    },
    storeUnavailable: {
      title: 'Cannot reach {{store}}.',
      message: 'Check your signal and try again.',
    },
    refused: {
      title: 'The payment did not go through.',
      message: 'Check your payment method in {{store}} and try again.',
    },
    invalid: {
      title: 'The purchase could not be verified.',
      message: 'If you were charged, ask {{store}} for a refund.',
    },
  },
  renewalTerms: {
    apple:
      'The App Store takes the payment. The subscription renews automatically every year unless you cancel it in your Apple account settings at least 24 hours before the period ends. After you cancel, it works until the end of the paid year.',
    google:
      'Google Play takes the payment. The subscription renews automatically every year until you cancel it in Google Play. After you cancel, it works until the end of the paid year.',
  },
  links: { terms: 'Terms of use', privacy: 'Privacy policy' },
};
