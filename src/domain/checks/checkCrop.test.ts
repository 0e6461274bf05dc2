import { buildRegisterProduct, buildRegisterUse } from '@/test/registerFactories';

import { checkCrop } from './checkCrop';

const product = buildRegisterProduct();

function buildProductForCrops(...crops) {
  return buildRegisterProduct({ uses: crops.map((crop) => buildRegisterUse({ crop })) });
}

test('passes a crop among the uses', () => {
  expect(checkCrop(product, ['jabłoń'])).toEqual({ status: 'ok' });
});

test('names only the crops that are not among the uses', () => {
  expect(checkCrop(product, ['jabłoń', 'wiśnia'])).toEqual({
    status: 'warning',
    crops: ['wiśnia'],
  });
});

test('answers unknown for a free-text crop', () => {
  expect(checkCrop(product, ['grządka babci'])).toEqual({ status: 'unknown', registerCrops: [] });
});

test('answers unknown for a product without uses', () => {
  expect(checkCrop(buildRegisterProduct({ uses: [] }), ['jabłoń'])).toEqual({
    status: 'unknown',
    registerCrops: [],
  });
});

test.each([
  ['pszenica ozima', 'ściernisko (po zbiorze; przed rozpoczęciem upraw pożniwnych)'],
  ['pszenica', 'pszenica ozima'],
  ['marchew', 'ogródki działkowe'],
  ['jabłoń', 'szkółki drzew owocowych'],
  ['szpinak', 'rośliny warzywne uprawiane na młode liście'],
  ['róża', 'rośliny doniczkowe'],
  ['rośliny ozdobne', 'róża'],
  ['pomidor', 'pomidor (uprawa w szklarni)'],
  ['pomidor', 'rośliny warzywne (uprawa pod osłonami)'],
])('answers unknown for "%s" when the register lists only "%s"', (crop, registerCrop) => {
  expect(checkCrop(buildProductForCrops(registerCrop), [crop])).toEqual({
    status: 'unknown',
    registerCrops: [registerCrop],
  });
});

test.each([
  ['jabłoń', 'szkółki leśne'],
  ['truskawka', 'sady jabłoniowe'],
  ['pomidor', 'por z rozsady'],
  ['róża', 'fasola wielokwiatowa'],
])('warns about "%s" when the register lists only "%s"', (crop, registerCrop) => {
  expect(checkCrop(buildProductForCrops(registerCrop), [crop]).status).toBe('warning');
});

test('passes a greenhouse use in a closed space', () => {
  const greenhouseProduct = buildProductForCrops('pomidor (uprawa w szklarni)');

  expect(checkCrop(greenhouseProduct, ['pomidor'], 'closedSpace')).toEqual({ status: 'ok' });
});

test('passes a use both in the field and under cover', () => {
  const fieldProduct = buildProductForCrops('pomidor (uprawa w polu; uprawa pod osłonami)');

  expect(checkCrop(fieldProduct, ['pomidor'])).toEqual({ status: 'ok' });
});
