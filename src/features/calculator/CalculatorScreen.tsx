import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/src/components/layout/Screen';
import { SkeletonRows } from '@/src/components/states/SkeletonRows';
import { useFormatter } from '@/src/core/formatter';
import { useAreEntriesLoaded, useProfile, useRecord } from '@/src/stores/records';

import { Calculator } from './Calculator';
import { createInitialValues } from './calculatorForm';
import { useStoredSprayerSettings } from './sprayerSettings';

export function CalculatorScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { entryId } = useLocalSearchParams<{ entryId?: string }>();
  const entry = useRecord('entries', entryId);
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
