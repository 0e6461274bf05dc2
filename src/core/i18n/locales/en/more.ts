export const more = {
  farm: 'Farm',
  tools: 'Tools',
  account: 'Account',
  data: 'Data',
  links: {
    export: { title: 'Export', subtitle: 'Excel, CSV or PDF' },
    purchases: { title: 'Purchases', subtitle: 'Products, fertilisers and invoices' },
    analytics: { title: 'Analytics', subtitle: 'Spending, treatments and harvests' },
    contractors: { title: 'Contractors', subtitle: 'People and firms' },
    calculator: { title: 'Sprayer calculator', subtitle: 'Water, product and tank fills' },
    notSent: { title: 'Not sent', subtitle: 'Changes waiting to be sent' },
    deletedEntries: { title: 'Deleted entries', subtitle: 'Restorable for 30 days' },
    threats: { title: 'Threats', subtitle: 'Pests, diseases and weeds' },
  },
  subscription: 'Subscription',
  subscriptionStatus: {
    trial: 'Free trial · entries: {{used}}/{{limit}}',
    active: 'Active',
    expired: 'Expired',
  },
};
