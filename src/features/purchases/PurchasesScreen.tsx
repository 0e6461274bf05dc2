import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/Button';
import { RowCard, RowCardSlice } from '@/src/components/Card';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/src/components/FloatingButton';
import { Screen } from '@/src/components/layout/Screen';
import { SectionLabel } from '@/src/components/layout/Section';
import { ListRow } from '@/src/components/ListRow';
import { EmptyState } from '@/src/components/states/EmptyState';
import { SkeletonRows } from '@/src/components/states/SkeletonRows';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { getYear, type Day } from '@/src/core/dates';
import { sumDecimals, type Decimal } from '@/src/core/decimal';
import { useFormatter } from '@/src/core/formatter';
import { joinDetails } from '@/src/core/text';
import { SPACING } from '@/src/core/theme/tokens';
import { getPurchasesInYear } from '@/src/domain/analytics/spending';
import type { Purchase } from '@/src/domain/records';
import { useSyncRefreshControl } from '@/src/features/sync/useSyncRefreshControl';
import { useAreEntriesLoaded, usePurchases } from '@/src/stores/records';

import { buildPurchaseListItems, type PurchaseListItem } from './purchaseListItems';
import { useProductName } from './useProductName';

function openNewPurchase(): void {
  router.push('/purchases/new');
}

function AnalyticsLink({ year }: { year: number }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const prices = getPurchasesInYear(usePurchases(), year).map(({ pricePln }) => pricePln);
  return (
    <RowCard>
      <ListRow
        icon={ChartColumn}
        title={t('purchases.analyticsLink')}
        subtitle={t('purchases.seasonTotal', { year, total: formatMoney(sumDecimals(prices)) })}
        onPress={() => router.push({ pathname: '/analytics', params: { season: year } })}
      />
    </RowCard>
  );
}

function MonthHeader({ firstDay, totalPln }: { firstDay: Day; totalPln: Decimal }): ReactNode {
  const { formatDay, formatMoney } = useFormatter();
  return (
    <View style={[styles.line, styles.monthHeader]}>
      <SectionLabel title={formatDay(firstDay, 'monthYear')} />
      <Text variant="caption" color="textSecondary" isTabular>
        {formatMoney(totalPln)}
      </Text>
    </View>
  );
}

function PurchaseRow({ purchase }: { purchase: Purchase }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatMoney, formatQuantity } = useFormatter();
  const productName = useProductName(purchase) ?? t('purchases.unknownProduct');
  const { id, date, quantity, unit, pricePln, seller } = purchase;
  return (
    <Touchable onPress={() => router.push(`/purchases/${id}`)} style={styles.row}>
      <View style={styles.line}>
        <Text variant="bodyStrong" style={styles.name}>
          {productName}
        </Text>
        <Text variant="bodyStrong" isTabular>
          {formatMoney(pricePln)}
        </Text>
      </View>
      <Text variant="secondary">
        {joinDetails([formatDay(date, 'short'), formatQuantity(quantity, unit), seller])}
      </Text>
    </Touchable>
  );
}

function renderItem({ item }: { item: PurchaseListItem }): ReactElement {
  if (item.type === 'month') {
    return <MonthHeader firstDay={item.firstDay} totalPln={item.totalPln} />;
  }
  return (
    <RowCardSlice isFirst={item.isFirst} isLast={item.isLast}>
      <PurchaseRow purchase={item.purchase} />
    </RowCardSlice>
  );
}

export function PurchasesScreen(): ReactNode {
  const { t } = useTranslation();
  const purchases = usePurchases();
  const areEntriesLoaded = useAreEntriesLoaded();
  const refreshControl = useSyncRefreshControl();
  const [latestPurchase] = purchases;

  if (!areEntriesLoaded) {
    return (
      <Screen title={t('purchases.title')}>
        <SkeletonRows />
      </Screen>
    );
  }
  if (!latestPurchase) {
    return (
      <Screen title={t('purchases.title')} refreshControl={refreshControl}>
        <EmptyState
          illustration="crate"
          title={t('purchases.empty.title')}
          message={t('purchases.empty.message')}
        >
          <Button icon={Plus} label={t('purchases.empty.action')} onPress={openNewPurchase} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('purchases.title')}
      isScrollable={false}
      floatingButton={<FloatingButton label={t('purchases.add')} onPress={openNewPurchase} />}
    >
      <FlashList
        data={buildPurchaseListItems(purchases)}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        ListHeaderComponent={<AnalyticsLink year={getYear(latestPurchase.date)} />}
        // A purchase added at the top must come into view instead of shifting the scroll offset.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  monthHeader: { paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
  row: { paddingVertical: SPACING.md, gap: 2 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
