import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/src/components/Notice';
import { useFormatter } from '@/src/core/formatter';
import type { Entry, TreatmentDetail } from '@/src/domain/records';
import { findShortages } from '@/src/domain/stock/stock';
import { completeTreatment } from '@/src/domain/treatments/treatedPlots';
import { useMyProducts, usePlots, usePurchases } from '@/src/stores/records';

import { formatAmount } from './formatAmount';
import { useUsage } from './useUsage';

function ShortageNotices({ treatment }: { treatment: TreatmentDetail }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const products = useMyProducts();
  const purchases = usePurchases();
  const usage = useUsage();
  if (!usage) return null;

  return findShortages(treatment, { products, purchases }, usage).map((shortage) => {
    const { product, available } = shortage;
    const required = formatAmount(shortage.required, formatter);
    const message = available
      ? t('purchases.stock.shortage', { required, available: formatAmount(available, formatter) })
      : t('purchases.stock.shortageWithoutStock', { required });
    const openEditor = (): void =>
      router.push({ pathname: '/purchases/new', params: { productId: product.id } });
    return (
      <Notice
        key={`${product.id} ${shortage.required.measure}`}
        tone={available ? 'warning' : 'neutral'}
        title={t('purchases.stock.shortageTitle', { name: product.name })}
        message={message}
        actions={[{ label: t('purchases.add'), onPress: openEditor }]}
      />
    );
  });
}

/** One notice per product of a planned treatment that the stock does not cover. */
export function StockShortageNotice({
  entry,
}: {
  entry: Pick<Entry, 'status' | 'plotIds' | 'treatment'>;
}): ReactNode {
  const plots = usePlots();
  if (entry.status !== 'planned' || !entry.treatment) return null;
  return <ShortageNotices treatment={completeTreatment(entry.treatment, entry, plots)} />;
}
