import Package from 'lucide-react-native/icons/package';
import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/src/components/Badge';
import { useFormatter } from '@/src/core/formatter';
import type { MyProduct } from '@/src/domain/records';
import { calculateStock } from '@/src/domain/stock/stock';
import { useMyProducts, usePurchases } from '@/src/stores/records';

import { formatAmount } from './formatAmount';
import { useUsage } from './useUsage';

/** What is left of a product. Renders nothing for one that was neither purchased nor used. */
export function StockBadge({ product }: { product: MyProduct }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const products = useMyProducts();
  const purchases = usePurchases();
  const usage = useUsage();
  if (!usage) return null;

  const stock = calculateStock(product, { products, purchases }, usage);
  if (stock.status === 'untracked') return null;
  if (stock.status !== 'known') {
    return <Badge icon={PackageOpen} label={t(`purchases.stock.${stock.status}`)} />;
  }
  const amount = stock.amounts.map((item) => formatAmount(item, formatter)).join(' + ');
  const isEmpty = stock.amounts.every(({ value }) => value.isZero());
  return (
    <Badge
      icon={isEmpty ? PackageOpen : Package}
      tone={isEmpty ? 'neutral' : 'primary'}
      label={t('purchases.stock.left', { amount })}
    />
  );
}
