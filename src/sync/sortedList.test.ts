import fc from 'fast-check';

import { updateSortedList } from './sortedList';

const compareNumbers = (left, right) => left - right;

test('gives the same list as sorting again, for few changes and for many', () => {
  const numbersArbitrary = fc.uniqueArray(fc.integer(), { maxLength: 80, size: 'max' });
  fc.assert(
    fc.property(numbersArbitrary, fc.nat(30), fc.nat(30), (numbers, addedCount, removedCount) => {
      const added = numbers.slice(0, addedCount);
      const existing = numbers.slice(addedCount);
      const removed = existing.slice(0, removedCount);

      const result = updateSortedList(
        existing.toSorted(compareNumbers),
        removed,
        added,
        compareNumbers,
      );

      expect(result).toEqual([...added, ...existing.slice(removedCount)].sort(compareNumbers));
    }),
    { seed: 1 },
  );
});
