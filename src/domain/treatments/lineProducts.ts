/** Resolves a product line to its product. */
import type { MyProduct, ProductLine } from '../records';

export type LineIdentity = Pick<ProductLine, 'productRef' | 'productName' | 'permitNo'>;

const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

/** Neither the name nor the permit number identifies a product alone. */
export function hasNameAndPermit(
  line: LineIdentity,
  name: string,
  permitNo: string | null | undefined,
): boolean {
  return Boolean(permitNo) && line.permitNo === permitNo && line.productName === name;
}

/**
 * `productRef` is the id of one of the user's products, or a register id. A product that was deleted
 * and added again has another id, and is found by the line's name and permit number.
 */
export function findLineProduct(
  products: readonly MyProduct[],
  line: LineIdentity,
): MyProduct | null {
  return (
    products.find(
      ({ id, registerId }) => id === line.productRef || registerId === line.productRef,
    ) ??
    products.find(({ name, permitNo }) => hasNameAndPermit(line, name, permitNo)) ??
    null
  );
}

export function isLineOfProduct(line: LineIdentity, product: MyProduct): boolean {
  return findLineProduct([product], line) !== null;
}

/** The id of a My product is a UUID; any other `productRef` is a register id. */
export function getLineRegisterId(line: LineIdentity, product: MyProduct | null): string | null {
  if (product) return product.registerId ?? null;
  return UUID_PATTERN.test(line.productRef) ? null : line.productRef;
}
