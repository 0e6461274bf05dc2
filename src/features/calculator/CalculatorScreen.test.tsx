import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildMyProduct, buildPlot, buildTreatedPlot, buildTreatment } from '@/test/factories';
import { renderApp } from '@/test/renderApp';

async function fillFields(values) {
  for (const [label, text] of Object.entries(values)) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  }
}

test('shows the totals as the values are typed', async () => {
  await renderApp({ url: '/calculator' });

  await fillFields({ Obszar: '2,5', Woda: '400', Zbiornik: '600', 'Dawka: Środek 1': '1,5' });

  expect(screen.getByTestId('spray-totals')).toHaveTextContent('1000 lwody3,75 kgśrodka2zbiorniki');
});

test('reads the area in the unit of the profile', async () => {
  await renderApp({ url: '/calculator', profile: { areaUnit: 'a' } });

  await fillFields({ Obszar: '2', Woda: '500', Zbiornik: '5', 'Dawka: Środek 1': '1,5' });

  expect(screen.getByTestId('spray-totals')).toHaveTextContent('10 lwody30 gśrodka2zbiorniki');
});

test('warns about an unusual water rate and still calculates', async () => {
  await renderApp({ url: '/calculator' });

  await fillFields({ Obszar: '1', Woda: '30', Zbiornik: '600' });

  expect(screen.getByText('Nietypowa ilość wody.', { exact: false })).toBeOnTheScreen();
  expect(screen.getByTestId('spray-totals')).toHaveTextContent('30 lwody1zbiornik');
});

test.each([
  [{ Obszar: '10001' }, 'Wpisz najwyżej 10 000.'],
  [{ Zbiornik: '0,5' }, 'Wpisz co najmniej 1.'],
  [{ Zbiornik: '20001' }, 'Wpisz najwyżej 20 000.'],
])('shows an error instead of a result for %j', async (values, message) => {
  await renderApp({ url: '/calculator' });

  await fillFields({ Obszar: '1', Woda: '400', Zbiornik: '600', ...values });

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.queryByTestId('spray-totals')).toBeNull();
});

test('starts from the treated area, the water rate and the doses of a treatment', async () => {
  const plot = buildPlot();
  const entry = buildTreatment([plot], {
    treatedPlots: [buildTreatedPlot(plot, { areaHa: '0.8' })],
  });
  await renderApp({
    url: `/calculator?entryId=${entry.id}`,
    records: { plots: [plot], entries: [entry] },
  });

  await fillFields({ Zbiornik: '600' });

  expect(screen.getByTestId('spray-totals')).toHaveTextContent('400 lwody160 mlśrodka1zbiornik');
});

test('starts from the plots of a treatment without snapshots', async () => {
  const plot = buildPlot();
  const entry = buildTreatment([plot], { treatedPlots: [] });

  await renderApp({
    url: `/calculator?entryId=${entry.id}`,
    records: { plots: [plot], entries: [entry] },
  });

  expect(screen.getByLabelText('Obszar')).toHaveDisplayValue('2,5');
});

test('a replacing product does not keep the dose of the replaced one', async () => {
  const plot = buildPlot();
  const entry = buildTreatment([plot]);
  const products = [buildMyProduct({ name: 'Delan 700 WG', permitNo: null })];
  await renderApp({
    url: `/calculator?entryId=${entry.id}`,
    records: { plots: [plot], entries: [entry], products },
  });

  await act(async () => fireEvent.press(screen.getByRole('button', { name: /Zmień środek/ })));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: /Delan 700 WG/ })));

  expect(screen.getByLabelText('Dawka: Delan 700 WG')).toHaveDisplayValue('');
});
