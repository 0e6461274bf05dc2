import { fireEvent, screen } from 'expo-router/testing-library';

import { addDays, getToday, toEntryDate } from '@/src/core/dates';
import { buildEntry, buildPlot, buildProductLine, buildTreatment } from '@/test/factories';
import { renderApp } from '@/test/renderApp';

const plot = buildPlot();
const scoreSpray = buildTreatment([plot]);
const delanSpray = buildTreatment([plot], {
  productLines: [buildProductLine({ productRef: 'delan', productName: 'Delan 700 WG' })],
});
const records = { plots: [plot], entries: [scoreSpray, delanSpray] };

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function searchJournal(query) {
  pressButton('Szukaj w dzienniku');
  fireEvent.changeText(screen.getByPlaceholderText('Środek, pole, notatka…'), query);
}

test('an empty journal offers the first entry', async () => {
  await renderApp();

  pressButton('Dodaj pierwszy wpis');

  expect(screen.getByText('Co zapisać?')).toBeOnTheScreen();
});

test('a row shows the products, the plot, the time and the status', async () => {
  await renderApp({ records: { plots: [plot], entries: [scoreSpray] } });

  expect(screen.getByRole('button', { name: /Score 250 EC/ })).toHaveTextContent(
    /06:15.*Sad za domem · 2,5\sha · parch jabłoni.*Wykonany/,
  );
});

test('the product filter hides the other products', async () => {
  await renderApp({ records });

  pressButton('Środek');
  fireEvent.press(screen.getByRole('checkbox', { name: /Delan 700 WG/ }));
  pressButton('Pokaż 1 wpis');

  expect(screen.queryByText('Score 250 EC')).not.toBeOnTheScreen();
});

test('a search with no results says so', async () => {
  await renderApp({ records });

  searchJournal('mospilan');

  expect(screen.getByText('Nic nie pasuje')).toBeOnTheScreen();
});

test('closing the search lists every entry again', async () => {
  await renderApp({ records });
  searchJournal('delan');

  pressButton('Zamknij wyszukiwanie');

  expect(screen.getByText('Score 250 EC')).toBeOnTheScreen();
});

test('the overdue notice narrows the list to overdue plans', async () => {
  const overduePlan = {
    ...delanSpray,
    status: 'planned',
    ...toEntryDate({ day: addDays(getToday(), -2), time: '08:00' }),
  };
  await renderApp({ records: { plots: [plot], entries: [scoreSpray, overduePlan] } });

  pressButton(/1 zaległy plan/);

  expect(screen.getAllByText(/Score 250 EC|Delan 700 WG/)).toEqual([
    screen.getByText('Delan 700 WG'),
  ]);
});

test('mounts a bounded number of rows for 2,000 entries', async () => {
  const entries = Array.from({ length: 2000 }, () => buildEntry({ notes: 'Lustracja' }));
  await renderApp({ records: { entries } });

  expect(screen.getAllByText('Lustracja').length).toBeLessThan(40);
});

describe('with many future plans', () => {
  const entries = [0, 1, 7, 14, 21, 28].map((dayCount) =>
    buildEntry({
      status: 'planned',
      notes: `Lustracja +${dayCount}`,
      ...toEntryDate({ day: addDays(getToday(), dayCount), time: '08:00' }),
    }),
  );

  function listTitles() {
    return screen.getAllByText(/^Lustracja/).map(({ props }) => props.children);
  }

  test('lists only the nearest two above today', async () => {
    await renderApp({ records: { entries } });

    expect(listTitles()).toEqual(['Lustracja +7', 'Lustracja +1', 'Lustracja +0']);
  });

  test('lists the later ones on request', async () => {
    await renderApp({ records: { entries } });

    pressButton('3 późniejsze plany');

    expect(screen.getByText('Lustracja +28')).toBeOnTheScreen();
  });

  test('a search lists the later ones too', async () => {
    await renderApp({ records: { entries } });

    searchJournal('lustracja');

    expect(screen.getByText('Lustracja +28')).toBeOnTheScreen();
  });
});
