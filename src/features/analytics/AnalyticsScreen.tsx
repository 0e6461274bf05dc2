import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/Button';
import { Chip, ChipRow } from '@/src/components/Chip';
import { Screen } from '@/src/components/layout/Screen';
import { EmptyState } from '@/src/components/states/EmptyState';
import { SkeletonRows } from '@/src/components/states/SkeletonRows';
import { useToday } from '@/src/components/useToday';
import { getYear } from '@/src/core/dates';
import { analyzeSeason, listSeasons } from '@/src/domain/analytics/season';
import { useSyncRefreshControl } from '@/src/features/sync/useSyncRefreshControl';
import { useEntries, useMyProducts, usePlots, usePurchases } from '@/src/stores/records';
import { useAreRecordsComplete } from '@/src/stores/syncStatus';

import {
  HarvestSection,
  PlotCostSection,
  ProductSpendingSection,
  TreatmentCountSection,
} from './SeasonSections';
import { SpendingCard } from './SpendingCard';

function SeasonContent({ year }: { year: number }): ReactNode {
  const { t } = useTranslation();
  const entries = useEntries();
  const plots = usePlots();
  const products = useMyProducts();
  const purchases = usePurchases();
  const analytics = analyzeSeason({ entries, plots, products, purchases }, year);
  const { spending, treatmentCounts, harvests } = analytics;

  if (spending.products.length + treatmentCounts.length + harvests.length === 0) {
    return (
      <EmptyState
        illustration="crate"
        title={t('analytics.empty.title', { year })}
        message={t('analytics.empty.message')}
      >
        <Button
          icon={Plus}
          label={t('purchases.add')}
          onPress={() => router.push('/purchases/new')}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <SpendingCard analytics={analytics} />
      <ProductSpendingSection analytics={analytics} />
      <TreatmentCountSection analytics={analytics} />
      <PlotCostSection analytics={analytics} />
      <HarvestSection analytics={analytics} />
    </>
  );
}

export function AnalyticsScreen(): ReactNode {
  const { t } = useTranslation();
  const { season } = useLocalSearchParams<{ season?: string }>();
  const [chosenYear, setChosenYear] = useState(Number(season));
  const currentYear = getYear(useToday());
  const entries = useEntries();
  const purchases = usePurchases();
  const areRecordsComplete = useAreRecordsComplete();
  const refreshControl = useSyncRefreshControl();
  const years = listSeasons({ entries, purchases }, currentYear);
  const year = years.includes(chosenYear) ? chosenYear : currentYear;

  const seasonChips = (
    <View role="radiogroup" aria-label={t('analytics.season')}>
      <ChipRow isScrollable>
        {years.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={String(option)}
            isSelected={option === year}
            onPress={() => setChosenYear(option)}
          />
        ))}
      </ChipRow>
    </View>
  );

  return (
    <Screen title={t('analytics.title')} toolbar={seasonChips} refreshControl={refreshControl}>
      {areRecordsComplete ? <SeasonContent key={year} year={year} /> : <SkeletonRows />}
    </Screen>
  );
}
