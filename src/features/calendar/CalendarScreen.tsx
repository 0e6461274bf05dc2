import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/Button';
import { RowCard } from '@/src/components/Card';
import { FloatingButton } from '@/src/components/FloatingButton';
import { Screen } from '@/src/components/layout/Screen';
import { Column, SectionLabel } from '@/src/components/layout/Section';
import { ListRow } from '@/src/components/ListRow';
import { SkeletonRows } from '@/src/components/states/SkeletonRows';
import { useToday } from '@/src/components/useToday';
import type { Day } from '@/src/core/dates';
import { getEntriesInRange } from '@/src/domain/entries';
import { EntryTypeSheet } from '@/src/features/entries/EntryTypeSheet';
import { EntryRow } from '@/src/features/journal/EntryRow';
import { useDayTitle } from '@/src/features/journal/useDayTitle';
import { SyncIndicator } from '@/src/features/sync/SyncIndicator';
import { useSyncRefreshControl } from '@/src/features/sync/useSyncRefreshControl';
import { useEntries } from '@/src/stores/records';
import { useAreRecordsComplete } from '@/src/stores/syncStatus';

import { DeferredMonthGrid } from './DeferredMonthGrid';

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const formatDayTitle = useDayTitle();
  const refreshControl = useSyncRefreshControl();
  // Null follows today across midnight.
  const [pickedDay, setPickedDay] = useState<Day | null>(null);
  const [isTypeSheetOpen, setIsTypeSheetOpen] = useState(false);
  const selectedDay = pickedDay ?? today;

  const actions = (
    <>
      <SyncIndicator />
      {selectedDay !== today && (
        <Button
          variant="text"
          label={t('common.days.today')}
          accessibleName={t('calendar.backToToday')}
          onPress={() => setPickedDay(null)}
        />
      )}
    </>
  );

  return (
    <Screen
      header="tab"
      title={t('common.tabs.calendar')}
      actions={actions}
      refreshControl={refreshControl}
      floatingButton={
        <FloatingButton label={t('journal.addEntry')} onPress={() => setIsTypeSheetOpen(true)} />
      }
    >
      <DeferredMonthGrid selectedDay={selectedDay} onSelectDay={setPickedDay} />
      <Column gap="sm">
        <SectionLabel title={formatDayTitle(selectedDay)} />
        <DayEntries day={selectedDay} isPast={selectedDay < today} />
      </Column>
      <EntryTypeSheet
        isOpen={isTypeSheetOpen}
        day={selectedDay}
        onClose={() => setIsTypeSheetOpen(false)}
      />
    </Screen>
  );
}

function DayEntries({ day, isPast }: { day: Day; isPast: boolean }): ReactNode {
  const { t } = useTranslation();
  const areRecordsComplete = useAreRecordsComplete();
  const entries = getEntriesInRange(useEntries(), day, day);
  if (entries.length === 0 && !areRecordsComplete) return <SkeletonRows rowCount={1} />;
  return (
    <RowCard>
      {entries.length === 0 && (
        <ListRow
          icon={CalendarDays}
          tone="neutral"
          title={t('calendar.emptyDay.title')}
          subtitle={t(isPast ? 'calendar.emptyDay.past' : 'calendar.emptyDay.future')}
        />
      )}
      {[...entries].reverse().map((entry) => (
        <EntryRow key={entry.id} entry={entry} isMarkDoneShown />
      ))}
    </RowCard>
  );
}
