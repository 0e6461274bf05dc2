import { buildRegisterUse } from '@/test/registerFactories';

import { groupUsesByCrop } from './groupUses';

const USES = ['wiśnia', 'grusza', 'śliwa', 'grusza'].map((crop) => buildRegisterUse({ crop }));

test("sorts the user's crops first and the others in Polish order", () => {
  expect(groupUsesByCrop(USES, ['wiśnia']).map(({ crop }) => crop)).toEqual([
    'wiśnia',
    'grusza',
    'śliwa',
  ]);
});

test('collects the uses of one crop', () => {
  expect(groupUsesByCrop(USES, []).map(({ uses }) => uses.length)).toEqual([2, 1, 1]);
});

test("lists the user's crops that a collective name covers", () => {
  const uses = [buildRegisterUse({ crop: 'porzeczka' })];

  expect(groupUsesByCrop(uses, ['jabłoń', 'porzeczka czarna'])[0].myCrops).toEqual([
    'porzeczka czarna',
  ]);
});
