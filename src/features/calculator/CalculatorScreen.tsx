import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/src/components/layout/Screen';
import { SkeletonRows } from '@/src/components/states/SkeletonRows';
import { useFormatter } from '@/src/core/formatter';
import { completeEntry } from '@/src/domain/treatments/treatedPlots';
import { useAreEntriesLoaded, usePlots, useProfile, useRecord } from '@/src/stores/records';

import { Calculator } from './Calculator';
import { createInitialValues } from './calculatorForm';
import { useStoredSprayerSettings } from './sprayerSettings';

export function CalculatorScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { entryId } = useLocalSearchParams<{ entryId?: string }>();
  const storedEntry = useRecord('entries', entryId);
  const plots = usePlots();
  const entry = storedEntry && completeEntry(storedEntry, plots);
  const areEntriesLoaded = useAreEntriesLoaded();
  const areaUnit = useProfile()?.areaUnit ?? 'ha';
  const settings = useStoredSprayerSettings();

  if (settings === undefined || (entryId && !entry && !areEntriesLoaded)) {
    return (
      <Screen title={t('calculator.title')}>
        <SkeletonRows rowCount={2} />
      </Screen>
    );
  }
  return (
    <Calculator
      key={entry?.id}
      initialValues={createInitialValues(settings ?? { areaUnit }, entry, formatter)}
      isForExistingTreatment={Boolean(entry?.treatment)}
    />
  );
}
