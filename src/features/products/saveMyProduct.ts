import type { Draft, MyProduct } from '@/src/domain/records';

import type { RegisterProductBase } from './register/types';
import { findRecord, getRecords, saveRecord } from '@/src/stores/records';

import { buildRegisterLinkedProduct } from './myProducts';

/** Saves `draft` and returns the stored record. */
export async function saveMyProduct(draft: Draft<MyProduct>): Promise<MyProduct> {
  await saveRecord('products', draft);
  const product = findRecord('products', draft.id);
  if (!product) throw new Error(`Product ${draft.id} is absent from the store after its save.`);
  return product;
}

/** Returns the user's product for `summary.registerId`, and saves one if there is none. */
export async function addRegisterProduct(summary: RegisterProductBase): Promise<MyProduct> {
  const { products } = getRecords();
  const existingProduct = products.find(({ registerId }) => registerId === summary.registerId);
  return existingProduct ?? saveMyProduct(buildRegisterLinkedProduct(summary, products));
}
