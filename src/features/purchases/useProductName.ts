import type { Purchase } from '@/src/domain/records';
import { useMyProducts } from '@/src/stores/records';

/** The product's current name, or the purchase's snapshot of it once the product is deleted. */
export function useProductName({ productRef, productName }: Purchase): string | null {
  const product = useMyProducts().find(
    ({ id, registerId }) => id === productRef || registerId === productRef,
  );
  return product?.name || productName || null;
}
