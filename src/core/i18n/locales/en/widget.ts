export const widget = {
  weekCount: 'This week: {{count}} planned',
  emptyWeek: 'This week: no plans',
  emptyTitle: 'No treatment planned',
  emptyDetail: 'Tap to plan one.',
  outdatedTitle: 'Refresh your plan',
  outdatedDetail: 'Open the app to see the next treatments.',
};
