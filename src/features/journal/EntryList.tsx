import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RefreshControlProps } from 'react-native';

import { RowList } from '@/src/components/RowList';
import { SkeletonRows } from '@/src/components/states/SkeletonRows';
import { useToday } from '@/src/components/useToday';
import { isOverdue } from '@/src/domain/filters';
import type { Entry } from '@/src/domain/records';
import { useAreRecordsComplete } from '@/src/stores/syncStatus';

import { EntryRow } from './EntryRow';
import { countLaterEntries, groupEntriesByDay } from './entrySections';
import { PlansButton } from './PlansButton';
import { useDayTitle } from './useDayTitle';

interface EntryListProps {
  /** Sorted by `compareEntries`. */
  entries: readonly Entry[];
  header: ReactNode;
  empty: ReactElement;
  /** False lists every future entry, as the results of a search must. */
  isCollapsible?: boolean;
  scrollResetKey?: unknown;
  bottomPadding?: number;
  refreshControl?: ReactElement<RefreshControlProps>;
}

/** FlashList keeps a layout per item, so it gets a window that grows as the user scrolls. */
const WINDOW_STEP = 100;

/** Entries grouped by day. Later plans are collapsed, so that today is on the first screen. */
export function EntryList({
  entries,
  header,
  empty,
  isCollapsible = true,
  ...listProps
}: EntryListProps): ReactNode {
  const { scrollResetKey } = listProps;
  const { t } = useTranslation();
  const today = useToday();
  const formatDayTitle = useDayTitle();
  const areRecordsComplete = useAreRecordsComplete();
  const [isExpanded, setIsExpanded] = useState(false);
  const [listWindow, setListWindow] = useState({ scrollResetKey, size: WINDOW_STEP });
  const windowSize = listWindow.scrollResetKey === scrollResetKey ? listWindow.size : WINDOW_STEP;
  const laterCount = isCollapsible ? countLaterEntries(entries, today) : 0;
  const startIndex = isExpanded ? 0 : laterCount;
  const endIndex = startIndex + windowSize;

  function growWindow(): void {
    if (endIndex < entries.length)
      setListWindow({ scrollResetKey, size: windowSize + WINDOW_STEP });
  }

  return (
    <RowList
      {...listProps}
      sections={groupEntriesByDay(entries.slice(startIndex, endIndex)).map(({ day, rows }) => ({
        title: formatDayTitle(day),
        rows,
      }))}
      getRowKey={(entry) => entry.id}
      renderRow={(entry) => <EntryRow entry={entry} isMarkDoneShown={isOverdue(entry, today)} />}
      onEndReached={growWindow}
      header={
        <>
          {header}
          {laterCount > 0 && (
            <PlansButton
              tone="planned"
              icon={Clock}
              label={t('journal.laterPlans', { count: laterCount })}
              trailingIcon={isExpanded ? ChevronUp : ChevronDown}
              isExpanded={isExpanded}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </>
      }
      empty={areRecordsComplete ? empty : <SkeletonRows />}
    />
  );
}
