export const calendar = {
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  backToToday: 'Back to today',
  weekdays: { mon: 'Mo', tue: 'Tu', wed: 'We', thu: 'Th', fri: 'Fr', sat: 'Sa', sun: 'Su' },
  legend: { done: 'done', planned: 'planned' },
  selected: 'selected day',
  emptyDay: {
    title: 'No entries on this day',
    past: 'You can fill it in afterwards too.',
    future: 'Plan a treatment or other work.',
  },
};
