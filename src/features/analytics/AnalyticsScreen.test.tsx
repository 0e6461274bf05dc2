import { fireEvent, screen } from 'expo-router/testing-library';

import { buildEntry, buildPlot, buildPurchase, buildTreatment } from '@/test/factories';
import { renderApp } from '@/test/renderApp';

const purchases = [
  buildPurchase({ date: '2025-03-10', pricePln: '100' }),
  buildPurchase({ date: '2025-05-20', pricePln: '50' }),
];
const DATE = '2025-09-01T10:00:00.000Z';

function renderSeason(records) {
  return renderApp({ url: '/analytics?season=2025', records });
}

test('a screen reader hears the spending of each month', async () => {
  await renderSeason({ purchases });

  expect(
    screen.getByLabelText('Wykres wydatków w miesiącach. Marzec: 100 zł. Maj: 50 zł.'),
  ).toBeOnTheScreen();
});

test('compares the spending with the previous season', async () => {
  await renderSeason({
    purchases: [...purchases, buildPurchase({ date: '2024-04-01', pricePln: '200' })],
  });

  expect(screen.getByText('O 50 zł mniej niż w sezonie 2024')).toBeOnTheScreen();
});

test('choosing another season replaces the totals', async () => {
  await renderSeason({
    purchases: [...purchases, buildPurchase({ date: '2024-04-01', pricePln: '200' })],
  });

  fireEvent.press(screen.getByRole('radio', { name: '2024' }));

  expect(screen.getByTestId('season-spending')).toHaveTextContent('Wydatki w sezonie200 zł');
});

test('names the products whose cost is left out', async () => {
  const plot = buildPlot();

  await renderSeason({ plots: [plot], entries: [buildTreatment([plot], {}, { date: DATE })] });

  expect(screen.getByText('Bez ceny, więc pominięte: Score 250 EC.')).toBeOnTheScreen();
});

test('a gardener sees the cost of a plot per are', async () => {
  const plot = buildPlot({ areaHa: '0.02' });
  const entries = [buildTreatment([plot], {}, { date: DATE })];

  await renderApp({
    url: '/analytics?season=2025',
    profile: { areaUnit: 'a' },
    records: { plots: [plot], entries, purchases },
  });

  expect(screen.getByText('0,15 zł/a')).toBeOnTheScreen();
});

test('shows a harvest above 1000 kg in tonnes', async () => {
  const harvest = { crop: 'jabłoń', quantity: '12500', unit: 'kg' };

  await renderSeason({ entries: [buildEntry({ type: 'harvest', harvest, date: DATE })] });

  expect(screen.getByText('12,5 t')).toBeOnTheScreen();
});
