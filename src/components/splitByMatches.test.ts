import { splitByMatches } from './splitByMatches';

function getMatches(text, query) {
  return splitByMatches(text, query).flatMap((part) => (part.isMatch ? part.text : []));
}

test('splits the text around a match', () => {
  expect(splitByMatches('Score 250 EC', '250')).toEqual([
    { text: 'Score ', isMatch: false },
    { text: '250', isMatch: true },
    { text: ' EC', isMatch: false },
  ]);
});

test('ignores case and diacritics', () => {
  expect(getMatches('Żółtlica drobnokwiatowa', 'zolt')).toEqual(['Żółt']);
});

test('marks each term of the query', () => {
  expect(getMatches('Miedzian 50 WP', 'wp miedz')).toEqual(['Miedz', 'WP']);
});

test('merges overlapping matches', () => {
  expect(getMatches('Mospilan', 'mosp spil')).toEqual(['Mospil']);
});

test('marks nothing for a blank query', () => {
  expect(getMatches('Score', ' ')).toEqual([]);
});
