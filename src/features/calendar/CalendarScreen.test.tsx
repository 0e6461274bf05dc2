import { fireEvent, screen } from 'expo-router/testing-library';

import { formatDay, getToday, toEntryDate } from '@/src/core/dates';
import { capitalizeText } from '@/src/core/text';
import { buildPlot, buildTreatment } from '@/test/factories';
import { renderApp } from '@/test/renderApp';

const plot = buildPlot();

function renderWithPlan(day) {
  const plan = buildTreatment(
    [plot],
    {},
    { status: 'planned', ...toEntryDate({ day, time: '00:00' }) },
  );
  return renderApp({ url: '/calendar', records: { plots: [plot], entries: [plan] } });
}

test("tapping a marked day lists that day's entries", async () => {
  await renderWithPlan(
    getToday().replace(/\d+$/, (dayOfMonth) => (dayOfMonth === '15' ? '16' : '15')),
  );

  fireEvent.press(screen.getByRole('button', { name: /zaplanowane: 1/ }));

  expect(screen.getByText('Score 250 EC')).toBeOnTheScreen();
});

test('marks a plan done in place', async () => {
  await renderWithPlan(getToday());

  fireEvent.press(screen.getByRole('button', { name: 'Oznacz jako wykonany' }));

  expect(await screen.findByRole('button', { name: /wykonane: 1/ })).toBeOnTheScreen();
});

test('returns to the current month after paging', async () => {
  await renderApp({ url: '/calendar' });
  fireEvent.press(screen.getByRole('button', { name: 'Następny miesiąc' }));

  fireEvent.press(screen.getByRole('button', { name: 'Wróć do dziś' }));

  expect(
    screen.getByText(capitalizeText(formatDay(getToday(), 'monthYear', 'pl'))),
  ).toBeOnTheScreen();
});
