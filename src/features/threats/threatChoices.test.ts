import { buildProductLine, buildTreatment } from '@/test/factories';

import { buildChoices, listRecentChoices } from './threatChoices';

test('buildChoices merges the spellings of one threat under its standard name', () => {
  expect(buildChoices(['perz', 'perz zwyczajny'])).toEqual([
    { threatId: 'couch-grass', name: 'perz właściwy' },
  ]);
});

test('buildChoices keeps a name outside the list as free text', () => {
  expect(buildChoices(['przerzedzanie zawiązków'])).toEqual([
    { threatId: null, name: 'przerzedzanie zawiązków' },
  ]);
});

test('listRecentChoices lists the threats and reasons of the newest treatments first', () => {
  const entries = [
    buildTreatment([], { threatId: 'aphids', productLines: [buildProductLine({ reason: null })] }),
    buildTreatment([], { productLines: [buildProductLine({ reason: 'przerzedzanie' })] }),
  ];

  expect(listRecentChoices(entries).map(({ name }) => name)).toEqual(['mszyce', 'przerzedzanie']);
});
