import { buildRowListItems } from './rowListItems';

test('marks the first and the last row of each section', () => {
  const sections = [{ title: 'Fruit', rows: ['apple', 'pear'] }, { rows: ['wheat'] }];

  expect(buildRowListItems(sections, String)).toMatchObject([
    { type: 'title', title: 'Fruit' },
    { row: 'apple', isFirst: true, isLast: false },
    { row: 'pear', isFirst: false, isLast: true },
    { row: 'wheat', isFirst: true, isLast: true },
  ]);
});

test('omits the title of a section without rows', () => {
  expect(buildRowListItems([{ title: 'Fruit', rows: [] }], String)).toEqual([]);
});
