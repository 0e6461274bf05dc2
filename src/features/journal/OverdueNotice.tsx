import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/src/components/useToday';
import { findOverdueEntries } from '@/src/domain/filters';
import { useEntries } from '@/src/stores/records';

import { PlansButton } from './PlansButton';

/** Leads to the plans whose day has passed, which newer entries push far down the list. */
export function OverdueNotice({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const overdueCount = findOverdueEntries(useEntries(), useToday()).length;
  if (overdueCount === 0) return null;
  return (
    <PlansButton
      tone="danger"
      icon={ClockAlert}
      label={t('journal.overdue.count', { count: overdueCount })}
      trailingIcon={ChevronRight}
      onPress={onPress}
    />
  );
}
