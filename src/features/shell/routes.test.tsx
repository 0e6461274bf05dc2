import { readdirSync } from 'node:fs';

import { screen } from 'expo-router/testing-library';

import {
  buildContractor,
  buildMyProduct,
  buildPlot,
  buildProductLine,
  buildPurchase,
  buildTreatment,
} from '@/test/factories';
import { renderApp } from '@/test/renderApp';

const plot = buildPlot();
const product = buildMyProduct();
const contractor = buildContractor();
const purchase = buildPurchase({ productRef: product.id });
const entry = buildTreatment([plot], {
  productLines: [buildProductLine({ productRef: product.id })],
});
const records = {
  plots: [plot],
  products: [product],
  contractors: [contractor],
  purchases: [purchase],
  entries: [entry],
};
const IDS_BY_SECTION = {
  plots: plot.id,
  products: product.id,
  contractors: contractor.id,
  purchases: purchase.id,
  entries: entry.id,
  register: 'score-250-ec',
  threats: 'apple-scab',
};

const routes = readdirSync('app/(app)', { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => `/${file}`.replace(/\/\(tabs\)|\/index|\.tsx$/g, '') || '/');
const editorRoutes = ['treatment', 'fieldwork', 'harvest', 'note'].map(
  (type) => `/entries/new?type=${type}`,
);

let consoleMessages;

beforeEach(() => {
  consoleMessages = [];
  for (const method of ['warn', 'error']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...parts) => consoleMessages.push(parts.join(' ')));
  }
});

test.each([...routes, ...editorRoutes])('%s renders with no console warning', async (route) => {
  await renderApp({ url: route.replace('[id]', IDS_BY_SECTION[route.split('/')[1]]), records });

  expect(consoleMessages).toEqual([]);
  expect(screen.queryByText(/Tego już tu nie ma|Coś poszło nie tak/)).toBeNull();
});

test.each([
  ['Sign-in', { isSignedIn: false }],
  ['Onboarding', { profile: null }],
])('%s renders with no console warning', async (_screenName, options) => {
  await renderApp(options);

  expect(consoleMessages).toEqual([]);
});

test.each(routes.filter((route) => route.includes('[id]') && !route.startsWith('/register')))(
  '%s says so when its record does not exist',
  async (route) => {
    await renderApp({ url: route.replace('[id]', 'missing') });

    expect(screen.getByText('Tego już tu nie ma')).toBeOnTheScreen();
  },
);
