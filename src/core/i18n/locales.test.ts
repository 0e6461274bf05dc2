import { en } from './locales/en';
import { pl } from './locales/pl';

const PLURAL_SUFFIX_PATTERN = /_(one|few|many|other)$/;

function listKeys(translations, prefix = '') {
  return Object.entries(translations).flatMap(([name, value]) =>
    typeof value === 'string' ? [prefix + name] : listKeys(value, `${prefix}${name}.`),
  );
}

function listBaseKeys(translations) {
  return [
    ...new Set(listKeys(translations).map((key) => key.replace(PLURAL_SUFFIX_PATTERN, ''))),
  ].sort();
}

test('English and Polish have the same keys', () => {
  expect(listBaseKeys(en)).toEqual(listBaseKeys(pl));
});

test.each([
  ['Polish', pl, ['one', 'few', 'many', 'other']],
  ['English', en, ['one', 'other']],
])('every plural has all of its %s forms', (_languageName, translations, suffixes) => {
  const keys = listKeys(translations);

  const missingKeys = keys
    .filter((key) => PLURAL_SUFFIX_PATTERN.test(key))
    .flatMap((key) => suffixes.map((suffix) => key.replace(PLURAL_SUFFIX_PATTERN, `_${suffix}`)))
    .filter((key) => !keys.includes(key));

  expect(missingKeys).toEqual([]);
});
