export const calendar = {
  previousMonth: 'Poprzedni miesiąc',
  nextMonth: 'Następny miesiąc',
  backToToday: 'Wróć do dziś',
  weekdays: { mon: 'Pn', tue: 'Wt', wed: 'Śr', thu: 'Cz', fri: 'Pt', sat: 'So', sun: 'Nd' },
  legend: { done: 'wykonane', planned: 'zaplanowane' },
  selected: 'wybrany dzień',
  emptyDay: {
    title: 'Brak wpisów w tym dniu',
    past: 'Możesz dodać wpis z datą wsteczną.',
    future: 'Zaplanuj zabieg albo inną pracę.',
  },
};
