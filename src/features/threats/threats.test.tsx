import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeNetworkMonitor } from '@/dev/createFakeNetworkMonitor';
import { buildPlot } from '@/test/factories';
import { serveRegister } from '@/test/fakeRegisterApi';
import { buildRegisterProduct } from '@/test/registerFactories';
import { renderApp } from '@/test/renderApp';

function searchThreats(query) {
  fireEvent.changeText(screen.getByLabelText('Nazwa polska lub łacińska'), query);
}

test('opens the description of a threat found offline by its Latin name', async () => {
  await renderApp({ url: '/threats' });

  searchThreats('cydia pomonella');
  fireEvent.press(await screen.findByText('Owocówka jabłkóweczka'));

  expect(await screen.findByText(/korytarz do gniazda nasiennego/)).toBeOnTheScreen();
});

test('shows no results when the kind filter excludes every match', async () => {
  await renderApp({ url: '/threats' });

  searchThreats('parch');
  fireEvent.press(screen.getByRole('radio', { name: 'Chwasty' }));

  expect(await screen.findByText('Nie znaleziono agrofaga')).toBeOnTheScreen();
});

test("searches the register for every spelling of the threat in the user's crops", async () => {
  const server = serveRegister([buildRegisterProduct()]);

  await renderApp({
    url: '/threats/couch-grass',
    records: { plots: [buildPlot()] },
    services: { network: createFakeNetworkMonitor({ isOnline: true }) },
  });

  await screen.findByText('Score 250 EC');
  const search = server.searches.find((parameters) => parameters.get('crop') === 'jabłoń');
  expect(search.getAll('threat')).toEqual(['perz właściwy', 'perz', 'perz zwyczajny']);
});

test('shows the missing record screen for an unknown id', async () => {
  await renderApp({ url: '/threats/unknown' });

  expect(screen.getByText('Tego już tu nie ma')).toBeOnTheScreen();
});
