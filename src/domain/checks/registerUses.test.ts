import { buildRegisterProduct, buildRegisterUse } from '@/test/registerFactories';

import { listOfferedDoses, listOfferedThreats } from './registerUses';

const product = buildRegisterProduct({
  uses: [
    buildRegisterUse({ threat: 'parch jabłoni, mączniak jabłoni' }),
    buildRegisterUse({ threat: 'parch jabłoni', maxDoses: [{ value: '150', unit: 'ml/ha' }] }),
    buildRegisterUse({
      crop: 'wiśnia',
      threat: 'brunatna zgnilizna',
      maxDoses: [{ value: '1', unit: 'l/ha' }],
    }),
  ],
});

test('offers each threat of the crop once', () => {
  expect(listOfferedThreats(product, ['jabłoń'])).toEqual(['parch jabłoni', 'mączniak jabłoni']);
});

test('offers the doses of the crop, lowest first', () => {
  expect(listOfferedDoses(product, ['jabłoń'], null)).toEqual([
    { value: '150', unit: 'ml/ha' },
    { value: '0.2', unit: 'l/ha' },
  ]);
});

test('narrows the offered doses by the reason', () => {
  expect(listOfferedDoses(product, ['jabłoń'], 'mączniak jabłoni')).toEqual([
    { value: '0.2', unit: 'l/ha' },
  ]);
});
