import { buildRegisterProduct, buildRegisterUse } from '@/test/registerFactories';

import { findApplicableUses, listOfferedThreats } from './registerUses';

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

function listApplicableThreats(threats, reason) {
  const uses = threats.map((threat) => buildRegisterUse({ threat }));
  return findApplicableUses(buildRegisterProduct({ uses }), 'jabłoń', reason).map(
    ({ threat }) => threat,
  );
}

test('a species that no use names takes the uses against its group', () => {
  expect(listApplicableThreats(['mszyce', 'owocówka jabłkóweczka'], 'mszyca jabłoniowa')).toEqual([
    'mszyce',
  ]);
});

test('a use that names no threat applies to every reason', () => {
  expect(listApplicableThreats(['nicienie', 'mszyce', ''], 'nicienie')).toEqual(['nicienie', '']);
});
