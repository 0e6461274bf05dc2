export const widget = {
  weekCount: 'Ten tydzień: {{count}} w planie',
  emptyWeek: 'Ten tydzień: bez planów',
  emptyTitle: 'Brak zabiegów w planie',
  emptyDetail: 'Dotknij, aby zaplanować.',
  outdatedTitle: 'Odśwież plan',
  outdatedDetail: 'Otwórz aplikację, aby zobaczyć kolejne zabiegi.',
};
