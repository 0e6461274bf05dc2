import { buildEntry, buildTreatment } from '@/test/factories';

import { copyContractorName } from './contractorDeletion';

function copyName(entry) {
  return copyContractorName([entry], 'Jan Kowalski', 'Wykonawca: Jan Kowalski');
}

test('appends the name to the notes of field work', () => {
  expect(copyName(buildEntry({ type: 'fieldwork', notes: 'Rzędy 1–8' }))).toMatchObject([
    { notes: 'Rzędy 1–8\nWykonawca: Jan Kowalski' },
  ]);
});

test('fills in the missing snapshot of a treatment', () => {
  expect(copyName(buildTreatment([], { contractorName: null }))).toMatchObject([
    { treatment: { contractorName: 'Jan Kowalski' } },
  ]);
});

test('leaves a treatment with a snapshot unchanged', () => {
  expect(copyName(buildTreatment([], { contractorName: 'J. Kowalski' }))).toEqual([]);
});
