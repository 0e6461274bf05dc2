import { deriveId } from '@/src/core/ids';
import type { Draft, MyProduct } from '@/src/domain/records';
import { findRecord, getRecords, saveRecord } from '@/src/stores/records';
import { useSession } from '@/src/stores/session';

import { buildRegisterLinkedProduct } from './myProducts';
import type { RegisterProductBase } from './register/types';

/** Saves `draft` and returns the stored record. */
export async function saveMyProduct(draft: Draft<MyProduct>): Promise<MyProduct> {
  await saveRecord('products', draft);
  const product = findRecord('products', draft.id);
  if (!product) throw new Error(`Product ${draft.id} is absent from the store after its save.`);
  return product;
}

/**
 * Returns the user's product for `summary.registerId`, and saves one if there is none. Its id is
 * derived, so adding it on two offline devices, or again after a deletion, yields one record that
 * every purchase and treatment refers to.
 */
export async function addRegisterProduct(summary: RegisterProductBase): Promise<MyProduct> {
  const newId = await deriveId(`${useSession.getState().userId}/products/${summary.registerId}`);
  const { products } = getRecords();
  const existingProduct = products.find(({ registerId }) => registerId === summary.registerId);
  return existingProduct ?? saveMyProduct(buildRegisterLinkedProduct(summary, products, newId));
}
