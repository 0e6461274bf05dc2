import { act, screen } from 'expo-router/testing-library';

import { getToday, MINUTE_MS } from '@/src/core/dates';
import { getEntryDay } from '@/src/domain/entries';
import { getRecords } from '@/src/stores/records';
import { pressControl } from '@/test/entryScreens';
import { buildPlot, buildProductLine, buildTreatment } from '@/test/factories';
import { renderApp } from '@/test/renderApp';

const plot = buildPlot({ parcelIds: ['141201_1.0001.1867/2'] });
const doneSpray = buildTreatment(
  [plot],
  { bbchStage: '54', windMs: '2', productLines: [buildProductLine({ dose: '0.375' })] },
  { temperatureC: '18.5' },
);
const overduePlan = buildTreatment(
  [plot],
  {},
  { status: 'planned', date: '2026-05-14T06:00:00.000Z', reminderAt: '2026-05-14T05:00:00.000Z' },
);

function openDetail(entry, profile = {}) {
  return renderApp({
    url: `/entries/${entry.id}`,
    records: { plots: [plot], entries: [entry] },
    profile,
  });
}

test('shows a professional the growth stage and the parcels', async () => {
  await openDetail(doneSpray);

  expect(screen.getByText('54 · Mysie ucho')).toBeOnTheScreen();
  expect(screen.getByText('Działki: 141201_1.0001.1867/2')).toBeOnTheScreen();
});

test('shows a hobby account no statutory field', async () => {
  await openDetail(doneSpray, { userType: 'hobby' });

  expect(screen.queryByText(/Faza BBCH|Wiatr|Działki|MABSD|Rodzaj zastosowania/)).toBeNull();
});

test('shows the day on which the entry was made, in any device zone', async () => {
  await openDetail({ ...doneSpray, date: '2026-12-31T23:30:00.000Z', utcOffsetMinutes: 60 });

  expect(screen.getByText('Piątek, 1 stycznia 2027 · 00:30')).toBeOnTheScreen();
});

test('lists the current plots of a treatment saved without snapshots', async () => {
  await openDetail(buildTreatment([plot], { treatedPlots: [] }));

  expect(screen.getByRole('button', { name: /Sad za domem/ })).toBeOnTheScreen();
});

test('shows a plan as overdue once its day has passed', async () => {
  await openDetail({ ...overduePlan, date: '2090-05-14T06:00:00.000Z' });

  jest.setSystemTime(new Date('2090-05-15T06:00:00.000Z'));
  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

  expect(screen.getByText('Zaległy')).toBeOnTheScreen();
});

test('duplicates a treatment as a plan without its weather', async () => {
  await openDetail(doneSpray);

  await pressControl('Powiel jako plan');
  await pressControl('Zapisz zabieg');

  expect(getRecords().entries.find(({ id }) => id !== doneSpray.id)).toMatchObject({
    status: 'planned',
    temperatureC: null,
    reminderAt: null,
    treatment: { windMs: null, productLines: [{ dose: '0.375' }] },
  });
});

test('marks an overdue plan done on its planned day', async () => {
  await openDetail(overduePlan);

  await pressControl('Oznacz jako wykonany');
  await pressControl('Jak w planie: 14 maj, 08:00');

  expect(getRecords().entries).toMatchObject([
    { status: 'done', date: '2026-05-14T06:00:00.000Z', reminderAt: null },
  ]);
});

test('marks an overdue plan done today', async () => {
  await openDetail(overduePlan);

  await pressControl('Oznacz jako wykonany');
  await pressControl(/^Dziś, /);

  expect(getEntryDay(getRecords().entries[0])).toBe(getToday());
});

test('cancels a plan after a confirmation', async () => {
  await openDetail(overduePlan);

  await pressControl('Anuluj plan');
  await pressControl('Tak, anuluj');

  expect(getRecords().entries).toMatchObject([{ status: 'cancelled', reminderAt: null }]);
});

test('offers no status change for a cancelled entry', async () => {
  await openDetail({ ...overduePlan, status: 'cancelled', reminderAt: null });

  expect(screen.queryByRole('button', { name: /Oznacz jako|Anuluj plan|Cofnij do/ })).toBeNull();
});

test('moves a done entry back to planned', async () => {
  await openDetail(doneSpray);

  await pressControl('Cofnij do zaplanowanych');

  expect(getRecords().entries[0].status).toBe('planned');
});

test('deletes an entry after a confirmation that names it', async () => {
  await openDetail(doneSpray);

  await pressControl('Usuń wpis');
  expect(screen.getByText('Usunąć „Score 250 EC”?')).toBeOnTheScreen();
  await pressControl('Usuń');

  expect(getRecords().entries).toEqual([]);
});

test('explains a link to an entry that no longer exists', async () => {
  await renderApp({ url: `/entries/${doneSpray.id}` });

  expect(screen.getByText('Tego już tu nie ma')).toBeOnTheScreen();
});
