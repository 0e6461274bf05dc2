import { act, fireEvent, screen } from 'expo-router/testing-library';

import { getRecords } from '@/src/stores/records';
import { buildMyProduct, buildPurchase } from '@/test/factories';
import { renderApp } from '@/test/renderApp';

const product = buildMyProduct({ name: 'Delan 700 WG' });

async function pressButton(name) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function fillField(label, text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

function renderNewPurchase() {
  return renderApp({
    url: `/purchases/new?productId=${product.id}`,
    records: { products: [product] },
  });
}

test('groups purchases by month with the total of each', async () => {
  const purchases = [
    buildPurchase({ date: '2027-03-10', pricePln: '100' }),
    buildPurchase({ date: '2027-03-02', pricePln: '20.5' }),
    buildPurchase({ date: '2027-05-20', pricePln: '50' }),
  ];

  await renderApp({ url: '/purchases', records: { purchases } });

  expect(screen.getAllByText(/^(marzec|maj) 2027$/)).toHaveLength(2);
  expect(screen.getByText('120,50 zł')).toBeOnTheScreen();
});

test('names a purchase that has only a register id', async () => {
  const records = {
    products: [{ ...product, registerId: 'delan-700-wg' }],
    purchases: [buildPurchase({ productRef: 'delan-700-wg', productName: null })],
  };

  await renderApp({ url: '/purchases', records });

  expect(screen.getByText('Delan 700 WG')).toBeOnTheScreen();
});

test('saves a purchase in the unit that the formulation suggests', async () => {
  await renderNewPurchase();

  await fillField('Ilość', '5');
  await fillField('Zapłacono łącznie', '1 234,50');
  await pressButton('Zapisz zakup');

  expect(getRecords().purchases).toMatchObject([
    {
      productRef: product.id,
      productName: 'Delan 700 WG',
      quantity: '5',
      unit: 'kg',
      pricePln: '1234.5',
    },
  ]);
});

test('shows the unit price that the total implies', async () => {
  await renderNewPurchase();

  await fillField('Ilość', '4');
  await fillField('Zapłacono łącznie', '250');

  expect(screen.getByText('Wychodzi 62,50 zł/kg')).toBeOnTheScreen();
});

test('an invalid price is reported and nothing is saved', async () => {
  await renderNewPurchase();

  await fillField('Ilość', '5');
  await fillField('Zapłacono łącznie', '1,2,3');
  await pressButton('Zapisz zakup');

  expect(screen.getByText('Wpisz liczbę, np. 2,5.')).toBeOnTheScreen();
  expect(getRecords().purchases).toEqual([]);
});

test('deleting an edited purchase returns to the list without asking about the changes', async () => {
  await renderApp({ url: '/purchases', records: { purchases: [buildPurchase()] } });
  await pressButton(/Score 250 EC/);
  await fillField('Ilość', '7');

  await pressButton('Usuń zakup');
  await pressButton('Usuń');

  expect(await screen.findByText('Nie ma jeszcze zakupów')).toBeOnTheScreen();
  expect(screen).toHavePathname('/purchases');
});
