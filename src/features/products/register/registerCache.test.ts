import { createFakeStorageServices } from '@/dev/createFakeStorageServices';
import { createAccountCache } from '@/src/sync/accountCache';
import { buildRegisterProduct, buildRegisterUse } from '@/test/registerFactories';

import {
  markProductViewed,
  readProduct,
  searchCache,
  writeProduct,
  writeSearch,
} from './registerCache';

const EDITION = { date: '2026-10-16', source: 'full', productCount: 2997 };
const SCORE = buildRegisterProduct({
  uses: [buildRegisterUse(), buildRegisterUse({ crop: 'wiśnia', threat: 'rdza brunatna, mszyce' })],
});

let cache;

beforeEach(() => {
  cache = createAccountCache(createFakeStorageServices().keyValueStorage, 'user');
});

function writeScoreSearch(query) {
  const { uses: _uses, ...summary } = SCORE;
  const items = [{ ...summary, matchingCrops: [] }];
  return writeSearch(
    cache,
    { query },
    { items, totalCount: 1, edition: EDITION, isOffline: false },
  );
}

async function searchNames(filters, ownIds = []) {
  return (await searchCache(cache, filters, ownIds)).items.map(({ name }) => name);
}

async function viewOtherProducts(count, ownIds) {
  for (let index = 0; index < count; index += 1)
    await markProductViewed(cache, `other-${index}`, ownIds);
}

describe('stored searches', () => {
  test('repeats the results of a misspelt search', async () => {
    await writeScoreSearch('skore');

    expect(await searchNames({ query: 'Skore ' })).toEqual(['Score 250 EC']);
  });

  test('finds an earlier result by its active substance', async () => {
    await writeScoreSearch('score');

    expect(await searchNames({ query: 'difenok' })).toEqual(['Score 250 EC']);
  });

  test('lists a product once when several sources hold it', async () => {
    await writeScoreSearch('sco');
    await writeScoreSearch('score');
    await writeProduct(cache, SCORE);

    expect(await searchNames({ query: 'score' }, ['score-250-ec'])).toEqual(['Score 250 EC']);
  });

  test('marks the page as offline and names the last known edition', async () => {
    await writeScoreSearch('score');

    expect(await searchCache(cache, {}, [])).toMatchObject({ isOffline: true, edition: EDITION });
  });

  test('keeps only the 30 latest searches', async () => {
    await writeScoreSearch('skore');
    for (let index = 0; index < 30; index += 1) await writeScoreSearch(`query ${index}`);

    expect(await searchNames({ query: 'skore' })).toEqual([]);
  });
});

describe('stored products', () => {
  beforeEach(async () => {
    await markProductViewed(cache, 'score-250-ec', []);
    await writeProduct(cache, SCORE);
  });

  test.each([
    [{ crops: ['wiśnia'] }, ['Score 250 EC']],
    [{ crops: ['pomidor'] }, []],
    [{ type: 'Fungicyd' }, ['Score 250 EC']],
    [{ type: 'Insektycyd' }, []],
    [{ threatNames: ['mszyce'] }, ['Score 250 EC']],
    [{ threatNames: ['rdza'] }, []],
    [{ threatNames: ['mszyce'], crops: ['jabłoń'] }, []],
  ])('the filters %j return %j', async (filters, expectedNames) => {
    expect(await searchNames(filters)).toEqual(expectedNames);
  });

  test('evicts a product after 30 other views', async () => {
    await viewOtherProducts(30, []);

    expect(await readProduct(cache, 'score-250-ec')).toBeNull();
  });

  test("never evicts one of the user's products", async () => {
    await viewOtherProducts(30, ['score-250-ec']);

    expect((await readProduct(cache, 'score-250-ec')).product.name).toBe('Score 250 EC');
  });
});
