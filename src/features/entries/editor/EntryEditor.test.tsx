import { act, screen } from 'expo-router/testing-library';

import { deleteRecord, getRecords } from '@/src/stores/records';
import { pressControl, typeInField } from '@/test/entryScreens';
import { buildEntry, buildPlot, buildProductLine, buildTreatment } from '@/test/factories';
import { renderApp } from '@/test/renderApp';

const plot = buildPlot();

function openEditor(query, entries = []) {
  return renderApp({ url: `/entries/new?${query}`, records: { plots: [plot], entries } });
}

test('saves field work with its hours', async () => {
  await openEditor(`type=fieldwork&plotId=${plot.id}`);

  await pressControl('Koszenie', 'radio');
  await typeInField('Czas pracy', '3,5');
  await pressControl('Zapisz pracę');

  expect(getRecords().entries).toMatchObject([
    { plotIds: [plot.id], fieldWork: { workType: 'mowing', otherLabel: null, hours: '3.5' } },
  ]);
});

test('other field work needs a name', async () => {
  await openEditor(`type=fieldwork&plotId=${plot.id}`);

  await pressControl('Inna praca', 'radio');
  await pressControl('Zapisz pracę');

  expect(screen.getByText('Uzupełnij to pole.')).toBeOnTheScreen();
});

test("saves a harvest with its plot's crop", async () => {
  await openEditor('type=harvest');

  await pressControl('Sad za domem', 'checkbox');
  await typeInField('Ilość', '1 234,5');
  await pressControl('Zapisz zbiór');

  expect(getRecords().entries[0].harvest).toEqual({
    crop: 'jabłoń',
    quantity: '1234.5',
    unit: 'kg',
  });
});

describe('after a spray on 2027-08-25 with intervals of 7 and 14 days', () => {
  const productLines = [buildProductLine({ phiDays: 7 }), buildProductLine({ phiDays: 14 })];
  const spray = buildTreatment([plot], { productLines }, { date: '2027-08-25T05:00:00.000Z' });

  test('the Harvest editor warns on 09-07', async () => {
    await openEditor(`type=harvest&day=2027-09-07&plotId=${plot.id}`, [spray]);

    expect(screen.getByText(/Zbiór najwcześniej 8 września 2027/)).toBeOnTheScreen();
  });

  test('the Harvest editor does not warn on 09-08', async () => {
    await openEditor(`type=harvest&day=2027-09-08&plotId=${plot.id}`, [spray]);

    expect(screen.getByText('Karencja po zapisanych zabiegach już minęła.')).toBeOnTheScreen();
  });
});

test('saves a note without a plot', async () => {
  await openEditor('type=note');

  await typeInField('Treść notatki', 'Grad');
  await pressControl('Zapisz notatkę');

  expect(getRecords().entries).toMatchObject([{ type: 'note', notes: 'Grad', plotIds: [] }]);
});

test('asks before typed text is discarded', async () => {
  await openEditor('type=note');
  await typeInField('Treść notatki', 'Grad');

  await pressControl('Zamknij');

  expect(screen.getByText('Odrzucić zmiany?')).toBeOnTheScreen();
});

test('an open editor keeps its text when the entry is deleted elsewhere', async () => {
  const note = buildEntry();
  await renderApp({ url: `/entries/${note.id}/edit`, records: { entries: [note] } });
  await typeInField('Treść notatki', 'Grad');

  await act(() => deleteRecord('entries', note.id));

  expect(screen.getByLabelText('Treść notatki')).toHaveDisplayValue('Grad');
});
