import { compareText, matchesQuery } from './text';

test('matches a query typed without Polish letters', () => {
  expect(matchesQuery('Parch JABŁONI', 'jabloni parch')).toBe(true);
});

test('does not match when one term is absent', () => {
  expect(matchesQuery('Parch jabłoni', 'parch gruszy')).toBe(false);
});

test('sorts in Polish order with numbers by value', () => {
  expect(['Maliny', 'Łąka', 'K10', 'Lipy', 'K2'].sort(compareText)).toEqual([
    'K2',
    'K10',
    'Lipy',
    'Łąka',
    'Maliny',
  ]);
});
