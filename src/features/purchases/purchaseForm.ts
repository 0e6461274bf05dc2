import * as v from 'valibot';

import type { Day } from '@/src/core/dates';
import { Decimal } from '@/src/core/decimal';
import type { Formatter } from '@/src/core/formatter';
import { i18n } from '@/src/core/i18n/i18n';
import { createOptionalTextSchema, createRequiredDecimalSchema } from '@/src/core/validation';
import { inferMeasure, type Amount } from '@/src/domain/doses';
import type { MyProduct, Purchase } from '@/src/domain/records';
import {
  getPurchasedAmount,
  PURCHASE_UNITS,
  type PurchaseUnit,
} from '@/src/domain/stock/purchases';

export interface PurchaseFormValues {
  productRef: string;
  productName: string;
  date: Day;
  quantity: string;
  unit: PurchaseUnit;
  pricePln: string;
  seller: string;
  invoiceNo: string;
}

const MAX_TEXT_LENGTH = 500;
const quantitySchema = createRequiredDecimalSchema({ max: 10_000_000 });
const priceSchema = createRequiredDecimalSchema({ min: 0, max: 100_000_000, maxFractionDigits: 2 });

export const purchaseSchema = v.object({
  productRef: v.pipe(
    v.string(),
    v.nonEmpty(() => i18n.t('purchases.editor.productRequired')),
  ),
  productName: createOptionalTextSchema(MAX_TEXT_LENGTH),
  date: v.string(),
  quantity: quantitySchema,
  unit: v.picklist(PURCHASE_UNITS),
  pricePln: priceSchema,
  seller: createOptionalTextSchema(MAX_TEXT_LENGTH),
  invoiceNo: createOptionalTextSchema(MAX_TEXT_LENGTH),
});

/** Prefers the unit of the product's last purchase. `purchases` must be sorted newest first. */
export function suggestUnit(product: MyProduct, purchases: readonly Purchase[]): PurchaseUnit {
  const lastPurchase = purchases.find(({ productRef }) => productRef === product.id);
  if (lastPurchase) return lastPurchase.unit;
  const measure = inferMeasure(product.name);
  return measure === 'kg' || (measure === 'lOrKg' && product.kind === 'fertiliser') ? 'kg' : 'l';
}

export function createNewPurchaseValues(
  today: Day,
  product: MyProduct | undefined,
  purchases: readonly Purchase[],
): PurchaseFormValues {
  return {
    productRef: product?.id ?? '',
    productName: product?.name ?? '',
    date: today,
    quantity: '',
    unit: product ? suggestUnit(product, purchases) : 'l',
    pricePln: '',
    seller: '',
    invoiceNo: '',
  };
}

export function toPurchaseValues(
  purchase: Purchase,
  productName: string,
  { formatInput }: Formatter,
): PurchaseFormValues {
  return {
    productRef: purchase.productRef,
    productName,
    date: purchase.date,
    quantity: formatInput(purchase.quantity),
    unit: purchase.unit,
    // A price with one decimal place reads as money with two: "1149,50".
    pricePln: formatInput(purchase.pricePln).replace(/[.,]\d$/, '$&0'),
    seller: purchase.seller ?? '',
    invoiceNo: purchase.invoiceNo ?? '',
  };
}

/** Returns PLN per litre, kilogram or piece, or null while the quantity or the price is invalid. */
export function calculateTypedUnitPrice(values: PurchaseFormValues): Amount | null {
  const quantity = v.safeParse(quantitySchema, values.quantity);
  const price = v.safeParse(priceSchema, values.pricePln);
  if (!quantity.success || !price.success) return null;
  const { value, measure } = getPurchasedAmount({ quantity: quantity.output, unit: values.unit });
  return { value: new Decimal(price.output).dividedBy(value), measure };
}
