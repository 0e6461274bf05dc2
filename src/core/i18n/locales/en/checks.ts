export const checks = {
  edition: 'MRiRW register of {{day}}. The label prevails.',
  permit: {
    gracePeriod:
      'The permit expired on {{permitExpiry}}, but stock may be used up until {{useByDate}}.',
    laterGracePeriod:
      'The permit expires on {{permitExpiry}}, before this treatment, but stock may be used up until {{useByDate}}.',
    expiredTitle: 'This product may no longer be used.',
    expired: 'Its permit has expired, and the last day of use was {{day}}.',
    laterExpiredTitle: 'The permit expires before this treatment.',
    laterExpired: 'The register allows this product until {{day}}.',
    withdrawnTitle: 'This product has left the register.',
    withdrawn: 'Check whether it may still be used.',
  },
  crop: {
    title: 'Not registered for this crop.',
    message: 'The register does not list: {{crops}}.',
    uncertain: 'The register lists: {{crops}}. Check on the label whether that covers your crop.',
  },
  dose: {
    title: 'Dose above the register’s.',
    message: '{{crop}}: at most {{limit}}.',
    noLimit: 'The dose could not be compared with the register.',
    otherMeasure: 'The register gives the dose in another unit. Check the unit that you chose.',
    noWaterRate: 'Type the water rate to compare the dose with the register.',
    severalLimits: 'The register gives several doses. Check which one applies here.',
    showText: 'Show the register’s text',
    hideText: 'Hide the register’s text',
  },
  applications: {
    title: 'Too many applications this season.',
    message:
      '{{plotName}}: {{applicationCount}} including this one, and the limit is {{maxApplications}}.',
    withinLimit: 'application\u00a0{{applicationCount}}\u00a0of\u00a0{{maxApplications}}',
  },
  passed: 'Passed: {{subjects}}',
  unknown: 'Not checked: {{subjects}}',
  subjects: { permit: 'permit', crop: 'crop', dose: 'dose', applications: 'application limit' },
  notLinked: 'Added by hand: its permit, crop and dose are not checked.',
  registerUnavailable: 'No register data: the permit, crop and dose have not been checked.',
  wind: {
    title: 'Too much wind.',
    message: 'Outdoor spraying is allowed in wind of up to {{limit}}.',
  },
  interval: {
    missing: 'Pre-harvest interval unknown ({{crop}}). Type it once to get harvest dates.',
    unknown: 'Pre-harvest interval unknown ({{crop}}).',
    type: 'Type the interval',
    openLabel: 'Label',
  },
  harvest: {
    until: 'Harvest from {{day}}',
    untilAtLeast: 'No harvest before {{day}}',
    unknown: 'Interval unknown',
    passed: 'Interval passed',
    earliest: 'The earliest harvest is on {{day}}.',
    notBefore: 'No harvest before {{day}}. The interval of some products is unknown.',
    warningTitle: 'The pre-harvest interval is still running.',
    unknownMessage:
      'The interval of at least one product used here this season is unknown. Check its label.',
    passedMessage: 'The intervals of the logged treatments have passed.',
  },
};
