import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { createFakeNetworkMonitor } from '@/dev/createFakeNetworkMonitor';
import { getRecords } from '@/src/stores/records';
import { buildMyProduct, buildPlot } from '@/test/factories';
import { serveRegister } from '@/test/fakeRegisterApi';
import { buildRegisterProduct, buildRegisterUse } from '@/test/registerFactories';
import { renderApp } from '@/test/renderApp';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const SCORE = buildRegisterProduct({
  labelPdfUrl: '/register/score-250-ec/label',
  uses: [buildRegisterUse({ crop: 'grusza', threat: 'parch gruszy' }), buildRegisterUse()],
});
const DELAN = buildRegisterProduct({
  registerId: 'delan-700-wg',
  name: 'Delan 700 WG',
  labelsPageUrl: 'https://ministry.example/labels',
});

let server;

beforeEach(() => {
  server = serveRegister([SCORE, DELAN]);
});

function renderOnline(url, records = {}) {
  return renderApp({
    url,
    records,
    services: { network: createFakeNetworkMonitor({ isOnline: true }) },
  });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

function searchRegister(query) {
  fireEvent.changeText(screen.getByLabelText('Nazwa, substancja lub nr zezwolenia'), query);
}

describe('register search', () => {
  beforeEach(async () => {
    await renderOnline('/products');
    await pressButton('Znajdź w rejestrze');
    await screen.findByText('Delan 700 WG');
  });

  test('narrows the results as the user types', async () => {
    searchRegister('score');

    expect(await screen.findByText('1 środek')).toBeOnTheScreen();
  });

  test('names the edition that it searches', () => {
    expect(screen.getByText('Rejestr MRiRW, stan na 16.10.2026.')).toBeOnTheScreen();
  });

  test("sends the register's name of the chosen type", async () => {
    await pressButton('Rodzaj');
    fireEvent.press(await screen.findByRole('radio', { name: 'Herbicyd' }));

    await waitFor(() => expect(server.searches.at(-1).get('type')).toBe('Chwastobójczy'));
  });

  test('falls back to stored results with an offline label when the server is unreachable', async () => {
    server.isReachable = false;

    searchRegister('delan');

    expect(await screen.findByText('Offline.')).toBeOnTheScreen();
    expect(screen.getByText('Delan 700 WG')).toBeOnTheScreen();
  });
});

describe('register product', () => {
  test("shows only the user's crops at first", async () => {
    await renderOnline('/register/score-250-ec', { plots: [buildPlot()] });

    expect(await screen.findByText('parch jabłoni')).toBeOnTheScreen();
    expect(screen.queryByText('parch gruszy')).toBeNull();
  });

  test('adds one product on a double tap', async () => {
    await renderOnline('/register/score-250-ec');
    const button = await screen.findByRole('button', { name: 'Dodaj do moich środków' });

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByRole('button', { name: 'Otwórz w moich środkach' });
    expect(getRecords().products).toMatchObject([{ registerId: 'score-250-ec' }]);
  });

  test('saves an interval typed from the label with the product', async () => {
    await renderOnline('/register/score-250-ec', { plots: [buildPlot()] });

    await pressButton(/Wpisz z etykiety/);
    fireEvent.changeText(await screen.findByPlaceholderText('np. 14'), '14');
    await pressButton('Zapisz');

    await screen.findByText('14 dni');
    expect(getRecords().products[0].labelValues).toEqual([
      { crop: 'jabłoń', phiDays: 14, maxApplications: null },
    ]);
  });

  test('explains an id that the register lacks', async () => {
    await renderOnline('/register/unknown');

    expect(await screen.findByText('Nie ma tego środka w rejestrze')).toBeOnTheScreen();
  });
});

describe('label', () => {
  test('passes the PDF to the WebView inside the viewer page', async () => {
    await renderOnline('/register/score-250-ec/label');

    const webView = await screen.findByLabelText('Etykieta (PDF)');

    expect(webView.props.source.html.includes('>JVBERi1zYW1wbGU=</script>')).toBe(true);
  });

  test('reports a file that the viewer cannot draw', async () => {
    await renderOnline('/register/score-250-ec/label');

    fireEvent(await screen.findByLabelText('Etykieta (PDF)'), 'message', {
      nativeEvent: { data: 'label-failed' },
    });

    expect(screen.getByText('Nie udało się wyświetlić pliku etykiety.')).toBeOnTheScreen();
  });

  test("opens the ministry's page when no label is known", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderOnline('/register/delan-700-wg/label');

    await pressButton('Otwórz stronę ministerstwa');

    expect(openUrl).toHaveBeenCalledWith('https://ministry.example/labels');
  });
});

describe('my products', () => {
  test('saves a new fertiliser', async () => {
    await renderApp({ url: '/products/new' });

    fireEvent.changeText(screen.getByLabelText('Nazwa'), 'Mocznik');
    await pressButton('Zapisz środek');

    await waitFor(() =>
      expect(getRecords().products).toMatchObject([{ name: 'Mocznik', kind: 'fertiliser' }]),
    );
  });

  test('refuses a name that the user already has', async () => {
    await renderApp({ url: '/products/new', records: { products: [buildMyProduct()] } });

    fireEvent.changeText(screen.getByLabelText('Nazwa'), 'score 250 ec');
    await pressButton('Zapisz środek');

    expect(await screen.findByText('Masz już środek o tej nazwie.')).toBeOnTheScreen();
  });

  test('deletes a product after a confirmation', async () => {
    const product = buildMyProduct();
    await renderApp({ url: `/products/${product.id}`, records: { products: [product] } });

    await pressButton('Usuń z moich środków');
    await pressButton('Usuń');

    await waitFor(() => expect(getRecords().products).toEqual([]));
  });

  test('says so when the uses have never reached the device', async () => {
    server.isReachable = false;
    const product = buildMyProduct({ registerId: 'score-250-ec' });

    await renderApp({ url: `/products/${product.id}`, records: { products: [product] } });

    expect(
      await screen.findByText('Zastosowań nie ma jeszcze na tym urządzeniu.'),
    ).toBeOnTheScreen();
  });
});
