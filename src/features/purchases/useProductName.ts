import { useTranslation } from 'react-i18next';

import type { Purchase } from '@/src/domain/records';
import { useRecord } from '@/src/stores/records';

/** The product's current name, or the purchase's snapshot of it once the product is deleted. */
export function useProductName(purchase: Purchase): string {
  const { t } = useTranslation();
  const product = useRecord('products', purchase.productRef);
  return product?.name ?? purchase.productName ?? t('purchases.deletedProduct');
}
