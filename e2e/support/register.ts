import type { Page } from '@playwright/test';

import { buildMyProduct } from '../../test/factories';
import { callApi, createAccount, type Account, type Records } from './accounts';
import { API_URL } from './environment';

export async function findRegisterProduct({ token }: Account, name: string) {
  const { items } = await callApi(
    'GET',
    `/register?q=${encodeURIComponent(name)}`,
    undefined,
    token,
  );
  return items[0];
}

/** Creates an account whose My products hold the register's best match for each of `names`. */
export async function createAccountWithProducts(names: string[], records: Records = {}) {
  const account = await createAccount({ records });
  const products = [];
  for (const query of names) {
    const { registerId, name, permitNo } = await findRegisterProduct(account, query);
    const product = buildMyProduct({ registerId, name, permitNo });
    await callApi('PUT', `/products/${product.id}`, product, account.token);
    products.push(product);
  }
  return { account, products };
}

/** Cuts the page off from the API alone, so that the app can still restart. */
export async function blockApi(page: Page) {
  await page.route(`${API_URL}/**`, (route) => route.abort());
}
