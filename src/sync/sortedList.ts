import { findPartitionIndex } from '@/src/domain/entries';

type Comparator<Item> = (left: Item, right: Item) => number;

/** Up to this many changes, a binary search for each is faster than one pass over the list. */
const MAX_SPLICE_COUNT = 16;

/** Returns a sorted copy of `items` without `removedItems` (by identity) and with `addedItems`. */
export function updateSortedList<Item>(
  items: readonly Item[],
  removedItems: readonly Item[],
  addedItems: readonly Item[],
  compare: Comparator<Item>,
): Item[] {
  if (removedItems.length + addedItems.length <= MAX_SPLICE_COUNT) {
    const result = items.slice();
    const findIndex = (item: Item): number =>
      findPartitionIndex(result, (other) => compare(other, item) >= 0);
    for (const item of removedItems) {
      result.splice(result.indexOf(item, findIndex(item)), 1);
    }
    for (const item of addedItems) {
      result.splice(findIndex(item), 0, item);
    }
    return result;
  }

  const removedSet = new Set(removedItems);
  const keptItems = items.filter((item) => !removedSet.has(item));
  const result: Item[] = [];
  let keptIndex = 0;
  for (const item of addedItems.slice().sort(compare)) {
    while (keptIndex < keptItems.length && compare(keptItems[keptIndex] as Item, item) < 0) {
      result.push(keptItems[keptIndex] as Item);
      keptIndex += 1;
    }
    result.push(item);
  }
  return result.concat(keptItems.slice(keptIndex));
}
