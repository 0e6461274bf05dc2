import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { createFakeNetworkMonitor } from '@/dev/createFakeNetworkMonitor';
import { getRecords } from '@/src/stores/records';
import { buildMyProduct } from '@/test/factories';
import { serveRegister } from '@/test/fakeRegisterApi';
import { buildRegisterProduct } from '@/test/registerFactories';
import { renderApp } from '@/test/renderApp';

async function searchInPicker(query, { products = [], isOnline = true } = {}) {
  serveRegister([buildRegisterProduct()]);
  const services = { network: createFakeNetworkMonitor({ isOnline }) };
  await renderApp({ url: '/entries/new?type=treatment', records: { products }, services });
  fireEvent.press(screen.getByRole('button', { name: 'Dodaj środek' }));
  fireEvent.changeText(await screen.findByLabelText('Szukaj w moich i w rejestrze'), query);
}

test('adds a register product to My products once on a double tap', async () => {
  await searchInPicker('score');
  const row = await screen.findByText('Score 250 EC');

  fireEvent.press(row);
  fireEvent.press(row);

  await waitFor(() => expect(screen.queryByText('Wybierz środek')).toBeNull());
  expect(getRecords().products).toMatchObject([
    { registerId: 'score-250-ec', permitNo: 'R-100/2014' },
  ]);
});

test("does not repeat one of the user's products among the register's results", async () => {
  await searchInPicker('score', { products: [buildMyProduct({ registerId: 'score-250-ec' })] });

  expect(
    await screen.findByText('W rejestrze nie ma innych pasujących środków.'),
  ).toBeOnTheScreen();
});

test('adds an own product in place while offline', async () => {
  await searchInPicker('Mocznik', { isOnline: false });

  fireEvent.press(await screen.findByRole('button', { name: 'Nawóz' }));

  await waitFor(() =>
    expect(getRecords().products).toMatchObject([{ name: 'Mocznik', kind: 'fertiliser' }]),
  );
});
