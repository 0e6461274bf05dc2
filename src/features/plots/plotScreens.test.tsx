import { act, fireEvent, screen } from 'expo-router/testing-library';

import { findRecord, getRecords } from '@/src/stores/records';
import { buildPlot, buildTreatment } from '@/test/factories';
import { renderApp } from '@/test/renderApp';

const orchard = buildPlot({
  name: 'Sad pod lasem',
  areaHa: '6.1',
  parcelIds: ['141201_1.0001.12'],
  aidFieldLabel: 'A',
});
const gala = buildPlot({ name: 'Gala', areaHa: '2.4', parentId: orchard.id });
const cherries = buildPlot({ name: 'Wiśnie', areaHa: '1.8', crop: 'wiśnia', eppoCode: 'PRNCE' });
const plots = [orchard, gala, cherries];
const editorUrl = `/plots/${orchard.id}/edit`;

async function pressControl(role, name) {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await act(() => jest.advanceTimersByTimeAsync(0));
}

describe('Fields', () => {
  test("counts a quarter's area once in the summary", async () => {
    await renderApp({ url: '/fields', records: { plots } });

    expect(screen.getByText(/^2 pola · 7,9\sha$/)).toBeOnTheScreen();
  });

  test("names a quarter's crop when it differs from its plot's", async () => {
    await renderApp({ url: '/fields', records: { plots: [orchard, { ...gala, crop: 'grusza' }] } });

    expect(screen.getByText(/^Gala · Grusza · 2,4\sha$/)).toBeOnTheScreen();
  });

  test('shows areas in ares for such a profile', async () => {
    await renderApp({ url: '/fields', records: { plots }, profile: { areaUnit: 'a' } });

    expect(screen.getByText(/^Wiśnia · 180\sa$/)).toBeOnTheScreen();
  });

  test('restores a plot from the archive', async () => {
    await renderApp({
      url: '/plots/archive',
      records: { plots: [{ ...cherries, archived: true }] },
    });

    await pressControl('button', 'Przywróć „Wiśnie”');

    expect(findRecord('plots', cherries.id).archived).toBe(false);
  });
});

describe('plot editor', () => {
  test('takes the EPPO code from the picked crop', async () => {
    await renderApp({ url: editorUrl, records: { plots } });
    await pressControl('button', 'Uprawa: Jabłoń');
    await typeText('Szukaj uprawy', 'czeresnia');
    await pressControl('radio', /Czereśnia/);

    await pressControl('button', 'Zapisz pole');

    expect(findRecord('plots', orchard.id)).toMatchObject({ crop: 'czereśnia', eppoCode: 'PRNAV' });
  });

  test('saves a crop outside the catalog with no EPPO code', async () => {
    await renderApp({ url: editorUrl, records: { plots } });
    await pressControl('button', 'Uprawa: Jabłoń');
    await typeText('Szukaj uprawy', 'szafran');
    await pressControl('button', /Użyj nazwy „szafran”/);

    await pressControl('button', 'Zapisz pole');

    expect(findRecord('plots', orchard.id)).toMatchObject({ crop: 'szafran', eppoCode: null });
  });

  test('warns about a parcel id of another form', async () => {
    await renderApp({ url: `${editorUrl}?focus=parcelIds`, records: { plots } });

    await typeText('Identyfikatory działek', '12/3');

    expect(screen.getByText(/Nietypowy zapis: 12\/3/)).toBeOnTheScreen();
  });

  test('hides the statutory fields from a hobby account', async () => {
    await renderApp({
      url: `${editorUrl}?focus=parcelIds`,
      records: { plots },
      profile: { userType: 'hobby' },
    });

    expect(screen.queryByText(/Dane do ewidencji|Identyfikatory działek/)).not.toBeOnTheScreen();
  });

  test("keeps the hidden fields on a hobby account's edit", async () => {
    await renderApp({ url: editorUrl, records: { plots }, profile: { userType: 'hobby' } });
    await typeText('Nazwa', 'Stary sad');

    await pressControl('button', 'Zapisz pole');

    expect(findRecord('plots', orchard.id)).toMatchObject({
      name: 'Stary sad',
      parcelIds: ['141201_1.0001.12'],
      aidFieldLabel: 'A',
      eppoCode: 'MABSD',
    });
  });
});

describe('plot page', () => {
  const url = `/plots/${orchard.id}`;
  const records = { plots, entries: [buildTreatment([gala])] };

  test("lists a quarter's entries in its plot's history", async () => {
    await renderApp({ url, records });

    expect(screen.getByText('Score 250 EC')).toBeOnTheScreen();
  });

  test("blocks the deletion for a quarter's entry", async () => {
    await renderApp({ url, records });

    await pressControl('button', 'Usuń');

    expect(screen.getByText('Nie można usunąć „Sad pod lasem”')).toBeOnTheScreen();
  });

  test('deletes an empty plot with its quarters', async () => {
    await renderApp({ url, records: { plots } });
    await pressControl('button', 'Usuń');

    await pressControl('button', 'Usuń');

    expect(getRecords().plots.map(({ name }) => name)).toEqual(['Wiśnie']);
  });

  test('says that a missing plot no longer exists', async () => {
    await renderApp({ url });

    expect(screen.getByText('Tego już tu nie ma')).toBeOnTheScreen();
  });
});
