export const analytics = {
  title: 'Analytics',
  season: 'Season',
  previousValue: 'In {{year}}: {{value}}',
  showAll: 'Show all ({{total}})',
  empty: {
    title: 'No data for season {{year}}',
    message: 'Spending, treatments and harvests appear here once you record them.',
  },
  spending: {
    title: 'Spent this season',
    perArea: '{{amount}}/{{unit}}',
    chart: 'Chart of spending per month. {{months}}',
    more: '{{amount}} more than in season {{year}}',
    less: '{{amount}} less than in season {{year}}',
    same: 'The same as in season {{year}}',
    none: 'No purchases are recorded in this season.',
    byProduct: 'By product',
  },
  treatments: { title: 'Treatments by plot', none: 'No treatments were done in this season.' },
  costs: {
    title: 'Product cost by plot',
    method: 'What done treatments used, at the average purchase price.',
    unpriced: 'No price, so left out: {{names}}.',
    unmeasured: 'Left out of treatments with no water rate, volume or seed weight: {{names}}.',
  },
  harvests: { title: 'Harvests by crop', none: 'No harvests are recorded in this season.' },
};
